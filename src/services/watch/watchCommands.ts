import {AppState} from 'react-native';

import {buildDefaultRecordingOptions} from '../../core/preferences';
import {RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import type {WatchCommand} from '../../domain/watch/watchMessages';
import {MIN_WORKOUT_DURATION_S} from '../../domain/workout';
import type {Permissions} from '../../platform/permissions';
import {buildDefaultTitle} from '../../utils/workoutTitle';
import type {CoreServices} from '../coreServices';
import {isWorkoutIdUsed} from '../database/workoutQueries';
import {findDefaultShoeId} from '../shoes/defaultShoe';

/** From the background, both systems need background location, and Android no battery restriction. */
async function canStartLocation(permissions: Permissions): Promise<boolean> {
  if ((await permissions.checkPermission('location')) !== 'granted') {
    return false;
  }
  return (
    AppState.currentState === 'active' ||
    ((await permissions.checkPermission('backgroundLocation')) === 'granted' &&
      !(await permissions.isBatteryRestricted()))
  );
}

async function startRun(services: CoreServices, workoutId: string): Promise<void> {
  const {adapters, database, preferences, recorder} = services;
  const isIdUsed = await isWorkoutIdUsed(database, workoutId);
  if (!isIdUsed && (await canStartLocation(adapters.permissions))) {
    const options = {
      ...buildDefaultRecordingOptions(preferences.getState()),
      activityTypeId: RUN_ACTIVITY_TYPE_ID,
      shoeId: await findDefaultShoeId(services),
    };
    await recorder.startRecording(options, workoutId);
  }
}

/** Saves without the Save screen. Under MIN_WORKOUT_DURATION_S, the user must confirm there. */
export async function finishAndSaveRecording({recorder}: CoreServices): Promise<void> {
  await recorder.finishRecording();
  const snapshot = recorder.store.getState();
  if (snapshot && snapshot.durationS >= MIN_WORKOUT_DURATION_S) {
    const title = buildDefaultTitle(snapshot.options.activityTypeId, new Date(snapshot.startAt));
    await recorder.saveRecording({title});
  }
}

/** Except for `start`, a command applies only to the unfinished recording with its `workoutId`. */
export async function executeWatchCommand(
  services: CoreServices,
  {action, workoutId}: WatchCommand,
): Promise<void> {
  const {adapters, recorder} = services;
  if (action === 'start') {
    return startRun(services, workoutId);
  }
  const snapshot = recorder.store.getState();
  if (snapshot?.workoutId !== workoutId || snapshot.status === 'finished') {
    return;
  }
  switch (action) {
    case 'pause':
      return recorder.pauseRecording();
    case 'finish':
      return finishAndSaveRecording(services);
    case 'resume':
      if (snapshot.status === 'paused' || (await canStartLocation(adapters.permissions))) {
        await recorder.resumeRecording();
      }
  }
}
