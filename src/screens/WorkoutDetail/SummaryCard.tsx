import {useNavigation} from '@react-navigation/native';
import {uniq} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {SyncStatusTag} from '../../components/workout/SyncStatusTag';
import {WorkoutStats} from '../../components/workout/WorkoutStats';
import {STORAGE_QUOTA_CODE} from '../../core/apiError';
import {describeFieldError} from '../../core/errorText';
import {getActivityType} from '../../domain/activityCatalog';
import {getLocalStart, type Workout} from '../../domain/workout';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS, formatRelativeDate} from '../../utils/dateFormats';
import {RecordBadges} from './RecordBadges';

function RejectionNotice({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (workout.fieldErrors[0]?.code === STORAGE_QUOTA_CODE) {
    return <Notice icon="cloud-alert-outline" tone="warning" message={t('storageQuota.workout')} />;
  }
  const reasons = workout.fieldErrors.map(fieldError => {
    const label = t(`workoutDetail.fieldLabels.${fieldError.field.split('.').at(-1)}`, {
      defaultValue: t('workoutDetail.fieldLabels.other'),
    });
    return `${label}: ${describeFieldError(fieldError)}`;
  });
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      message={[t('workoutDetail.rejected'), ...uniq(reasons)].join('\n')}
      action={{
        label: t('workoutDetail.edit'),
        onPress: () => navigation.navigate('EditWorkout', {workoutId: workout.id}),
      }}
    />
  );
}

export function SummaryCard({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const subtitle = t('workoutDetail.subtitle', {
    date: formatRelativeDate(workout.localDate, useToday()),
    time: getLocalStart(workout).format(DATE_FORMATS.time),
    activity: getActivityType(workout.activityTypeId).name,
    privacy: t(`privacy.${workout.privacy}`),
  });
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="metric">
          {workout.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
        <SyncStatusTag syncStatus={workout.syncStatus} />
      </Column>
      <RecordBadges workoutId={workout.id} />
      {workout.syncStatus === 'rejected' && <RejectionNotice workout={workout} />}
      <WorkoutStats workout={workout} />
    </Card>
  );
}
