import type {QueryClient} from '@tanstack/react-query';

import {createPreferencesStore, type PreferencesStore} from '../core/preferences';
import {createQueryClient} from '../core/queryClient';
import {type Athlete, isProfileComplete, type User} from '../domain/athlete';
import type {PlatformAdapters} from '../platform/adapters';
import {type AccessTokenSource, type ApiClient, createApiClient} from './api/apiClient';
import {restoreQueryCache} from './api/cachePersistence';
import {configureRequestQueue} from './api/requestQueue';
import {CURRENT_USER_QUERY_KEY} from './api/users.api';
import {CueSpeaker} from './cues/CueSpeaker';
import {type Database, openAccountDatabase} from './database/database';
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
  queryClient: QueryClient;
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

export async function createCoreServices(
  adapters: PlatformAdapters,
  userId: string,
  tokens: AccessTokenSource,
): Promise<CoreServices> {
  const {clock, foregroundService, location, speech} = adapters;
  const api = createApiClient(adapters.apiTransport, tokens);
  const database = await openAccountDatabase(adapters.sqlite, userId);
  const preferences = await createPreferencesStore(adapters.keyValueStore, userId);
  const queryClient = createQueryClient();
  configureRequestQueue(queryClient, api);
  await restoreQueryCache(queryClient, database);

  function findAthlete(): Athlete | null {
    const user = queryClient.getQueryData<User>(CURRENT_USER_QUERY_KEY);
    return user && isProfileComplete(user) ? user : null;
  }

  function getAthlete(): Athlete {
    const athlete = findAthlete();
    if (!athlete) {
      throw new Error(`the profile of user ${userId} is missing or incomplete`);
    }
    return athlete;
  }

  const workoutSync = new WorkoutSync({api, clock, database, queryClient});
  const workouts = new WorkoutService({api, clock, database, queryClient, workoutSync});
  const sensorReadings = new SensorReadings(clock);
  return {
    userId,
    adapters,
    tokens,
    api,
    database,
    queryClient,
    preferences,
    workoutSync,
    workouts,
    sensorReadings,
    recorder: new RecordingService({
      clock,
      database,
      foregroundService,
      location,
      sensorReadings,
      workouts,
      getAthlete,
    }),
    cueSpeaker: new CueSpeaker({clock, speech, getAthlete}),
    findAthlete,
    getAthlete,
  };
}
