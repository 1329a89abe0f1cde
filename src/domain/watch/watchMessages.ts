/** The messages of docs/watch-protocol.md. */
import type {VoiceSettings} from '../athlete';
import type {RecordingStatus} from '../recording/recording';
import type {SampleSeries} from '../track/sampledTrack';
import type {Units} from '../units';

export const WATCH_PROTOCOL_VERSION = 1;

export interface Envelope {
  version: number;
  /** Random, and new each time that the sender starts. */
  senderId: string;
  /** Increases with each message of one `senderId`. */
  sequence: number;
  sentAtMs: number;
}

export interface WatchSettings {
  /** Absent from the defaults of a watch that has never received `settings`. */
  userId?: string;
  units: Units;
  isVoiceEnabled: boolean;
  cueIntervalKind: VoiceSettings['intervalKind'];
  /** Metres or seconds, by `cueIntervalKind`. */
  cueInterval: number;
}

export interface LiveRecording {
  workoutId: string;
  status: RecordingStatus | 'autoPaused';
  isOnFoot: boolean;
  timerS: number;
  distanceM: number;
  speedMps: number | null;
  hr: number | null;
  cadence: number | null;
}

export interface WatchWorkout extends SampleSeries {
  workoutId: string;
  /** The phone's recording that this workout began as, if the watch took ownership of it. */
  replacesWorkoutId?: string;
  userId?: string;
  deviceName: string;
  utcOffsetMin: number;
  distanceM: number;
}

export type WatchAction = 'start' | 'pause' | 'resume' | 'finish';

export interface WatchCommand {
  action: WatchAction;
  workoutId: string;
}

export type PhoneMessage =
  | {type: 'settings'; settings: WatchSettings}
  | {type: 'state'; recording: LiveRecording | null}
  | {type: 'cue'; workoutId: string; text: string}
  | {type: 'startRefusal'; workoutId: string}
  | {type: 'syncRequest'}
  | {type: 'workoutAck'; workoutId: string};

export type WatchMessage =
  | {type: 'hello'}
  | ({type: 'command'} & WatchCommand)
  | {type: 'heartRate'; hr: number}
  | {type: 'workout'; workout: WatchWorkout};
