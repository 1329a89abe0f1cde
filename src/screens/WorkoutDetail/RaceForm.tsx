import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DurationField} from '../../components/form/DurationField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {SubmitControls} from '../../components/form/SubmitControls';
import {TextField} from '../../components/form/TextField';
import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {STANDARD_RACES} from '../../domain/progress/races';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import {buildRaceSchema, buildRaceValues, parseRaceValues} from './raceValues';

export function RaceForm({workout, onClose}: {workout: Workout; onClose(): void}) {
  const {t} = useTranslation();
  const {workouts} = useServices();
  const {units} = useAthlete();
  const form = useForm({
    initialValues: buildRaceValues(workout, units),
    validationSchema: buildRaceSchema(units),
    onSubmit: values =>
      workouts.updateWorkout(workout.id, {race: parseRaceValues(values, units)}).then(onClose),
  });
  return (
    <>
      <AppText color="textMuted">{t('race.message')}</AppText>
      <SegmentedField
        label={t('race.distance')}
        options={[
          ...STANDARD_RACES.map(({kind}) => ({value: kind, label: t(`records.shortName.${kind}`)})),
          {value: 'other', label: t('race.otherDistance')},
        ]}
        value={form.values.kind}
        onChange={kind => form.setFieldValue('kind', kind)}
      />
      {form.values.kind === 'other' && (
        <TextField
          {...form.bindTextField('distance')}
          label={t('metrics.distance')}
          unit={t(`units.distance.${units}`)}
          inputMode="decimal"
        />
      )}
      <DurationField
        label={t('race.duration')}
        value={form.values.duration}
        error={form.getFieldError('duration')}
        onChange={duration => form.setFieldValue('duration', duration)}
      />
      <SubmitControls form={form} label={t('race.save')} />
      {workout.race && (
        <Button
          label={t('race.remove')}
          variant="dangerText"
          onPress={() =>
            workouts.updateWorkout(workout.id, {race: null}).then(onClose, showErrorToast)
          }
        />
      )}
    </>
  );
}
