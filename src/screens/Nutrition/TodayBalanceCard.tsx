import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import type {IconName} from '../../components/Icon';
import {List, ListRow} from '../../components/ListRow';
import {RingCard} from '../../components/RingCard';
import type {EnergyBalance} from '../../domain/connections/nutrition';
import {formatCalories, formatNumber} from '../../utils/format';

function CalorieRow({calories, ...rowProps}: {icon: IconName; title: string; calories: number}) {
  const value = <AppText variant="bodyStrong">{formatCalories(calories).text}</AppText>;
  return <ListRow {...rowProps} trailing={value} />;
}

export function TodayBalanceCard({balance, notice}: {balance: EnergyBalance; notice: ReactNode}) {
  const {t} = useTranslation();
  const {caloriesIn, caloriesOut, baselineCalories, workoutCalories} = balance;
  // Without a logged meal the balance would read as a day of fasting.
  const hasFood = caloriesIn > 0;
  const direction = caloriesIn > caloriesOut ? 'over' : 'under';
  return (
    <RingCard
      progress={caloriesIn / Math.max(caloriesOut, 1)}
      value={formatNumber(hasFood ? Math.abs(caloriesOut - caloriesIn) : null)}
      caption={t(`nutrition.${hasFood ? direction : 'noMeals'}`)}
      leftStat={{label: t('nutrition.caloriesIn'), value: formatNumber(caloriesIn)}}
      rightStat={{label: t('nutrition.caloriesOut'), value: formatNumber(caloriesOut)}}>
      <AppText role="heading" variant="title">
        {t('nutrition.burnedToday')}
      </AppText>
      <List>
        <CalorieRow
          icon="bed-outline"
          title={t('nutrition.baseline')}
          calories={baselineCalories}
        />
        <CalorieRow icon="run" title={t('nutrition.workouts')} calories={workoutCalories} />
      </List>
      {notice}
    </RingCard>
  );
}
