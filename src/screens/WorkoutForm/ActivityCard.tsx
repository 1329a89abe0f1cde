import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActivityPicker} from '../../components/activity/ActivityPicker';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DateField} from '../../components/form/DateField';
import {Field, useFieldStyles} from '../../components/form/Field';
import {TextField} from '../../components/form/TextField';
import {getActivityIcon, Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {useAdapters} from '../../core/contexts';
import {getActivityType, hasDistance} from '../../domain/activityCatalog';
import {useAthlete} from '../../hooks/useAthlete';
import type {Form} from '../../hooks/useForm';
import {getDistanceUnit} from '../../utils/format';
import {buildDefaultTitle} from '../../utils/workoutTitle';
import {changeActivityType, type DurationInput, type WorkoutFormValues} from './workoutForm';

const DURATION_PARTS: (keyof DurationInput)[] = ['hours', 'minutes', 'seconds'];

interface FormProps {
  form: Form<WorkoutFormValues>;
}

export interface ActivityCardProps extends FormProps {
  hasStartField: boolean;
  hasMetricFields: boolean;
}

function getDefaultTitle({activityTypeId, startAtMs}: WorkoutFormValues): string {
  return buildDefaultTitle(activityTypeId, new Date(startAtMs));
}

/** A title that the user has not changed follows the activity type and the start time. */
function setValuesWithTitle(form: FormProps['form'], values: WorkoutFormValues): void {
  const hasDefaultTitle = form.values.title === getDefaultTitle(form.values);
  form.setValues(hasDefaultTitle ? {...values, title: getDefaultTitle(values)} : values);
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
          setValuesWithTitle(
            form,
            changeActivityType(form.values, form.initialValues, selectedId, units),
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
      <Field label={t('workoutForm.duration')} error={form.getFieldError('duration')}>
        <Row gap={6}>
          {DURATION_PARTS.map(part => (
            <TextField
              key={part}
              label={t(`workoutForm.durationParts.${part}.label`)}
              unit={t(`workoutForm.durationParts.${part}.unit`)}
              isLabelHidden
              placeholder="0"
              inputMode="numeric"
              value={form.values.duration[part]}
              onChangeText={text => form.setFieldValue(`duration.${part}`, text)}
              style={part === 'minutes' ? styles.widePart : styles.part}
            />
          ))}
        </Row>
      </Field>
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

export function ActivityCard({form, hasStartField, hasMetricFields}: ActivityCardProps) {
  const {t} = useTranslation();
  const {clock} = useAdapters();
  return (
    <Card>
      <ActivityTypeField form={form} />
      {hasStartField && (
        <DateField
          label={t('workoutForm.start')}
          mode="datetime"
          value={new Date(form.values.startAtMs)}
          maximumDate={new Date(clock.getTimeMs())}
          error={form.getFieldError('startAtMs')}
          onChange={date => setValuesWithTitle(form, {...form.values, startAtMs: date.getTime()})}
        />
      )}
      {hasMetricFields && <MetricFields form={form} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  part: {flex: 4},
  widePart: {flex: 5},
});
