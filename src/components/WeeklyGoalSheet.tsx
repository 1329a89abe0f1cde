import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {parseOptionalNumber} from '../domain/numberInput';
import {METERS_PER_DISTANCE_UNIT} from '../domain/units';
import {useAthlete} from '../hooks/useAthlete';
import {useForm} from '../hooks/useForm';
import {useUpdateUser} from '../queries/users';
import {buildNumberSchema, formatNumberInput} from '../utils/validation';
import {AppText} from './AppText';
import {BottomSheet, type SheetProps} from './BottomSheet';
import {Button} from './Button';
import {TextField} from './form/TextField';

const weeklyGoalSchema = object({
  distance: buildNumberSchema({min: 1, max: 500, isOptional: true}),
});

function WeeklyGoalForm({onClose}: Pick<SheetProps, 'onClose'>) {
  const {t} = useTranslation();
  const {units, weeklyGoalM} = useAthlete();
  const updateUser = useUpdateUser();
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[units];
  const form = useForm({
    initialValues: {distance: formatNumberInput(weeklyGoalM && weeklyGoalM / metersPerUnit, 1)},
    validationSchema: weeklyGoalSchema,
    onSubmit: values => {
      const distance = parseOptionalNumber(values.distance);
      updateUser({weeklyGoalM: distance && distance * metersPerUnit});
      onClose();
    },
  });
  return (
    <>
      <AppText color="textMuted">{t('weeklyGoal.message')}</AppText>
      <TextField
        {...form.bindTextField('distance')}
        label={t('weeklyGoal.label')}
        hint={t('weeklyGoal.hint')}
        unit={t(`units.distance.${units}`)}
        inputMode="decimal"
      />
      <Button label={t('common.save')} onPress={form.submitForm} />
    </>
  );
}

export function WeeklyGoalSheet(sheetProps: SheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('weeklyGoal.title')} {...sheetProps}>
      <WeeklyGoalForm onClose={sheetProps.onClose} />
    </BottomSheet>
  );
}
