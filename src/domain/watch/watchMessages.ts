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

/** The session's current step. Its texts are ready to show, in the user's units. */
export interface LiveStep {
  title: string;
  remainder: string;
  remainderUnit: string;
  target: string;
  /** The average since the step began. */
  speedMps: number | null;
}

export interface LiveRecording {
  workoutId: string;
  status: RecordingStatus | 'autoPaused';
  activityTypeId?: number;
  usesGps?: boolean;
  isOnFoot: boolean;
  isSwim?: boolean;
  timerS: number;
  distanceM: number;
  speedMps: number | null;
  hr: number | null;
  cadence: number | null;
  step?: LiveStep;
  /** The next turn, or where the route lies. It is ready to show, in the user's units. */
  guidance?: string;
}

export interface WatchWorkout extends SampleSeries {
  workoutId: string;
  /** The phone's recording that this workout began as, if the watch took ownership of it. */
  replacesWorkoutId?: string;
  /** That of the phone's recording, if the workout began there. The watch itself starts runs. */
  activityTypeId?: number;
  /** The user did not finish it on the watch, so the phone's recording may go on. */
  isPartial?: boolean;
  userId?: string;
  deviceName: string;
  utcOffsetMin: number;
  distanceM: number;
  /** The moving time within `segments` at each press of Lap. */
  lapTimesS?: number[];
}

export type WatchAction = 'start' | 'pause' | 'resume' | 'finish';

export interface WatchCommand {
  action: WatchAction;
  workoutId: string;
  /** The same in each retry. The phone executes a command once. */
  commandId?: string;
}

export interface PhoneState {
  recording: LiveRecording | null;
  /** The latest command that the phone has executed. */
  commandId?: string;
  /** The latest recording that the phone has saved. */
  savedWorkoutId?: string;
}

export type PhoneMessage =
  | {type: 'settings'; settings: WatchSettings}
  | ({type: 'state'} & PhoneState)
  | {type: 'cue'; workoutId: string; text: string}
  | {type: 'startRefusal'; workoutId: string}
  | {type: 'syncRequest'}
  | {type: 'workoutAck'; workoutId: string};

export type WatchMessage =
  | {type: 'hello'}
  | ({type: 'command'} & WatchCommand)
  | {type: 'lap'; workoutId: string; commandId: string}
  | {type: 'heartRate'; hr: number}
  | {type: 'workout'; workout: WatchWorkout};
