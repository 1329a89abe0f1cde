import {omit} from 'lodash';
import {AppState} from 'react-native';

import {buildDefaultRecordingOptions} from '../../core/preferences';
import {RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import {isActiveStatus, isShortRecording} from '../../domain/recording/recording';
import type {WatchCommand} from '../../domain/watch/watchMessages';
import type {Permissions} from '../../platform/permissions';
import {combineSubscriptions} from '../../platform/subscription';
import {buildDefaultTitle} from '../../utils/workoutTitle';
import type {CoreServices} from '../coreServices';
import {isWorkoutIdUsed} from '../database/workoutQueries';
import {findDefaultShoeId} from '../shoes/defaultShoe';

const UPLOAD_TIMEOUT_MS = 60_000;

/** From the background, both systems need background location, and Android no battery restriction. */
async function canStartLocation(permissions: Permissions): Promise<boolean> {
  const isGranted = (await permissions.checkPermission('location')) === 'granted';
  if (!isGranted || (await permissions.isLocationPowerSaved())) {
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

/** Saves without the Save screen, with whatever the user has already entered there. */
export async function saveFinishedRecording({recorder}: CoreServices): Promise<void> {
  const snapshot = recorder.store.getState();
  if (snapshot) {
    const {activityTypeId, saveDraft} = snapshot.options;
    const defaultTitle = buildDefaultTitle(activityTypeId, new Date(snapshot.startAt));
    const title = saveDraft?.title?.trim() || defaultTitle;
    await recorder.saveRecording({...omit(saveDraft, 'distance'), title});
  }
}

/** `endRecording` would release the locked phone to be suspended before the workout is uploaded. */
export async function runUntilUploaded(
  {adapters, recorder, workoutSync}: CoreServices,
  endRecording: () => Promise<void>,
): Promise<void> {
  const snapshot = recorder.store.getState();
  if (!snapshot || !isActiveStatus(snapshot.status)) {
    return endRecording();
  }
  const release = recorder.backgroundExecution.retainExecution(snapshot.options.activityTypeId);
  const cancelTimeout = adapters.clock.startTimeout(release, UPLOAD_TIMEOUT_MS);
  try {
    await endRecording();
  } finally {
    workoutSync.syncWorkouts().then(combineSubscriptions([cancelTimeout, release]));
  }
}

/** A short recording waits on the Save screen for the user's confirmation. */
async function finishAndSaveRecording(services: CoreServices): Promise<void> {
  await services.recorder.finishRecording();
  const snapshot = services.recorder.store.getState();
  if (snapshot && !isShortRecording(snapshot)) {
    await saveFinishedRecording(services);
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
      return runUntilUploaded(services, () => finishAndSaveRecording(services));
    case 'resume':
      if (snapshot.status === 'paused' || (await canStartLocation(adapters.permissions))) {
        await recorder.resumeRecording();
      }
  }
}
