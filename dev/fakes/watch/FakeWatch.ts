import {v4 as generateUuid} from 'uuid';
import type {StoreApi} from 'zustand/vanilla';

import type {
  LiveRecording,
  PhoneMessage,
  WatchAction,
  WatchMessage,
} from '../../../src/domain/watch/watchMessages';
import type {Clock} from '../../../src/platform/clock';
import {MessageCodec} from '../../../src/services/watch/MessageCodec';
import type {FakeEnvironment} from '../fakeEnvironment';
import {FakeWatchSession} from './FakeWatchSession';
import {createDisplayStore, createStorageStore, type WatchStorageState} from './fakeWatchStores';

const HELLO_INTERVAL_MS = 5000;
const REACHABILITY_TIMEOUT_MS = 12_000;
const COMMAND_OWNERSHIP_TIMEOUT_MS = 7000;
const OWNERSHIP_TIMEOUT_MS = 30_000;

/** Behaves as docs/watch-protocol.md requires, like `WorkoutController` in both watch apps. */
export class FakeWatch {
  readonly store = createDisplayStore();
  readonly storage: StoreApi<WatchStorageState>;
  private readonly clock: Clock;
  private readonly codec: MessageCodec<WatchMessage, PhoneMessage>;
  private session: FakeWatchSession | null = null;
  private lastMessageMs = -Infinity;

  constructor(
    {clock, keyValueStore, replay}: FakeEnvironment,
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
  }

  startWorkout(): void {
    const workoutId = generateUuid();
    const owner = this.store.getState().isPhoneReachable ? 'phone' : 'watch';
    this.session = new FakeWatchSession(this.clock, workoutId, owner, true);
    if (owner === 'phone') {
      this.sendMessage({type: 'command', action: 'start', workoutId});
    }
    this.updateDisplay();
  }

  controlWorkout(action: Exclude<WatchAction, 'start'>): void {
    const session = this.session!;
    const isPhoneSilent = session.stateAgeMs > COMMAND_OWNERSHIP_TIMEOUT_MS;
    if (isPhoneSilent) {
      session.takeOwnership();
    }
    if (session.owner === 'phone' && !isPhoneSilent) {
      this.sendMessage({type: 'command', action, workoutId: session.workoutId});
    } else if (action === 'finish') {
      this.endSession(session);
    } else {
      session.recorder.setPaused(action === 'pause');
    }
    this.updateDisplay();
  }

  receiveMessage(json: string): void {
    const message = this.codec.decodeMessage(json);
    if (message) {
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
      this.handleState(message.recording);
    } else if (message.type === 'syncRequest') {
      this.sendMessage({type: 'hello'});
    } else if (message.type === 'workoutAck') {
      this.storage.setState(({workouts}) => ({
        workouts: workouts.filter(workout => workout.workoutId !== message.workoutId),
      }));
    } else if (message.type === 'cue' && message.workoutId === workoutId) {
      this.playCue(message.text);
    } else if (message.type === 'startRefusal' && message.workoutId === workoutId) {
      this.session?.takeOwnership();
    }
  }

  private handleState(recording: LiveRecording | null): void {
    const {session} = this;
    if (session?.owner === 'watch') {
      return;
    }
    if (session && recording?.workoutId === session.workoutId) {
      session.mirrorRecording(recording);
      if (recording.status === 'finished') {
        this.endSession(session);
      }
    } else if (recording && !['finished', 'interrupted'].includes(recording.status)) {
      this.session = new FakeWatchSession(this.clock, recording.workoutId, 'phone', false);
      this.session.mirrorRecording(recording);
    } else if (session?.phoneRecording) {
      this.endSession(session);
    }
  }

  private handleTick(): void {
    const {session} = this;
    if (session) {
      if (session.stateAgeMs > OWNERSHIP_TIMEOUT_MS) {
        session.takeOwnership();
      }
      const {hr} = session.watchRecording;
      if (session.owner === 'phone' && hr !== null) {
        this.sendMessage({type: 'heartRate', hr});
      }
      const cueText = session.advanceCueProgress(this.storage.getState().settings);
      if (cueText) {
        this.playCue(cueText);
      }
    }
    this.updateDisplay();
  }

  private endSession(session: FakeWatchSession): void {
    const {owner, recording} = session;
    if (owner === 'watch') {
      this.storage.setState(({settings, workouts}) => ({
        workouts: [...workouts, session.buildWorkout(settings.userId)],
      }));
      this.transferWorkouts();
    }
    const hasSummary = owner === 'watch' || recording.status === 'finished';
    this.session = null;
    this.store.setState({screen: hasSummary ? 'summary' : 'start', owner, recording});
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

  private transferWorkouts(): void {
    for (const workout of this.storage.getState().workouts) {
      this.sendMessage({type: 'workout', workout});
    }
  }

  private sendMessage(message: WatchMessage): void {
    this.transmitJson(this.codec.encodeMessage(message));
  }
}
