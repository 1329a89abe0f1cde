import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {SubmitControls} from '../../components/form/SubmitControls';
import {TextField} from '../../components/form/TextField';
import {List, SwitchRow} from '../../components/ListRow';
import {formatDistanceInput, parseDistanceInput} from '../../components/workout/workoutDetailsForm';
import {MAX_SHOE_NAME_LENGTH, type Shoe} from '../../domain/connections/shoes';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import {buildNumberSchema, buildRequiredTextSchema} from '../../utils/validation';

const shoeSchema = object({
  name: buildRequiredTextSchema(MAX_SHOE_NAME_LENGTH),
  distance: buildNumberSchema({min: 0, max: 5000, isOptional: true}),
});

interface ShoeFormProps {
  shoe: Shoe;
  isNew: boolean;
  onSave(shoe: Shoe): void;
}

export function ShoeForm({shoe, isNew, onSave}: ShoeFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const form = useForm({
    initialValues: {
      name: shoe.name,
      distance: formatDistanceInput(shoe.initialDistanceM, units),
      isRetired: shoe.isRetired,
    },
    validationSchema: shoeSchema,
    onSubmit: async ({name, distance, isRetired}) => {
      const initialDistanceM = parseDistanceInput(distance, units) ?? 0;
      onSave({id: shoe.id, addedAt: shoe.addedAt, name: name.trim(), initialDistanceM, isRetired});
    },
  });
  return (
    <>
      <TextField
        {...form.bindTextField('name')}
        label={t('shoes.name')}
        placeholder={t('shoes.namePlaceholder')}
      />
      <TextField
        {...form.bindTextField('distance')}
        label={t('shoes.initialDistance')}
        hint={t('shoes.initialDistanceHint')}
        unit={t(`units.distance.${units}`)}
        inputMode="decimal"
      />
      {!isNew && (
        <List>
          <SwitchRow
            title={t('shoes.retired')}
            subtitle={t('shoes.retiredHint')}
            isOn={form.values.isRetired}
            onChange={isRetired => form.setFieldValue('isRetired', isRetired)}
          />
        </List>
      )}
      <SubmitControls form={form} label={t('common.save')} />
    </>
  );
}
