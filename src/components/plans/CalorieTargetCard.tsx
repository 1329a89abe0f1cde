import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {calculateCalorieTarget} from '../../domain/plans/calorieTarget';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useActivePlan} from '../../queries/plans';
import {formatCalories, formatWeight} from '../../utils/format';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Notice} from '../Notice';

/** What to eat for the target of an active weight plan. Renders nothing without one. */
export function CalorieTargetCard({action}: Pick<ComponentProps<typeof Card>, 'action'>) {
  const {t} = useTranslation();
  const athlete = useAthlete();
  const today = useToday();
  const plan = useActivePlan();
  const target = plan?.goalType === 'weight' && calculateCalorieTarget(plan, athlete, today);
  if (!target) {
    return null;
  }
  const weight = formatWeight(plan.targetValue, athlete.units).text;
  const {value, unit} = formatCalories(target.dailyCalories);
  return (
    <Card title={t('calorieTarget.title')} action={action}>
      <AppText variant="headline">
        {value}
        <AppText color="textMuted">{` ${t('calorieTarget.perDay', {unit})}`}</AppText>
      </AppText>
      <AppText color="textMuted">
        {t('calorieTarget.method', {deficit: formatCalories(target.deficitCalories).text})}
      </AppText>
      {target.isLimited && (
        <Notice
          icon="alert-outline"
          tone="warning"
          message={t('calorieTarget.limited', {weight})}
        />
      )}
    </Card>
  );
}
