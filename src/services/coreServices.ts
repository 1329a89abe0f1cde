import type {PreferencesStore} from '../core/preferences';
import type {Athlete} from '../domain/athlete';
import type {PlatformAdapters} from '../platform/adapters';
import type {AccountCache} from './accountCache';
import type {AccessTokenSource, ApiClient} from './api/apiClient';
import {CueSpeaker} from './cues/CueSpeaker';
import type {Database} from './database/database';
import {RecordingService} from './recording/RecordingService';
import {SensorReadings} from './recording/SensorReadings';
import {WorkoutSync} from './sync/WorkoutSync';
import {WorkoutService} from './workouts/WorkoutService';

/** The services of one signed-in account that every feature builds on. */
export interface CoreServices {
  userId: string;
  adapters: PlatformAdapters;
  tokens: AccessTokenSource;
  api: ApiClient;
  database: Database;
  cache: AccountCache;
  preferences: PreferencesStore;
  workoutSync: WorkoutSync;
  workouts: WorkoutService;
  sensorReadings: SensorReadings;
  recorder: RecordingService;
  cueSpeaker: CueSpeaker;
  /** The cached profile. Null until it has been downloaded and profile setup is complete. */
  findAthlete(): Athlete | null;
  /** For code that cannot run before profile setup, such as a recording. */
  getAthlete(): Athlete;
}
