import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {buildWeightSchema} from '../../components/profile/profileForm';
import {parseOptionalNumber} from '../../domain/numberInput';
import type {Plan} from '../../domain/plans/plan';
import {KILOGRAMS_PER_WEIGHT_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import {useSaveWeightEntry} from '../../queries/plans';
import {formatNumberInput} from '../../utils/validation';

interface WeightEntryFormProps {
  plan: Plan;
  entry: Plan['weightEntries'][number];
  onClose(): void;
}

export function WeightEntryForm({plan, entry, onClose}: WeightEntryFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const saveWeightEntry = useSaveWeightEntry(plan);
  const kilogramsPerUnit = KILOGRAMS_PER_WEIGHT_UNIT[units];
  const form = useForm({
    initialValues: {weight: formatNumberInput(entry.weightKg / kilogramsPerUnit, 1)},
    validationSchema: object({weight: buildWeightSchema(units)}),
    onSubmit: ({weight}) => {
      const newEntry = {
        date: entry.date,
        weightKg: parseOptionalNumber(weight)! * kilogramsPerUnit,
      };
      saveWeightEntry(newEntry);
      onClose();
    },
  });
  return (
    <>
      <TextField
        {...form.bindTextField('weight')}
        label={t('weightLog.title')}
        hint={t('weightLog.hint')}
        unit={t(`units.weight.${units}`)}
        inputMode="decimal"
      />
      <Button label={t('common.save')} onPress={form.submitForm} />
    </>
  );
}
