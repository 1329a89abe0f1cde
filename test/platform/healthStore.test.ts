import {createModule, describeOn, loadNativeAdapters} from './nativeModules';

const START_MS = Date.parse('2026-05-05T03:00:00Z');
const END_MS = START_MS + 600_000;
const WORKOUT_EXPORT = {
  id: 'workout-1',
  activityTypeId: 1,
  title: 'Run',
  startMs: START_MS,
  endMs: END_MS,
  distanceM: 2000,
  calories: 150,
  isManual: false,
  locations: [START_MS, END_MS].map(t => ({t, lat: 60, lng: 24})),
};

describeOn('android', 'Health Connect', () => {
  const CURSOR = JSON.stringify({changesToken: 'before'});

  function loadSession(appState: string, exerciseRoute: object) {
    const native = loadNativeAdapters(appState);
    const record = {
      recordType: 'ExerciseSession',
      exerciseType: 56,
      startTime: new Date(START_MS).toISOString(),
      endTime: new Date(END_MS).toISOString(),
      metadata: {id: 'session-1', dataOrigin: 'com.example.watch'},
      exerciseRoute,
    };
    native.HealthConnect.getChanges.mockResolvedValue({
      upsertionChanges: [{record}],
      nextChangesToken: 'after',
      hasMore: false,
    });
    native.HealthConnect.readRecords.mockResolvedValue({records: [record]});
    return {...native, healthStore: native.adapters.healthStore};
  }

  it.each([
    ['background', 'CONSENT_REQUIRED', 'before'],
    ['background', 'NO_DATA', 'after'],
    ['active', 'CONSENT_REQUIRED', 'after'],
  ])('when %s, leaves the cursor at a %s route %s it', async (appState, type, changesToken) => {
    const {healthStore} = loadSession(appState, {type, route: []});

    const page = await healthStore.listWorkouts(CURSOR);

    expect(JSON.parse(page.nextCursor)).toEqual({changesToken});
  });

  it('starts the first import again if the background withheld a route', async () => {
    const {healthStore, HealthConnect} = loadSession('background', {type: 'CONSENT_REQUIRED'});
    const {nextCursor} = await healthStore.listWorkouts(null);

    await healthStore.listWorkouts(nextCursor);

    expect(HealthConnect.readRecords).toHaveBeenCalledTimes(2);
  });

  it('reads a route when the user refuses distance and heart rate', async () => {
    const point = {
      time: '2026-05-05T03:00:01Z',
      latitude: 60,
      longitude: 24,
      altitude: {inMeters: 8},
    };
    const {healthStore, HealthConnect} = loadSession('active', {type: 'DATA', route: [point]});
    HealthConnect.aggregateRecord.mockRejectedValue({code: 'PERMISSION_ERROR'});
    HealthConnect.readRecords.mockRejectedValue({code: 'PERMISSION_ERROR'});

    const {entries} = await healthStore.listWorkouts(CURSOR);

    expect(await entries[0].loadWorkout()).toMatchObject({
      activityTypeId: 1,
      distanceM: null,
      locations: [{t: START_MS + 1000, lat: 60, lng: 24, altM: 8}],
    });
  });

  it('writes the permitted records, with a route that ends before the session', async () => {
    const {adapters, HealthConnect} = loadNativeAdapters();
    HealthConnect.getGrantedPermissions.mockResolvedValue(
      ['ExerciseSession', 'ExerciseRoute'].map(recordType => ({accessType: 'write', recordType})),
    );

    await adapters.healthStore.saveWorkout(WORKOUT_EXPORT);

    expect(HealthConnect.insertRecords.mock.calls.flat(2)).toMatchObject([
      {recordType: 'ExerciseSession', exerciseRoute: {route: [{latitude: 60}]}},
    ]);
  });

  it('is not accessible in the background without the permission for it', async () => {
    const {adapters, HealthConnect} = loadNativeAdapters('background');
    HealthConnect.getSdkStatus.mockResolvedValue(3);
    HealthConnect.getGrantedPermissions.mockResolvedValue([{recordType: 'ExerciseSession'}]);

    expect(await adapters.healthStore.isAccessible()).toBe(false);
  });
});

describeOn('ios', 'HealthKit', () => {
  const RUNNING = 37;
  const [SHARING_DENIED, SHARING_AUTHORIZED] = [1, 2];

  it('reads an indoor run whose last pause has no resume', async () => {
    const {adapters, healthKit} = loadNativeAdapters();
    const workout = {
      uuid: 'sample-1',
      workoutActivityType: RUNNING,
      startDate: new Date(START_MS),
      endDate: new Date(END_MS),
      duration: {quantity: 540},
      metadata: {HKIndoorWorkout: true},
      events: [{type: 1, startDate: new Date(END_MS - 60_000)}],
      sourceRevision: {source: {name: 'Watch', bundleIdentifier: 'com.example.watch'}},
      getWorkoutRoutes: async () => [],
    };
    healthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
      workouts: [workout],
      deletedSamples: [],
      newAnchor: 'after',
    });
    healthKit.queryQuantitySamples.mockResolvedValue([]);

    const {entries} = await adapters.healthStore.listWorkouts(null);

    expect(await entries[0].loadWorkout()).toMatchObject({
      activityTypeId: 6,
      pauses: [{startMs: END_MS - 60_000, endMs: END_MS}],
    });
  });

  it('writes a workout with the samples for the activity rings, and its route', async () => {
    const {adapters, healthKit} = loadNativeAdapters();
    const savedWorkout = createModule();
    healthKit.authorizationStatusFor.mockReturnValue(SHARING_AUTHORIZED);
    healthKit.queryWorkoutSamples.mockResolvedValue([]);
    healthKit.saveWorkoutSample.mockResolvedValue(savedWorkout);

    await adapters.healthStore.saveWorkout(WORKOUT_EXPORT);

    expect(healthKit.saveWorkoutSample.mock.calls[0].slice(0, 2)).toMatchObject([
      RUNNING,
      [{quantity: 150}, {quantity: 2000}],
    ]);
    expect(savedWorkout.saveWorkoutRoute.mock.calls[0][0]).toHaveLength(2);
  });

  it('writes nothing when the user allows reading only', async () => {
    const {adapters, healthKit} = loadNativeAdapters();
    healthKit.authorizationStatusFor.mockReturnValue(SHARING_DENIED);

    expect(await adapters.healthStore.saveWorkout(WORKOUT_EXPORT)).toBe(false);
  });
});
