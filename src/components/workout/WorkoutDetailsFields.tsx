import {useTranslation} from 'react-i18next';

import type {Form} from '../../hooks/useForm';
import {Card} from '../Card';
import {PrivacyField} from '../form/PrivacyField';
import {TextField} from '../form/TextField';
import {ShoeField} from '../shoes/ShoeField';
import {EffortField} from './EffortField';
import {MapSharingFields, type WorkoutMapLine} from './MapSharingFields';
import type {WorkoutDetailsValues} from './workoutDetailsForm';

interface WorkoutDetailsFieldsProps<Values> {
  form: Form<Values>;
  activityTypeId: number;
  map?: WorkoutMapLine;
}

/** The fields that saving, logging and editing a workout share. */
export function WorkoutDetailsFields<Values extends WorkoutDetailsValues>({
  form,
  activityTypeId,
  map,
}: WorkoutDetailsFieldsProps<Values>) {
  const {t} = useTranslation();
  const {effort, privacy, shoeId} = form.values;
  return (
    <Card>
      <TextField
        {...form.bindTextField('title')}
        label={t('workout.title')}
        onChangeText={title => form.setValues({...form.values, title, isTitleEntered: true})}
      />
      <EffortField value={effort} onChange={value => form.setFieldValue('effort', value)} />
      <PrivacyField value={privacy} onChange={value => form.setFieldValue('privacy', value)} />
      {map && map.segments.length > 0 && privacy !== 'private' && (
        <MapSharingFields {...map} values={form.values} onChange={form.setFieldValue} />
      )}
      <ShoeField
        activityTypeId={activityTypeId}
        value={shoeId}
        onChange={value => form.setFieldValue('shoeId', value)}
      />
      <TextField
        {...form.bindTextField('notes')}
        label={t('workout.notes')}
        placeholder={t('workout.notesPlaceholder')}
        multiline
      />
    </Card>
  );
}
