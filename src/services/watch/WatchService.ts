import {Mutex} from 'async-mutex';
import {pick} from 'lodash';
import {createStore} from 'zustand/vanilla';

import type {Athlete} from '../../domain/athlete';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import type {
  PhoneMessage,
  PhoneState,
  WatchCommand,
  WatchMessage,
  WatchWorkout,
} from '../../domain/watch/watchMessages';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import type {PairedWatch} from '../../platform/watchBridge';
import type {StepCoach} from '../coaching/StepCoach';
import type {CoreServices} from '../coreServices';
import {readJsonValue, writeJsonValue} from '../database/keyValueQueries';
import type {RouteGuide} from '../routes/RouteGuide';
import {MessageCodec} from './MessageCodec';
import {buildSettingsMessage, buildStateMessage} from './phoneMessages';
import {executeWatchCommand} from './watchCommands';
import {storeWatchWorkout} from './watchWorkouts';

const STORAGE_KEY = 'watch';
const SYNC_TIMEOUT_MS = 10_000;
/** While the timer is stopped, `state` still shows the watch that the phone is in reach. */
const HEARTBEAT_INTERVAL_MS = 2000;
const DURABLE_TYPES: PhoneMessage['type'][] = ['settings', 'workoutAck'];

interface StoredWatchState {
  /** False after Disconnect: the phone then neither sends nor accepts messages. */
  isEnabled: boolean;
  lastSyncAtMs: number | null;
}

export interface WatchState extends StoredWatchState {
  pairedWatch: PairedWatch | null;
  /** `unreachable`: no response to a sync. `failed`: a message could not be decoded or stored. */
  syncStatus: 'idle' | 'syncing' | 'unreachable' | 'failed';
}

export function isWatchConnected({isEnabled, pairedWatch}: WatchState): boolean {
  return isEnabled && pairedWatch?.isAppInstalled === true;
}

/** The phone's end of docs/watch-protocol.md. Messages are handled one at a time. */
export class WatchService {
  readonly store = createStore<WatchState>(() => ({
    isEnabled: true,
    lastSyncAtMs: null,
    pairedWatch: null,
    syncStatus: 'idle',
  }));
  private readonly mutex = new Mutex();
  private readonly codec: MessageCodec<PhoneMessage, WatchMessage>;
  private readonly confirmations: Omit<PhoneState, 'recording'> = {};
  private lastLapCommandId: string | null = null;
  private lastStateMs = -Infinity;
  /** The profile from which the latest `settings` was built. */
  private settingsAthlete: Athlete | null = null;
  private cancelSyncTimeout: Unsubscribe | null = null;

  constructor(
    private readonly services: CoreServices,
    private readonly stepCoach: Pick<StepCoach, 'markLap'>,
    private readonly routeGuide: Pick<RouteGuide, 'store'>,
  ) {
    this.codec = new MessageCodec(services.adapters.clock);
  }

  startService(): Unsubscribe {
    const {adapters, cueSpeaker, database, cache, recorder, workouts} = this.services;
    const sendCue = (text: string): void => this.sendCue(text);
    const confirmSave = ({id}: {id: string}): void => {
      if (id === recorder.store.getState()?.workoutId) {
        this.confirmations.savedWorkoutId = id;
      }
    };
    cueSpeaker.events.on('cue', sendCue);
    workouts.events.on('created', confirmSave);
    this.runOperation(async () => {
      this.store.setState({...(await readJsonValue<StoredWatchState>(database, STORAGE_KEY))});
      await this.refreshPairing();
    });
    return combineSubscriptions([
      adapters.watchBridge.addListener({
        onMessage: json => this.runOperation(() => this.handleMessage(json)),
        onPairingChange: () => this.runOperation(() => this.refreshPairing()),
      }),
      recorder.store.subscribe((current, previous) => this.handleSnapshot(current, previous)),
      cache.addListener(() => this.sendChangedSettings()),
      () => cueSpeaker.events.off('cue', sendCue),
      () => workouts.events.off('created', confirmSave),
      () => this.cancelSyncTimeout?.(),
    ]);
  }

  async connectWatch(): Promise<void> {
    await this.runOperation(() => this.persistState({isEnabled: true}));
    await this.syncWatch();
  }

  disconnectWatch(): Promise<void> {
    this.setSyncStatus('idle');
    return this.runOperation(() => this.persistState({isEnabled: false}));
  }

  /** Resolves once the request is sent; `syncStatus` reports the outcome. */
  syncWatch(): Promise<void> {
    return this.runOperation(async () => {
      await this.refreshPairing();
      if (isWatchConnected(this.store.getState())) {
        this.setSyncStatus('syncing');
        this.sendMessage({type: 'syncRequest'});
      }
    });
  }

  private runOperation(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(operation).catch(() => this.setSyncStatus('failed'));
  }

