import {compact, difference, truncate} from 'lodash';
import moment from 'moment';
import {v5 as deriveUuid} from 'uuid';

import {getActivityType} from '../../domain/activityCatalog';
import {findWatchManufacturer, MANUFACTURER_APP_NAMES} from '../../domain/connections/connection';
import {convertHealthWorkout, OWN_SOURCE_ID} from '../../domain/connections/healthWorkout';
import type {WorkoutFields} from '../../domain/workout';
import type {HealthWorkoutEntry} from '../../platform/healthStore';
import {buildWorkoutTitle} from '../../utils/workoutTitle';
import type {CoreServices} from '../coreServices';
import {findWorkout, isWorkoutIdUsed} from '../database/workoutQueries';
import type {NewWorkout} from '../database/workoutWrites';
import {deleteDuplicateExports} from './healthExport';

const MAX_DEVICE_NAME_LENGTH = 100;
/** A watch writes a workout's route and heart rate after the workout itself, sometimes hours later. */
const LATE_SAMPLE_WINDOW_HOURS = 24;

function listMissingSamples(fields: Omit<WorkoutFields, 'title'>): string[] {
  const {activityTypeId, summaryPolyline, avgHr} = fields;
  return compact([
    getActivityType(activityTypeId).usesGps && !summaryPolyline && 'route',
    avgHr === null && 'heartRate',
  ]);
}

function deriveWorkoutId({userId}: CoreServices, {externalId}: HealthWorkoutEntry): string {
  return deriveUuid(`health:${externalId}`, userId);
}

async function loadEntry(
  services: CoreServices,
  {sourceId, loadWorkout}: HealthWorkoutEntry,
  deviceId: string,
): Promise<Omit<NewWorkout, 'id'>> {
  const {fields, track} = convertHealthWorkout(await loadWorkout(), services.getAthlete());
  const manufacturer = findWatchManufacturer(sourceId);
  const deviceName = manufacturer ? MANUFACTURER_APP_NAMES[manufacturer] : fields.deviceName;
  return {
    fields: {
      ...fields,
      title: buildWorkoutTitle(fields),
      deviceId,
      deviceName: deviceName && truncate(deviceName, {length: MAX_DEVICE_NAME_LENGTH}),
    },
    track,
  };
}

/**
 * Skips our own exports, and an import that was deleted since. A workout that has gained samples
 * since its import is created again under another id, and the server merges the two.
 */
export async function importHealthWorkout(
  services: CoreServices,
  entry: HealthWorkoutEntry,
  deviceId: string,
): Promise<void> {
  if (entry.sourceId === OWN_SOURCE_ID) {
    return;
  }
  const id = deriveWorkoutId(services, entry);
  if (!(await isWorkoutIdUsed(services.database, id))) {
    const {fields, track} = await loadEntry(services, entry, deviceId);
    const startMs = Date.parse(fields.startAt);
    await deleteDuplicateExports(services, {startMs, endMs: startMs + fields.durationS * 1000});
    return services.workouts.createWorkout({id, fields, track});
  }
  const storedWorkout = await findWorkout(services.database, id);
  const missingSamples = storedWorkout ? listMissingSamples(storedWorkout) : [];
  if (missingSamples.length === 0) {
    return;
  }
  const workout = await loadEntry(services, entry, deviceId);
  const gainedSamples = difference(missingSamples, listMissingSamples(workout.fields));
  const duplicateId = deriveUuid(gainedSamples.join(), id);
  if (gainedSamples.length > 0 && !(await isWorkoutIdUsed(services.database, duplicateId))) {
    await services.workouts.createWorkout({id: duplicateId, ...workout});
  }
}

/** True for a recent import that still lacks its route or heart rate. */
export async function isAwaitingSamples(
  services: CoreServices,
  entry: HealthWorkoutEntry,
): Promise<boolean> {
  const workout = await findWorkout(services.database, deriveWorkoutId(services, entry));
  return (
    workout !== null &&
    listMissingSamples(workout).length > 0 &&
    moment(workout.startAt)
      .add({seconds: workout.durationS, hours: LATE_SAMPLE_WINDOW_HOURS})
      .isAfter(services.adapters.clock.getTimeMs())
  );
}
