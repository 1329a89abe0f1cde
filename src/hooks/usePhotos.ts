import {union} from 'lodash';

import {useServices} from '../core/contexts';
import {showErrorToast} from '../core/toast';
import {usePendingPhotos} from '../queries/photos';
import {useSharedWorkoutQuery} from '../queries/sharedWorkouts';
import {useAthlete} from './useAthlete';

/** The user's profile photo, also while it waits for its upload. */
export function useOwnPhotoId(): string | null {
  const {photoId = null} = useAthlete();
  return usePendingPhotos(null).find(photo => photo.errorCode === null)?.id ?? photoId;
}

/** The photos of one of the user's own workouts, also those that wait for their upload. */
export function useWorkoutPhotoIds(workoutId: string): string[] {
  const pendingIds = usePendingPhotos(workoutId).map(({id}) => id);
  return union(useSharedWorkoutQuery(workoutId).data?.photoIds, pendingIds);
}

export function usePickPhotos(workoutId: string | null): (maxCount: number) => void {
  const {adapters, photos} = useServices();
  return maxCount => {
    adapters.images
      .pickPhotos(maxCount)
      .then(jpegs => photos.addPhotos(workoutId, jpegs))
      .catch(showErrorToast);
  };
}
