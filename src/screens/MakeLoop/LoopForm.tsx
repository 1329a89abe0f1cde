import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {FormError, RequestError} from '../../components/form/FormError';
import {TextField} from '../../components/form/TextField';
import {Column, Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAthlete} from '../../hooks/useAthlete';
import {useCoverageText} from '../../hooks/useCoverage';
import type {LoopSearch} from './useLoopSearch';

const SUGGESTED_DISTANCES = {metric: ['3', '5', '10'], imperial: ['2', '3', '6']};
const TERRAINS = ['any', 'flat', 'hilly'] as const;

export type StartSource = 'position' | 'map' | 'locating' | 'locationOff';

interface LoopFormProps {
  search: LoopSearch;
  startSource: StartSource;
  onDraw(): void;
}

export function LoopForm({search: {form, query}, startSource, onDraw}: LoopFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const unit = t(`units.distance.${units}`);
  const coverageText = useCoverageText();
  const failureReason = query.data?.failureReason;
  return (
    <>
      <Column>
        <AppText role="heading" variant="title">
          {t('makeLoop.title')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(`makeLoop.start.${startSource}`)}
        </AppText>
      </Column>
      {failureReason && (
        <Notice
          icon="map-marker-question-outline"
          tone="warning"
          message={compact([
            t(`makeLoop.failure.${failureReason}`),
            failureReason === 'outside_map' && coverageText,
          ]).join(' ')}
          action={{label: t('makeLoop.drawInstead'), onPress: onDraw}}
        />
      )}
      {query.isPaused && <FormError message={t('makeLoop.offline')} />}
      <RequestError error={query.error} />
      <TextField
        {...form.bindTextField('distance')}
        label={t('makeLoop.distance')}
        unit={unit}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <Row gap={8} isWrapping>
        {SUGGESTED_DISTANCES[units].map(distance => (
          <Chip
            key={distance}
            label={`${distance} ${unit}`}
            isSelected={distance === form.values.distance}
            onPress={() => form.setFieldValue('distance', distance)}
          />
        ))}
      </Row>
      <SegmentedControl
        label={t('makeLoop.terrain.label')}
        options={TERRAINS.map(value => ({value, label: t(`makeLoop.terrain.${value}`)}))}
        value={form.values.terrain}
        onChange={terrain => form.setFieldValue('terrain', terrain)}
      />
    </>
  );
}
