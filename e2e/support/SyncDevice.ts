import axios, {
  type AxiosAdapter,
  AxiosError,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import initSqlJs from 'sql.js';

import {FakeClock} from '../../dev/fakes/FakeClock';
import {MemorySqlite} from '../../dev/fakes/MemorySqlite';
import {addClientTime} from '../../src/services/api/apiClient';
import {type Database, openAccountDatabase} from '../../src/services/database/database';
import {listWorkoutsBetween} from '../../src/services/database/workoutQueries';
import {WorkoutSync} from '../../src/services/sync/WorkoutSync';
import {WorkoutService} from '../../src/services/workouts/WorkoutService';
import {buildAthlete} from '../../test/support/builders';
import {API_URL} from './environment';
import type {Account} from './server';

export const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'repeatedRequest'] as const;

type NetworkFault = (typeof NETWORK_FAULTS)[number] | null;

/** The app's own database and sync code, without a browser, on a faulty link to the real server. */
class SyncDevice {
  readonly clock = new FakeClock(Date.now());
  workoutSync: WorkoutSync;
  workouts: WorkoutService;
  private previousUpload: InternalAxiosRequestConfig | null = null;

  constructor(
    private readonly account: Account,
    private readonly database: Database,
    public chooseFault: () => NetworkFault,
  ) {
    this.restartServices();
  }

  restartServices() {
    const headers = {Authorization: `Bearer ${this.account.tokens.accessToken}`};
    const api = axios.create({baseURL: API_URL, headers, adapter: this.sendRequest});
    addClientTime(api, this.clock);
    const dependencies = {
      api,
      getAthlete: buildAthlete,
      clock: this.clock,
      database: this.database,
      cache: {invalidateWorkouts: async () => {}, invalidateServerData: async () => {}},
    };
    this.workoutSync = new WorkoutSync(dependencies);
    this.workouts = new WorkoutService({...dependencies, workoutSync: this.workoutSync});
  }

  listWorkouts() {
    return listWorkoutsBetween(this.database, '1970-01-01', '2200-01-01');
  }

  private readonly sendRequest: AxiosAdapter = async config => {
    const sendOverHttp = getAdapter('http');
    const fault = this.chooseFault();
    if (fault === 'lostRequest') {
      throw new AxiosError('request lost');
    }
    if (fault === 'repeatedRequest' && this.previousUpload) {
      await sendOverHttp(this.previousUpload);
    }
    if (config.method === 'post') {
      this.previousUpload = config;
    }
    const response = await sendOverHttp(config);
    if (fault === 'lostResponse') {
      throw new AxiosError('response lost');
    }
    return response;
  };
}

export async function createSyncDevice(account: Account, chooseFault: () => NetworkFault) {
  const database = await openAccountDatabase(new MemorySqlite(await initSqlJs()), account.id);
  return new SyncDevice(account, database, chooseFault);
}
