import type {QueryClient} from '@tanstack/react-query';

import {createPreferencesStore} from '../core/preferences';
import {type Athlete, isProfileComplete} from '../domain/athlete';
import type {PlatformAdapters} from '../platform/adapters';
import {createAccountCache} from '../queries/accountCache';
import {restoreQueryCache} from '../queries/cachePersistence';
import {configureRequestQueue} from '../queries/requestQueue';
import {findCachedUser} from '../queries/users';
import {type AccessTokenSource, createApiClient} from '../services/api/apiClient';
import type {CoreServices} from '../services/coreServices';
import {CueSpeaker} from '../services/cues/CueSpeaker';
import {openAccountDatabase} from '../services/database/database';
import {RecordingService} from '../services/recording/RecordingService';
import {SensorReadings} from '../services/recording/SensorReadings';
import {WorkoutSync} from '../services/sync/WorkoutSync';
import {WorkoutService} from '../services/workouts/WorkoutService';

export async function createCoreServices(
  adapters: PlatformAdapters,
  userId: string,
  tokens: AccessTokenSource,
  queryClient: QueryClient,
): Promise<CoreServices> {
  const {clock, foregroundService, location, speech} = adapters;
  const api = createApiClient(adapters.apiTransport, tokens, adapters.clock);
  const database = await openAccountDatabase(adapters.sqlite, userId);
  const preferences = await createPreferencesStore(adapters.keyValueStore, userId);
  const cache = createAccountCache(queryClient, api);
  configureRequestQueue(queryClient, api);
  await restoreQueryCache(queryClient, database);

  function findAthlete(): Athlete | null {
    const user = findCachedUser(queryClient);
    return user && isProfileComplete(user) ? user : null;
  }

  function getAthlete(): Athlete {
    const athlete = findAthlete();
    if (!athlete) {
      throw new Error(`the profile of user ${userId} is missing or incomplete`);
    }
    return athlete;
  }

  const workoutSync = new WorkoutSync({api, cache, clock, database});
  const workouts = new WorkoutService({api, cache, clock, database, workoutSync, getAthlete});
  const sensorReadings = new SensorReadings(clock);
  return {
    userId,
    adapters,
    tokens,
    api,
    database,
    cache,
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
      findAthlete,
      getAthlete,
    }),
    cueSpeaker: new CueSpeaker({clock, speech, getAthlete}),
    findAthlete,
    getAthlete,
  };
}
