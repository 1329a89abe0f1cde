import {reject} from 'lodash';
import {v4 as generateUuid} from 'uuid';
import type {StoreApi} from 'zustand/vanilla';

import {i18n} from '../../../src/core/i18n';
import type {
  PhoneMessage,
  PhoneState,
  WatchAction,
  WatchMessage,
} from '../../../src/domain/watch/watchMessages';
import type {Clock} from '../../../src/platform/clock';
import {formatSpokenDuration} from '../../../src/services/cues/spokenText';
import {MessageCodec} from '../../../src/services/watch/MessageCodec';
import type {FakeEnvironment} from '../fakeEnvironment';
import {FakeWatchSession} from './FakeWatchSession';
import {createDisplayStore, createStorageStore, type WatchStorageState} from './fakeWatchStores';

const HELLO_INTERVAL_MS = 5000;
const TRANSFER_RETRY_INTERVAL_MS = 30_000;
const REACHABILITY_TIMEOUT_MS = 12_000;
const TICKS_PER_CHECKPOINT = 60;

/** Behaves as docs/watch-protocol.md requires, like `WorkoutController` in both watch apps. */
export class FakeWatch {
  readonly store = createDisplayStore();
  readonly storage: StoreApi<WatchStorageState>;
  private readonly clock: Clock;
  private codec: MessageCodec<WatchMessage, PhoneMessage>;
  private session: FakeWatchSession | null = null;
  /** The phone may report this recording as running until the watch's workout reaches it. */
  private finishedPhoneWorkoutId: string | null = null;
  private lastMessageMs = -Infinity;
  private tickCount = 0;

  constructor(
    {clock, keyValueStore, replay}: Pick<FakeEnvironment, 'clock' | 'keyValueStore' | 'replay'>,
    private readonly transmitJson: (json: string) => void,
  ) {
    this.clock = clock;
    this.storage = createStorageStore(keyValueStore);
    this.codec = new MessageCodec(clock);
    replay.events.on('point', point => this.session?.recorder.addPoint(point));
  }

  private get silenceMs(): number {
    return this.clock.getMonotonicMs() - this.lastMessageMs;
  }

  openApp(): void {
    this.store.setState({screen: 'start'});
    this.sendMessage({type: 'hello'});
    this.clock.startInterval(() => this.handleTick(), 1000);
    this.clock.startInterval(() => {
      if (this.silenceMs >= HELLO_INTERVAL_MS / 2) {
        this.sendMessage({type: 'hello'});
      }
    }, HELLO_INTERVAL_MS);
    this.clock.startInterval(() => this.transferWorkouts(), TRANSFER_RETRY_INTERVAL_MS);
  }

  /** Kills the app and opens it again. Only `storage` survives. */
  restartApp(): void {
    this.codec = new MessageCodec(this.clock);
    this.session = null;
    this.finishedPhoneWorkoutId = null;
    this.lastMessageMs = -Infinity;
    this.store.setState({screen: 'start', recording: null, isPhoneReachable: false});
  }

  startWorkout(): void {
    const {isPhoneReachable} = this.store.getState();
    this.session = new FakeWatchSession(this.clock, isPhoneReachable ? generateUuid() : null);
    this.controlWorkout('start');
  }

  controlWorkout(action: WatchAction): void {
    const session = this.session!;
    session.applyAction(action);
    if (session.isFinishing && session.hasPhoneMissedDistance) {
      session.takeOwnership();
    }
    this.advanceCommand(session);
    this.updateDisplay();
  }

  markLap(): void {
    const session = this.session!;
    const lapS = session.markLap();
    if (lapS === null) {
      return;
    }
    this.sendLapMessage(session);
    // The phone gives the cue of a recording that it owns.
    if (session.owner === 'watch') {
      const duration = formatSpokenDuration(lapS);
      this.playCue(i18n.t('stepCues.lap', {lapNumber: session.lapTimesS.length, duration}));
    }
  }

  receiveMessage(json: string): void {
    const message = this.codec.decodeMessage(json);
    if (message) {
      if (message.type === 'state' && this.silenceMs >= REACHABILITY_TIMEOUT_MS) {
        this.transferWorkouts();
      }
      this.lastMessageMs = this.clock.getMonotonicMs();
      this.handleMessage(message);
      this.updateDisplay();
    }
  }

  private handleMessage(message: PhoneMessage): void {
    const workoutId = this.store.getState().recording?.workoutId;
    if (message.type === 'settings') {
      this.storage.setState({settings: message.settings});
      this.transferWorkouts();
    } else if (message.type === 'state') {
      this.handleState(message);
      this.confirmSave(message.savedWorkoutId);
    } else if (message.type === 'syncRequest') {
      this.sendMessage({type: 'hello'});
    } else if (message.type === 'workoutAck') {
      this.storage.setState(({workouts}) => ({
        workouts: reject(workouts, {workoutId: message.workoutId}),
      }));
      this.confirmSave(message.workoutId);
    } else if (message.type === 'cue' && message.workoutId === workoutId) {
      this.playCue(message.text);
    } else if (message.type === 'startRefusal' && message.workoutId === workoutId) {
      this.session?.takeOwnership();
    }
  }

