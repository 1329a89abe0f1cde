import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActivityPicker} from '../../components/activity/ActivityPicker';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DateField} from '../../components/form/DateField';
import {DurationField} from '../../components/form/DurationField';
import {Field, useFieldStyles} from '../../components/form/Field';
import {TextField} from '../../components/form/TextField';
import {getActivityIcon, Icon} from '../../components/Icon';
import {List, SwitchRow} from '../../components/ListRow';
import {Touchable} from '../../components/Touchable';
import {useAdapters} from '../../core/contexts';
import {getActivityType, hasDistance, isRun} from '../../domain/activityCatalog';
import {getLocalStart} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import type {Form} from '../../hooks/useForm';
import {getDistanceUnit} from '../../utils/format';
import {
  changeActivityType,
  parseStart,
  updateDefaultValues,
  type WorkoutFormValues,
} from './workoutForm';

interface FormProps {
  form: Form<WorkoutFormValues>;
}

export interface ActivityCardProps extends FormProps {
  hasStartField: boolean;
  hasMetricFields: boolean;
}

function ActivityTypeField({form}: FormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const fieldStyles = useFieldStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {id, name} = getActivityType(form.values.activityTypeId);
  return (
    <Field label={t('workoutForm.activity')}>
      <Touchable
        aria-label={t('preRecord.changeActivity', {activity: name})}
        onPress={() => setIsPickerOpen(true)}
        style={[fieldStyles.pill, fieldStyles.pillContent]}>
        <Icon name={getActivityIcon(id)} color="primary" />
        <AppText style={fieldStyles.value}>{name}</AppText>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      <ActivityPicker
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={selectedId =>
          form.setValues(
            updateDefaultValues(
              changeActivityType(form.values, form.initialValues, selectedId, units),
            ),
          )
        }
      />
    </Field>
  );
}

function MetricFields({form}: FormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <>
      <DurationField
        label={t('workoutForm.duration')}
        value={form.values.duration}
        error={form.getFieldError('duration')}
        onChange={duration => form.setValues(updateDefaultValues({...form.values, duration}))}
      />
      {hasDistance(form.values.activityTypeId) && (
        <TextField
          {...form.bindTextField('distance')}
          label={t('metrics.distance')}
          placeholder={t('workoutForm.optional')}
          unit={getDistanceUnit(form.values.activityTypeId, units).label}
          inputMode="decimal"
        />
      )}
      <TextField
        {...form.bindTextField('calories')}
        label={t('metrics.calories')}
        placeholder={t('workoutForm.optional')}
        hint={t('workoutForm.caloriesHint')}
        unit={t('units.calories')}
        inputMode="numeric"
      />
    </>
  );
}

/** The picker works in the phone's time zone, so a start in another offset keeps its wall time. */
function StartField({form}: FormProps) {
  const {t} = useTranslation();
  const {clock} = useAdapters();

  function convertToPickerDate(startAtMs: number): Date {
    return getLocalStart(parseStart({...form.values, startAtMs}))
      .local(true)
      .toDate();
  }

  function changeStart(date: Date): void {
    const utcOffsetMin = form.values.utcOffsetMin ?? moment(date).utcOffset();
    const startAtMs = moment(date).utc(true).subtract(utcOffsetMin, 'minutes').valueOf();
    form.setValues(updateDefaultValues({...form.values, startAtMs, defaultEndAtMs: null}));
  }

  const {startAtMs, utcOffsetMin} = form.values;
  const isInOtherZone = utcOffsetMin !== null && utcOffsetMin !== moment(startAtMs).utcOffset();
  return (
    <DateField
      label={t('workoutForm.start')}
      hint={isInOtherZone ? t('workoutForm.localTimeHint') : undefined}
      mode="datetime"
      value={convertToPickerDate(startAtMs)}
      maximumDate={convertToPickerDate(clock.getTimeMs())}
      error={form.getFieldError('startAtMs')}
      onChange={changeStart}
    />
  );
}

export function ActivityCard({form, hasStartField, hasMetricFields}: ActivityCardProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <ActivityTypeField form={form} />
      {hasStartField && <StartField form={form} />}
      {hasMetricFields && <MetricFields form={form} />}
      {isRun(form.values.activityTypeId) && (
        <List>
          <SwitchRow
            icon="trophy-broken"
            title={t('workoutForm.excludeFromRecords')}
            subtitle={t('workoutForm.excludeFromRecordsHint')}
            isOn={form.values.isExcludedFromRecords}
            onChange={value => form.setFieldValue('isExcludedFromRecords', value)}
          />
        </List>
      )}
    </Card>
  );
}
