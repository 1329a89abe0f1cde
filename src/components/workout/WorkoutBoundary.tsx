import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Workout} from '../../domain/workout';
import {useWorkoutQuery} from '../../queries/workouts';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {QueryBoundary} from '../QueryBoundary';
import {Screen} from '../Screen';
import {CardSkeleton} from '../Skeleton';
import {InitialDownloadBoundary} from './InitialDownloadBoundary';

interface WorkoutBoundaryProps {
  workoutId: string;
  /** The title of the screen that is shown while there is no workout. */
  title: string;
  children(workout: Workout): ReactNode;
}

function MissingWorkoutState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <InitialDownloadBoundary skeleton={<CardSkeleton />}>
      <EmptyState
        illustration="missing"
        title={t('workoutDetail.deletedTitle')}
        message={t('workoutDetail.deletedMessage')}>
        <Button label={t('common.goBack')} variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </InitialDownloadBoundary>
  );
}

/** Loads a workout for a whole screen, and shows the loading, error or deleted state instead. */
export function WorkoutBoundary({workoutId, title, children}: WorkoutBoundaryProps): ReactNode {
  const workoutQuery = useWorkoutQuery(workoutId);
  if (workoutQuery.data) {
    return children(workoutQuery.data);
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={workoutQuery} skeleton={<CardSkeleton />}>
        {() => <MissingWorkoutState />}
      </QueryBoundary>
    </Screen>
  );
}
