import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {isRun} from '../../domain/activityCatalog';
import {getLocalStart, type Workout} from '../../domain/workout';
import {useProgressQuery} from '../../queries/progress';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatDuration} from '../../utils/format';
import {RaceRow} from './RaceRow';

export function DetailsCard({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {workouts} = useServices();
  const {id, notes, effort, durationS, trim} = workout;
  const estimatedEffort = useProgressQuery().data?.estimatedEfforts[id];
  const unratedTitle = estimatedEffort
    ? t('load.estimatedEffort', {effort: estimatedEffort})
    : t('workoutDetail.unrated');

  function undoTrim(): void {
    workouts.updateWorkout(id, {trim: null}).catch(showErrorToast);
  }

  return (
    <Card
      title={t('workoutDetail.details')}
      action={{
        label: t('common.edit'),
        onPress: () => navigation.navigate('EditWorkout', {workoutId: id}),
      }}>
      {notes ? <AppText selectable>{notes}</AppText> : null}
      <List>
        {isRun(workout.activityTypeId) && <RaceRow workout={workout} />}
        <ListRow
          icon="gauge"
          title={effort ? t('effort.value', {effort}) : unratedTitle}
          subtitle={t('workoutDetail.ownerOnly')}
        />
        <ListRow
          icon="clock-outline"
          title={getLocalStart(workout).format(DATE_FORMATS.fullDateAndTime)}
          subtitle={t('workoutDetail.elapsed', {duration: formatDuration(durationS)})}
        />
        <ListRow
          icon={workout.source === 'manual' ? 'pencil-outline' : 'devices'}
          title={t(`workoutDetail.source.${workout.source}`)}
          subtitle={workout.deviceName ?? undefined}
        />
        {workout.isExcludedFromRecords && isRun(workout.activityTypeId) && (
          <ListRow icon="trophy-broken" title={t('workoutDetail.excludedFromRecords')} />
        )}
        {trim && (
          <ListRow
            icon="content-cut"
            title={t('trim.trimmed')}
            subtitle={t('trim.removed', {
              duration: formatDuration(trim.originalMetrics.durationS - durationS),
            })}
            trailing={
              <Button label={t('trim.undo')} variant="secondary" isCompact onPress={undoTrim} />
            }
          />
        )}
      </List>
    </Card>
  );
}