  private handleState({recording, commandId, savedWorkoutId}: PhoneState): void {
    const {session} = this;
    if (session && recording?.workoutId === session.phoneWorkoutId) {
      session.mirrorRecording(recording, commandId);
      if (recording.status === 'finished') {
        if (session.hasPhoneMissedDistance) {
          session.takeOwnership();
        }
        this.endSession(session);
      }
    } else if (session && savedWorkoutId === session.phoneWorkoutId) {
      this.endSession(session);
    } else if (session?.owner === 'watch') {
      // A recording that is discarded or begun on the phone does not affect the watch's own.
    } else if (
      recording &&
      !['finished', 'interrupted'].includes(recording.status) &&
      recording.workoutId !== this.finishedPhoneWorkoutId
    ) {
      this.session = new FakeWatchSession(this.clock, recording.workoutId, recording);
      this.session.mirrorRecording(recording, commandId);
    } else if (session ? session.phoneRecording : !recording && this.isDiscarded(savedWorkoutId)) {
      this.session = null;
      this.store.setState({screen: 'start'});
    }
  }

  /** Whether the summary shows a phone's recording that has gone without being saved. */
  private isDiscarded(savedWorkoutId: string | undefined): boolean {
    const {screen, owner, recording, isSavedOnPhone} = this.store.getState();
    const isUnsaved = !isSavedOnPhone && recording?.workoutId !== savedWorkoutId;
    return screen === 'summary' && owner === 'phone' && isUnsaved;
  }

  private confirmSave(workoutId: string | undefined): void {
    if (workoutId && workoutId === this.store.getState().recording?.workoutId) {
      this.store.setState({isSavedOnPhone: true});
    }
  }

  private handleTick(): void {
    const {session} = this;
    if (session) {
      const {hr} = session.watchRecording;
      if (session.phoneWorkoutId && hr !== null) {
        this.sendMessage({type: 'heartRate', hr});
      }
      const cueText = session.advanceCueProgress(this.storage.getState().settings);
      if (cueText) {
        this.playCue(cueText);
      }
      if (session.hasPhoneTimedOut) {
        session.takeOwnership();
      }
      this.tickCount += 1;
      if (session.owner === 'watch' && this.tickCount % TICKS_PER_CHECKPOINT === 0) {
        this.storeWorkout(session);
      }
      this.sendLapMessage(session);
      this.advanceCommand(session);
    }
    this.updateDisplay();
  }

  private sendLapMessage(session: FakeWatchSession): void {
    const message = session.lapMessages.pop();
    if (message) {
      this.sendMessage(message);
    }
  }

  /** A workout that the watch owns ends the phone's recording by arriving there. */
  private advanceCommand(session: FakeWatchSession): void {
    if (session.isFinishing && session.owner === 'watch') {
      this.endSession(session);
    } else if (session.pendingCommand) {
      this.sendMessage({type: 'command', ...session.pendingCommand});
    }
  }

  private endSession(session: FakeWatchSession): void {
    const {owner, recording} = session;
    this.session = null;
    if (owner === 'watch') {
      this.finishedPhoneWorkoutId = session.isFinishing ? session.phoneWorkoutId : null;
      this.storeWorkout(session);
      this.transferWorkouts();
    }
    this.store.setState({screen: 'summary', owner, recording, isSavedOnPhone: false});
  }

  private storeWorkout(session: FakeWatchSession): void {
    this.storage.setState(({settings, workouts}) => ({
      workouts: [
        ...reject(workouts, {workoutId: session.workoutId}),
        session.buildWorkout(settings.userId),
      ],
    }));
  }

  private playCue(text: string): void {
    const {isVoiceEnabled} = this.storage.getState().settings;
    this.store.setState(({pulseCount, spokenTexts}) => ({
      pulseCount: pulseCount + 1,
      spokenTexts: isVoiceEnabled ? [...spokenTexts, text] : spokenTexts,
    }));
  }

  private updateDisplay(): void {
    const {session} = this;
    this.store.setState({
      isPhoneReachable: this.silenceMs < REACHABILITY_TIMEOUT_MS,
      ...(session && {screen: 'workout', owner: session.owner, recording: session.recording}),
    });
  }

  /** The running workout's stored copy is only a checkpoint. */
  private transferWorkouts(): void {
    for (const workout of this.storage.getState().workouts) {
      if (workout.workoutId !== this.session?.workoutId) {
        this.sendMessage({type: 'workout', workout});
      }
    }
  }

  private sendMessage(message: WatchMessage): void {
    this.transmitJson(this.codec.encodeMessage(message));
  }
}
