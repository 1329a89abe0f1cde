import {sortBy, unionBy} from 'lodash';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {buildWeightSchema} from '../../components/profile/profileForm';
import {useServices} from '../../core/contexts';
import {parseOptionalNumber} from '../../domain/numberInput';
import type {Plan} from '../../domain/plans/plan';
import {KILOGRAMS_PER_WEIGHT_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useForm} from '../../hooks/useForm';
import {buildWeightEntryRequest, CURRENT_PLAN_QUERY_KEY} from '../../services/api/plans.api';
import {enqueueRequest} from '../../services/api/requestQueue';
import {CURRENT_USER_QUERY_KEY} from '../../services/api/users.api';
import {formatNumberInput} from '../../utils/validation';

interface WeightEntryFormProps {
  plan: Plan;
  entry: Plan['weightEntries'][number];
  onClose(): void;
}

export function WeightEntryForm({plan, entry, onClose}: WeightEntryFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {queryClient} = useServices();
  const kilogramsPerUnit = KILOGRAMS_PER_WEIGHT_UNIT[units];
  const form = useForm({
    initialValues: {weight: formatNumberInput(entry.weightKg / kilogramsPerUnit, 1)},
    validationSchema: object({weight: buildWeightSchema(units)}),
    onSubmit: ({weight}) => {
      const newEntry = {
        date: entry.date,
        weightKg: parseOptionalNumber(weight)! * kilogramsPerUnit,
      };
      enqueueRequest(queryClient, buildWeightEntryRequest(plan.id, newEntry), [
        CURRENT_PLAN_QUERY_KEY,
        CURRENT_USER_QUERY_KEY,
      ]);
      queryClient.setQueryData<Plan>(CURRENT_PLAN_QUERY_KEY, {
        ...plan,
        weightEntries: sortBy(unionBy([newEntry], plan.weightEntries, 'date'), 'date'),
      });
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
