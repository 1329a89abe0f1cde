import {View} from 'react-native';
import initSqlJs from 'sql.js';
import {v4 as generateUuid} from 'uuid';

import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {FakeFiles} from '../../dev/fakes/FakeFiles';
import {FakeImages} from '../../dev/fakes/FakeImages';
import {buildPermissionState} from '../../dev/fakes/FakePermissions';
import {MemorySqlite} from '../../dev/fakes/MemorySqlite';
import {buildDefaultRecordingOptions} from '../../src/core/preferences';
import type {Athlete} from '../../src/domain/athlete';
import type {RecordingOptions} from '../../src/domain/recording/recording';
import type {Track} from '../../src/domain/track/trackPoint';
import type {WorkoutFields} from '../../src/domain/workout';
import type {AccountServices} from '../../src/runtime/accountServices';
import {type AppRuntime, getAppRuntime} from '../../src/runtime/AppRuntime';
import {listWorkouts} from '../../src/services/database/workoutQueries';
import {buildAthlete, buildWorkoutFields, NOW_MS} from './builders';
import {InMemoryServer} from './InMemoryServer';

const CREDENTIALS = {email: 'ada@example.com', password: 'correct horse'};

export interface TestPhoneOptions {
  athlete?: Partial<Athlete>;
  /** Pass another phone's server to sign in to the same account. */
  server?: InMemoryServer;
  isSignedIn?: boolean;
}

const startedRuntimes: AppRuntime[] = [];

afterEach(async () => {
  await Promise.all(startedRuntimes.splice(0).map(runtime => runtime.stopRuntime()));
});

function createMemoryKeyValueStore() {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
}

/** A simulated phone whose services run without any screen. */
export class TestPhone {
  runtime: AppRuntime;
  services: AccountServices;

  constructor(
    readonly server: InMemoryServer,
    public adapters: Awaited<ReturnType<typeof createFakeAdapters>> & {
      sqlite: MemorySqlite;
      files: FakeFiles;
    },
  ) {}

  /** Kills the app if it runs, and launches it with the same storage. */
  async restartApp() {
    await this.runtime?.stopRuntime();
    this.adapters = {...this.adapters};
    this.runtime = getAppRuntime(this.adapters);
    startedRuntimes.push(this.runtime);
    this.services = await this.runtime.loadServices();
  }

  async signIn() {
    await this.runtime.auth.signIn(CREDENTIALS);
    this.services = await this.runtime.loadServices();
    this.services.preferences.setState({hasSeenPermissions: true});
    this.services.queryClient.setQueryData(['me'], {...this.server.user});
    await this.services.workoutSync.syncWorkouts();
  }

  /** Saves a workout, waits for the sync attempt, and returns the workout's id. */
  async createWorkout(overrides: Partial<WorkoutFields> = {}, track: Track | null = null) {
    const id = generateUuid();
    await this.services.workouts.createWorkout({id, fields: buildWorkoutFields(overrides), track});
    await this.services.workoutSync.syncWorkouts();
    return id;
  }

  /** Newest first. */
  listWorkouts() {
    return listWorkouts(this.services.database, {limit: 100});
  }

  startRecording(overrides: Partial<RecordingOptions> = {}, workoutId?: string) {
    const options = buildDefaultRecordingOptions(this.services.preferences.getState());
    return this.services.recorder.startRecording({...options, ...overrides}, workoutId);
  }
}

export async function startPhone({
  athlete,
  server = new InMemoryServer(buildAthlete(athlete)),
  isSignedIn = true,
}: TestPhoneOptions = {}) {
  const adapters = await createFakeAdapters({
    apiTransport: {baseURL: 'http://127.0.0.1', adapter: server.adapter},
    clock: new FakeClock(NOW_MS),
    files: new FakeFiles(),
    images: new FakeImages(),
    keyValueStore: createMemoryKeyValueStore(),
    sqlite: new MemorySqlite(await initSqlJs()),
    DatePicker: props => <View testID="datePicker" {...props} />,
    Gradient: () => null,
    MapView: props => <View testID="map" {...props} />,
  });
  adapters.permissions.store.setState(buildPermissionState('granted'));
  const phone = new TestPhone(server, adapters);
  await phone.restartApp();
  if (isSignedIn) {
    await phone.signIn();
  }
  return phone;
}
