import {useServices} from '../core/contexts';

/** For pull to refresh on a screen that shows workouts. */
export function useRefreshAll(): () => Promise<void> {
  const {workoutSync, queryClient} = useServices();
  return async () => {
    await workoutSync.syncWorkouts();
    await queryClient.invalidateQueries();
  };
}
