import {useTranslation} from 'react-i18next';

import type {Form} from '../../hooks/useForm';
import {Card} from '../Card';
import {PrivacyField} from '../form/PrivacyField';
import {TextField} from '../form/TextField';
import {List, SwitchRow} from '../ListRow';
import {ShoeField} from '../shoes/ShoeField';
import {EffortField} from './EffortField';
import type {WorkoutDetailsValues} from './workoutDetailsForm';

interface WorkoutDetailsFieldsProps<Values> {
  form: Form<Values>;
  activityTypeId: number;
  hasMap: boolean;
}

/** The fields that saving, logging and editing a workout share. */
export function WorkoutDetailsFields<Values extends WorkoutDetailsValues>({
  form,
  activityTypeId,
  hasMap,
}: WorkoutDetailsFieldsProps<Values>) {
  const {t} = useTranslation();
  const {effort, privacy, isMapHidden, shoeId} = form.values;
  return (
    <Card>
      <TextField
        {...form.bindTextField('title')}
        label={t('workout.title')}
        onChangeText={title => form.setValues({...form.values, title, isTitleEntered: true})}
      />
      <EffortField value={effort} onChange={value => form.setFieldValue('effort', value)} />
      <PrivacyField value={privacy} onChange={value => form.setFieldValue('privacy', value)} />
      {hasMap && privacy !== 'private' && (
        <List>
          <SwitchRow
            icon="map-marker-off-outline"
            title={t('workout.hideMap')}
            subtitle={t('workout.hideMapHint')}
            isOn={isMapHidden}
            onChange={value => form.setFieldValue('isMapHidden', value)}
          />
        </List>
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
