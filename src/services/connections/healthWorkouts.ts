import {truncate} from 'lodash';
import {v5 as deriveUuid} from 'uuid';

import {findWatchMaker, MAKER_APP_NAMES} from '../../domain/connections/connection';
import {
  buildHealthExport,
  convertHealthWorkout,
  OWN_SOURCE_ID,
} from '../../domain/connections/healthWorkout';
import type {Workout} from '../../domain/workout';
import type {HealthWorkoutEntry} from '../../platform/healthStore';
import {buildDefaultTitle} from '../../utils/workoutTitle';
import type {CoreServices} from '../coreServices';
import {isWorkoutIdUsed} from '../watch/watchCommands';

const MAX_DEVICE_NAME_LENGTH = 100;

/** Skips our own exports, and a workout that was imported before, even if it was deleted since. */
export async function importHealthWorkout(
  services: CoreServices,
  {externalId, sourceId, loadWorkout}: HealthWorkoutEntry,
  deviceId: string,
): Promise<void> {
  const id = deriveUuid(`health:${externalId}`, services.userId);
  if (sourceId === OWN_SOURCE_ID || (await isWorkoutIdUsed(services, id))) {
    return;
  }
  const {fields, track} = convertHealthWorkout(await loadWorkout(), services.getAthlete());
  const maker = findWatchMaker(sourceId);
  const deviceName = maker ? MAKER_APP_NAMES[maker] : fields.deviceName;
  await services.workouts.createWorkout({
    id,
    fields: {
      ...fields,
      title: buildDefaultTitle(fields.activityTypeId, new Date(fields.startAt)),
      deviceId,
      deviceName: deviceName && truncate(deviceName, {length: MAX_DEVICE_NAME_LENGTH}),
    },
    track,
  });
}

/** Returns false if the user does not allow writing. */
export async function exportHealthWorkout(
  {adapters, workouts}: CoreServices,
  workout: Workout,
): Promise<boolean> {
  const track = workout.hasTrack ? await workouts.loadTrack(workout.id) : null;
  return adapters.healthStore.saveWorkout(buildHealthExport(workout, track));
}
