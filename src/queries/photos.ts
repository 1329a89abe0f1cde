import {type QueryClient, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {union, without} from 'lodash';

import {useServices} from '../core/contexts';
import type {User} from '../domain/athlete';
import {buildJpegUri, type PendingPhoto, type PhotoSize} from '../domain/photos';
import {buildPhotoDeletionRequest, fetchPhoto} from '../services/api/photos.api';
import {findPendingPhotoData, listPendingPhotos} from '../services/database/photoQueries';
import {LOCAL_QUERY_KEY} from './queryClient';
import {enqueueRequest} from './requestQueue';
import {SHARED_WORKOUTS_QUERY_KEY, updateCachedWorkout} from './sharedWorkouts';
import {CURRENT_USER_QUERY_KEY} from './users';
import {WORKOUTS_QUERY_KEY} from './workouts';

/** How long a photo that is off screen stays in memory. */
const CACHE_TIMES_MS = {thumbnail: 600_000, full: 30_000};

type PhotoReference = Pick<PendingPhoto, 'id' | 'workoutId'>;

/** The data is a URI for `Image`. A photo that is not uploaded yet loads offline too. */
export function usePhotoQuery(
  photoId: string | null | undefined,
  size: PhotoSize,
): UseQueryResult<string> {
  const {api, database} = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'photos', photoId, size],
    queryFn: photoId
      ? async () =>
          buildJpegUri(
            (await findPendingPhotoData(database, photoId)) ??
              (await fetchPhoto(api, photoId, size)),
          )
      : skipToken,
    networkMode: 'offlineFirst',
    retry: 1,
    staleTime: Infinity,
    gcTime: CACHE_TIMES_MS[size],
  });
}

/** Those of a workout, or with a `workoutId` of null, of the profile. */
export function usePendingPhotos(workoutId: string | null): PendingPhoto[] {
  const {database} = useServices();
  const {data = []} = useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'pendingPhotos'],
    queryFn: () => listPendingPhotos(database),
  });
  return data.filter(photo => photo.workoutId === workoutId);
}

function updateCachedPhotoIds(
  queryClient: QueryClient,
  workoutId: string | null,
  updateIds: (photoIds: string[]) => string[],
): void {
  if (workoutId) {
    updateCachedWorkout(queryClient, workoutId, workout => ({
      ...workout,
      photoIds: updateIds(workout.photoIds ?? []),
    }));
  } else {
    queryClient.setQueryData<User>(
      CURRENT_USER_QUERY_KEY,
      user =>
        user && {...user, photoId: updateIds(user.photoId ? [user.photoId] : []).at(-1) ?? null},
    );
  }
}

export function addUploadedPhoto(queryClient: QueryClient, {id, workoutId}: PhotoReference): void {
  updateCachedPhotoIds(queryClient, workoutId, photoIds => union(photoIds, [id]));
  queryClient.invalidateQueries({queryKey: SHARED_WORKOUTS_QUERY_KEY});
}

/** The photo goes at once, and the server is told when it can be reached. */
export function useDeletePhoto(): (photo: PhotoReference) => Promise<void> {
  const {photos, queryClient} = useServices();
  return async ({id, workoutId}) => {
    await photos.removePendingPhoto(id);
    enqueueRequest(queryClient, buildPhotoDeletionRequest(id), [
      SHARED_WORKOUTS_QUERY_KEY,
      CURRENT_USER_QUERY_KEY,
    ]);
    updateCachedPhotoIds(queryClient, workoutId, photoIds => without(photoIds, id));
  };
}
