import {isMatch} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {ZONES} from '../../domain/heartRateZones';
import type {WorkoutStep} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import type {Form} from '../../hooks/useForm';
import {usePremium} from '../../hooks/usePremium';
import {useZoneBounds} from '../../hooks/useZoneBounds';
import {formatStepSize} from '../../utils/stepText';
import {buildSizeValues, maskPaceInput, type StepFormValues} from './stepForm';

const COMMON_DISTANCES_M = {metric: [200, 400, 800, 1000, 2000], imperial: [402, 805, 1609, 3219]};
const COMMON_DURATIONS_S = [30, 60, 90, 120, 300, 600];

interface StepFieldsProps {
  form: Form<StepFormValues>;
}

function CommonSizeChips({form}: StepFieldsProps) {
  const {units} = useAthlete();
  const {kind, end} = form.values;
  const steps: WorkoutStep[] =
    end === 'distance'
      ? COMMON_DISTANCES_M[units].map(distanceM => ({kind, distanceM}))
      : COMMON_DURATIONS_S.map(durationS => ({kind, durationS}));
  return (
    <Row isWrapping style={styles.chips}>
      {steps.map(step => {
        const label = formatStepSize(step, units);
        const sizeValues = buildSizeValues(step, units);
        return (
          <Chip
            key={label}
            label={label}
            isSelected={isMatch(form.values, sizeValues)}
            onPress={() => form.setValues({...form.values, ...sizeValues})}
          />
        );
      })}
    </Row>
  );
}

export function SizeFields({form}: StepFieldsProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {end} = form.values;
  return (
    <>
      <SegmentedField
        label={t('builder.end')}
        hint={end === 'lap' ? t('builder.lapHint') : undefined}
        options={(['distance', 'time', 'lap'] as const).map(value => ({
          value,
          label: t(`builder.ends.${value}`),
        }))}
        value={end}
        onChange={value => form.setFieldValue('end', value)}
      />
      {end !== 'lap' && <CommonSizeChips form={form} />}
      {end === 'distance' && (
        <TextField
          {...form.bindTextField('distance')}
          label={t('builder.ends.distance')}
          isLabelHidden
          unit={t(units === 'metric' ? 'units.elevation.metric' : 'units.distance.imperial')}
          inputMode={units === 'metric' ? 'numeric' : 'decimal'}
        />
      )}
      {end === 'time' && (
        <Row gap={12} align="flex-start">
          {(['minutes', 'seconds'] as const).map(name => (
            <TextField
              key={name}
              {...form.bindTextField(name)}
              label={t(`builder.${name}`)}
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
              style={styles.half}
            />
          ))}
        </Row>
      )}
    </>
  );
}

function PaceFields({form}: StepFieldsProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <>
      <Row gap={12} align="flex-start">
        {(['fastestPace', 'slowestPace'] as const).map(name => (
          <TextField
            key={name}
            {...form.bindTextField(name)}
            onChangeText={text => form.setFieldValue(name, maskPaceInput(text))}
            label={t(`builder.${name}`)}
            placeholder={t('builder.pacePlaceholder')}
            unit={t(`units.pace.${units}`)}
            inputMode="numeric"
            style={styles.half}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textMuted" style={styles.hint}>
        {t('builder.paceHint')}
      </AppText>
    </>
  );
}

function ZoneField({form}: StepFieldsProps) {
  const {t} = useTranslation();
  const {bounds} = useZoneBounds();
  const {zone} = form.values;
  const nextBound = bounds[zone];
  return (
    <SegmentedField<number>
      label={t('builder.zone')}
      hint={t(nextBound ? 'builder.zoneHint' : 'builder.topZoneHint', {
        min: bounds[zone - 1],
        max: nextBound && nextBound - 1,
      })}
      options={ZONES.map(value => ({value, label: String(value)}))}
      value={zone}
      onChange={value => form.setFieldValue('zone', value)}
    />
  );
}

export function TargetFields({form, onOpenPremium}: StepFieldsProps & {onOpenPremium(): void}) {
  const {t} = useTranslation();
  const {isPremium} = usePremium();
  const {target} = form.values;
  return (
    <>
      <SegmentedField
        label={t('builder.target')}
        options={(['none', 'pace', 'zone'] as const).map(value => ({
          value,
          label: t(`builder.targets.${value}`),
        }))}
        value={target}
        onChange={value => form.setFieldValue('target', value)}
      />
      {target === 'pace' && <PaceFields form={form} />}
      {target === 'zone' && isPremium && <ZoneField form={form} />}
      {target === 'zone' && !isPremium && (
        <Notice
          icon="lock-outline"
          message={t('builder.zonesLocked')}
          action={{label: t('builder.seePremium'), onPress: onOpenPremium}}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {columnGap: 6, marginVertical: -6},
  half: {flex: 1},
  hint: {marginTop: -8, paddingHorizontal: 8},
});
