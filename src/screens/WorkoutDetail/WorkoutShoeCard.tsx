import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List} from '../../components/ListRow';
import {LockedCard} from '../../components/LockedCard';
import {ShoeRow} from '../../components/shoes/ShoeRow';
import {StatGrid} from '../../components/StatValue';
import {getActivityCategory} from '../../domain/activityCatalog';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {usePremium} from '../../hooks/usePremium';
import {useShoesQuery} from '../../queries/shoes';
import {formatNumber, formatStride} from '../../utils/format';

/** `RunningFormCard` shows the cadence of imported runs and of those from a watch. */
function hasPhoneCadence({avgCadence, activityTypeId, source, deviceName}: Workout): boolean {
  const isFromPhone = source === 'gps' && deviceName === null;
  return isFromPhone && avgCadence !== null && getActivityCategory(activityTypeId).isOnFoot;
}

function StepStats({avgCadence, avgStrideM}: Pick<Workout, 'avgCadence' | 'avgStrideM'>) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const stats = compact([
    {label: t('metrics.cadence'), value: formatNumber(avgCadence), unit: t('units.cadence')},
    avgStrideM !== null && {label: t('metrics.stride'), ...formatStride(avgStrideM, units)},
  ]);
  return <StatGrid stats={stats} />;
}

export function WorkoutShoeCard({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const {isPremium} = usePremium();
  const shoe = useShoesQuery().data?.find(({id}) => id === workout.shoeId);
  const {avgCadence, avgStrideM} = workout;
  // In a recording, only shoes supply a stride. The step counter's cadence is free.
  const isLocked = hasPhoneCadence(workout) && avgStrideM !== null && !isPremium;
  const hasStepStats = hasPhoneCadence(workout) && !isLocked;
  return (
    <>
      {(hasStepStats || shoe) && (
        <Card title={t(hasStepStats ? 'shoes.stepsTitle' : 'shoes.label')}>
          {hasStepStats && <StepStats avgCadence={avgCadence} avgStrideM={avgStrideM} />}
          {shoe && (
            <List>
              <ShoeRow shoe={shoe} />
            </List>
          )}
        </Card>
      )}
      {isLocked && (
        <LockedCard
          feature="shoes"
          title={t('shoes.lockedTitle')}
          message={t('shoes.lockedMessage')}
        />
      )}
    </>
  );
}
