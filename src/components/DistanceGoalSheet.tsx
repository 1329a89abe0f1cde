import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {parseOptionalNumber} from '../domain/numberInput';
import {GOAL_FIELDS, type GoalPeriod} from '../domain/progress/distanceGoals';
import {METERS_PER_DISTANCE_UNIT} from '../domain/units';
import {useAthlete} from '../hooks/useAthlete';
import {useForm} from '../hooks/useForm';
import {useUpdateUser} from '../queries/users';
import {buildNumberSchema, formatNumberInput} from '../utils/validation';
import {AppText} from './AppText';
import {BottomSheet, type SheetProps} from './BottomSheet';
import {Button} from './Button';
import {TextField} from './form/TextField';

/** In kilometres or miles. */
const MAX_DISTANCES: Record<GoalPeriod, number> = {week: 500, month: 2000, year: 20_000};

interface DistanceGoalSheetProps extends SheetProps {
  period: GoalPeriod;
}

function DistanceGoalForm({period, onClose}: DistanceGoalSheetProps) {
  const {t} = useTranslation();
  const athlete = useAthlete();
  const updateUser = useUpdateUser();
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[athlete.units];
  const goalM = athlete[GOAL_FIELDS[period]];
  const initialText = formatNumberInput(goalM ? goalM / metersPerUnit : null, 1);
  const form = useForm({
    initialValues: {distance: initialText},
    validationSchema: object({
      distance: buildNumberSchema({min: 1, max: MAX_DISTANCES[period], isOptional: true}),
    }),
    onSubmit: values => {
      const distance = parseOptionalNumber(values.distance);
      // The initial text is rounded, so saving it would change the goal.
      if (values.distance !== initialText) {
        updateUser({[GOAL_FIELDS[period]]: distance && distance * metersPerUnit});
      }
      onClose();
    },
  });
  return (
    <>
      <AppText color="textMuted">{t(`distanceGoal.${period}.message`)}</AppText>
      <TextField
        {...form.bindTextField('distance')}
        label={t(`distanceGoal.${period}.label`)}
        hint={t('distanceGoal.hint')}
        unit={t(`units.distance.${athlete.units}`)}
        inputMode="decimal"
      />
      <Button label={t('common.save')} onPress={form.submitForm} />
    </>
  );
}

export function DistanceGoalSheet(props: DistanceGoalSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t(`distanceGoal.${props.period}.title`)} {...props}>
      <DistanceGoalForm {...props} />
    </BottomSheet>
  );
}
