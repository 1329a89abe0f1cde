import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {WorkoutBoundary} from '../../components/workout/WorkoutBoundary';
import {buildWorkoutRoutePolyline} from '../../domain/routes/route';
import type {Workout} from '../../domain/workout';
import type {RootScreenProps} from '../../navigation/types';
import {useCreateRoute} from '../../queries/routes';
import {useTrackQuery} from '../../queries/workouts';
import {RouteFormLayout} from './RouteFormLayout';

function WorkoutRouteForm({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const createRoute = useCreateRoute();
  const trackQuery = useTrackQuery(workout);
  const polyline = useMemo(
    () => trackQuery.data && buildWorkoutRoutePolyline(trackQuery.data, workout),
    [trackQuery.data, workout],
  );
  if (!polyline) {
    return (
      <Screen title={t('routeForm.saveAsRoute')}>
        <QueryBoundary query={trackQuery} skeleton={<CardSkeleton />}>
          {() => (
            <EmptyState illustration="map" {...t('routeForm.noTrack', {returnObjects: true})} />
          )}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <RouteFormLayout
      title={t('routeForm.saveAsRoute')}
      route={{polyline, name: workout.title}}
      isFromWorkout
      onSubmit={async details => {
        const route = await createRoute({...details, polyline, isFromWorkout: true});
        navigation.dispatch(StackActions.replace('RouteDetail', {routeId: route.id}));
      }}
    />
  );
}

export function SaveAsRouteScreen({route: {params}}: RootScreenProps<'SaveAsRoute'>) {
  const {t} = useTranslation();
  return (
    <WorkoutBoundary workoutId={params.workoutId} title={t('routeForm.saveAsRoute')}>
      {workout => <WorkoutRouteForm workout={workout} />}
    </WorkoutBoundary>
  );
}