  private setSyncStatus(syncStatus: WatchState['syncStatus']): void {
    const {clock} = this.services.adapters;
    this.cancelSyncTimeout?.();
    this.cancelSyncTimeout =
      syncStatus === 'syncing'
        ? clock.startTimeout(() => this.setSyncStatus('unreachable'), SYNC_TIMEOUT_MS)
        : null;
    this.store.setState({syncStatus});
  }

  private async persistState(changes: Partial<StoredWatchState>): Promise<void> {
    this.store.setState(changes);
    const storedState = pick(this.store.getState(), 'isEnabled', 'lastSyncAtMs');
    await writeJsonValue(this.services.database, STORAGE_KEY, storedState);
  }

  private async refreshPairing(): Promise<void> {
    this.store.setState({pairedWatch: await this.services.adapters.watchBridge.findPairedWatch()});
    this.sendSettings();
  }

  private async handleMessage(json: string): Promise<void> {
    if (!this.store.getState().isEnabled || !this.services.findAthlete()) {
      return;
    }
    const message = this.codec.decodeMessage(json);
    switch (message?.type) {
      case 'hello':
        await this.refreshPairing();
        this.sendState();
        return this.completeSync();
      case 'command':
        return this.handleCommand(message);
      case 'lap':
        return this.handleLap(message.workoutId, message.commandId);
      case 'heartRate':
        return this.services.sensorReadings.reportReading('hr', 'watch', message.hr);
      case 'workout':
        return this.handleWorkout(message.workout);
    }
  }

  private async handleCommand(command: WatchCommand): Promise<void> {
    const {action, workoutId, commandId} = command;
    if (!commandId || commandId !== this.confirmations.commandId) {
      await executeWatchCommand(this.services, command);
    }
    const isRefused =
      action === 'start' && this.services.recorder.store.getState()?.workoutId !== workoutId;
    this.confirmations.commandId = isRefused ? undefined : commandId;
    // After a refusal because another recording is running, this makes the watch mirror that one.
    this.sendState();
    if (isRefused) {
      this.sendMessage({type: 'startRefusal', workoutId});
    }
  }

  private handleLap(workoutId: string, commandId: string): void {
    const isCurrent = workoutId === this.services.recorder.store.getState()?.workoutId;
    if (isCurrent && commandId !== this.lastLapCommandId) {
      this.lastLapCommandId = commandId;
      this.stepCoach.markLap();
    }
  }

  /** Another account's workout is not acknowledged, so it waits on the watch for its owner. */
  private async handleWorkout(workout: WatchWorkout): Promise<void> {
    if (!workout.userId || workout.userId === this.services.userId) {
      await storeWatchWorkout(this.services, workout);
      this.sendMessage({type: 'workoutAck', workoutId: workout.workoutId});
      this.completeSync();
    }
  }

  /** The write is not awaited, so slow storage cannot delay the response to the next `hello`. */
  private completeSync(): void {
    const lastSyncAtMs = this.services.adapters.clock.getTimeMs();
    this.setSyncStatus('idle');
    this.persistState({lastSyncAtMs}).catch(() => this.setSyncStatus('failed'));
  }

  private handleSnapshot(
    current: RecordingSnapshot | null,
    previous: RecordingSnapshot | null,
  ): void {
    const elapsedMs = this.services.adapters.clock.getMonotonicMs() - this.lastStateMs;
    const hasTicked = Math.floor(current?.timerS ?? 0) !== Math.floor(previous?.timerS ?? 0);
    const hasChanged =
      current?.status !== previous?.status ||
      current?.options.planSession !== previous?.options.planSession;
    if (hasChanged || hasTicked || elapsedMs >= HEARTBEAT_INTERVAL_MS) {
      this.sendState();
    }
  }

  /** A watch that next runs without the phone needs the current `userId` and units before then. */
  private sendChangedSettings(): void {
    if (this.services.findAthlete() !== this.settingsAthlete) {
      this.sendSettings();
    }
  }

  private sendSettings(): void {
    this.settingsAthlete = this.services.findAthlete();
    if (this.settingsAthlete) {
      this.sendMessage(buildSettingsMessage(this.settingsAthlete));
    }
  }

  private sendState(): void {
    this.lastStateMs = this.services.adapters.clock.getMonotonicMs();
    const units = this.services.findAthlete()?.units ?? 'metric';
    const snapshot = this.services.recorder.store.getState();
    this.sendMessage(
      buildStateMessage(snapshot, this.confirmations, units, this.routeGuide.store.getState()),
    );
  }

  private sendCue(text: string): void {
    const snapshot = this.services.recorder.store.getState();
    if (snapshot) {
      // The voice may have been switched off, and the watch may not know this recording yet.
      this.sendSettings();
      this.sendState();
      this.sendMessage({type: 'cue', workoutId: snapshot.workoutId, text});
    }
  }

  private sendMessage(message: PhoneMessage): void {
    if (isWatchConnected(this.store.getState())) {
      const json = this.codec.encodeMessage(message);
      this.services.adapters.watchBridge.sendMessage(json, DURABLE_TYPES.includes(message.type));
    }
  }
}
