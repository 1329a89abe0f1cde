import {focusManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {times} from 'lodash';

import {findWorkout} from '../../src/services/database/workoutQueries';
import {buildStraightTrack, HOUR_MS, NOW_MS} from '../support/builders';
import {startPhone, type TestPhone} from '../support/testPhone';

function getConnection(phone: TestPhone) {
  return phone.services.connections.registry.findConnection('healthStore');
}

function listReportedStatuses(phone: TestPhone) {
  return phone.server.requests
    .filter(({body}) => body?.kind === 'thirdPartyAccount')
    .map(({body}) => body.status);
}

async function startConnectedPhone() {
  const phone = await startPhone();
  phone.adapters.healthStore.store.setState({records: []});
  await phone.services.connections.addConnection('healthStore');
  return phone;
}

describe('import', () => {
  it('reads every page', async () => {
    const phone = await startPhone();

    await phone.services.connections.addConnection('healthStore');

    expect(await phone.listWorkouts()).toHaveLength(5);
  });

  it('stores a private workout with its route and heart rate', async () => {
    const phone = await startConnectedPhone();
    phone.adapters.healthStore.addRecord({hasRoute: true});

    await phone.services.connections.syncAllConnections();

    expect(await phone.listWorkouts()).toMatchObject([
      {privacy: 'private', source: 'import', avgHr: 150, summaryPolyline: expect.any(String)},
    ]);
  });

  it("takes only the chosen manufacturer's workouts for a watch account", async () => {
    const phone = await startPhone();
    phone.adapters.healthStore.addRecord({sourceId: 'fi.polar.polarflow'});

    await phone.services.connections.addConnection('watchAccount', 'polar');

    expect(await phone.listWorkouts()).toMatchObject([{deviceName: 'Polar Flow'}]);
  });

  it('imports a workout once when two connections list it', async () => {
    const phone = await startConnectedPhone();
    phone.adapters.healthStore.addRecord();

    await phone.services.connections.addConnection('watchAccount', 'garmin');
    await phone.services.connections.syncAllConnections();

    expect(await phone.listWorkouts()).toHaveLength(1);
  });

  it('continues from its cursor after a restart', async () => {
    const phone = await startPhone();
    await phone.services.connections.addConnection('healthStore');
    const listSpy = jest.spyOn(phone.adapters.healthStore, 'listWorkouts');

    await phone.restartApp();

    await waitFor(() => expect(listSpy.mock.calls).toEqual([['5']]));
  });

  it('keeps a deleted import deleted after reconnecting', async () => {
    const phone = await startPhone();
    await phone.services.connections.addConnection('healthStore');
    await phone.services.workouts.deleteWorkout((await phone.listWorkouts())[0].id);
    phone.services.connections.removeConnection('healthStore');

    await phone.services.connections.addConnection('healthStore');

    expect(await phone.listWorkouts()).toHaveLength(4);
  });

  it('stops after Disconnect', async () => {
    const phone = await startConnectedPhone();
    phone.services.connections.removeConnection('healthStore');
    phone.adapters.healthStore.addRecord();

    await phone.services.connections.syncAllConnections();

    expect(await phone.listWorkouts()).toEqual([]);
  });

  it("leaves out a disconnected manufacturer's workouts while the health store stays connected", async () => {
    const phone = await startConnectedPhone();
    await phone.services.connections.addConnection('watchAccount', 'garmin');
    phone.services.connections.removeConnection('watchAccount');
    phone.adapters.healthStore.addRecord({sourceId: 'com.garmin.connect.mobile'});
    phone.adapters.healthStore.addRecord({sourceId: 'fi.polar.polarflow'});

    await phone.services.connections.syncAllConnections();

    expect(await phone.listWorkouts()).toMatchObject([{deviceName: 'Polar Flow'}]);
  });

  it('uploads a route that arrives after its workout once', async () => {
    const phone = await startConnectedPhone();
    const {healthStore, backgroundFetch} = phone.adapters;
    healthStore.addRecord({hasRoute: false});
    await backgroundFetch.runTask();
    healthStore.store.setState(({records}) => ({records: [{...records[0], hasRoute: true}]}));

    await backgroundFetch.runTask();
    await backgroundFetch.runTask();

    const polylines = [...phone.server.workouts.values()].map(workout => workout.summaryPolyline);
    expect(polylines).toEqual([null, expect.any(String)]);
  });

  it('reads the pages after a workout that awaits its route', async () => {
    const phone = await startConnectedPhone();
    times(3, () => phone.adapters.healthStore.addRecord({hasRoute: false}));

    await phone.services.connections.syncAllConnections();

    expect(await phone.listWorkouts()).toHaveLength(3);
  });

  it('stops waiting for a route after 24 hours', async () => {
    const phone = await startConnectedPhone();
    phone.adapters.healthStore.addRecord({hasRoute: false});
    await phone.services.connections.syncAllConnections();
    phone.adapters.clock.skipTime(24 * HOUR_MS);

    await phone.services.connections.syncAllConnections();

    expect(getConnection(phone).cursor).toBe('1');
  });

  describe('of a workout that cannot be read', () => {
    async function syncWithUnreadableWorkout() {
      const phone = await startPhone();
      const {healthStore} = phone.adapters;
      const firstPage = await healthStore.listWorkouts(null);
      firstPage.entries[0].loadWorkout = () => Promise.reject(new Error('route query failed'));
      jest.spyOn(healthStore, 'listWorkouts').mockResolvedValueOnce(firstPage);
      await phone.services.connections.addConnection('healthStore');
      return phone;
    }

    it('does not block the later workouts', async () => {
      const phone = await syncWithUnreadableWorkout();

      expect(await phone.listWorkouts()).toHaveLength(4);
    });

    it('sets the error', async () => {
      expect(getConnection(await syncWithUnreadableWorkout()).errorCode).toBe('healthFailed');
    });

    it('is repeated at the next sync', async () => {
      const phone = await syncWithUnreadableWorkout();

      await phone.services.connections.syncAllConnections();

      expect(await phone.listWorkouts()).toHaveLength(5);
    });
  });

  it('runs on return to the foreground', async () => {
    const phone = await startConnectedPhone();
    focusManager.setFocused(false);
    phone.adapters.healthStore.addRecord();

    focusManager.setFocused(true);

    await waitFor(() => expect(phone.server.workouts.size).toBe(1));
  });

  it('uploads before a background fetch ends', async () => {
    const phone = await startConnectedPhone();
    phone.adapters.healthStore.addRecord();

    await phone.adapters.backgroundFetch.runTask();

    expect(phone.server.workouts.size).toBe(1);
  });
});

describe('export', () => {
  it('saves a new workout with energy, distance and route', async () => {
    const phone = await startConnectedPhone();
    const fields = {startAt: new Date(NOW_MS).toISOString(), distanceM: 400, calories: 30};

    const workoutId = await phone.createWorkout(fields, buildStraightTrack({distanceM: 400}));
    await phone.services.connections.syncAllConnections();

    const {distanceM, calories, locations} = phone.adapters.healthStore.exportsById.get(workoutId);
    expect([distanceM, calories, locations.length]).toEqual([400, 30, 101]);
  });

  it('does not import an exported workout back', async () => {
    const phone = await startConnectedPhone();
    await phone.createWorkout();
    await phone.services.connections.syncAllConnections();

    await phone.services.connections.syncAllConnections();

    expect(await phone.listWorkouts()).toHaveLength(1);
  });

  it('retries a failed export after a restart', async () => {
    const phone = await startConnectedPhone();
    phone.adapters.healthStore.store.setState({isFailing: true});
    await phone.createWorkout();
    await phone.restartApp();
    phone.adapters.healthStore.store.setState({isFailing: false});

    await phone.services.connections.syncAllConnections();

    expect(phone.adapters.healthStore.exportsById.size).toBe(1);
  });

  it('reports a manual export to a read-only store as refused', async () => {
    const phone = await startPhone();
    phone.adapters.healthStore.store.setState({isWritable: false});
    const workout = await findWorkout(phone.services.database, await phone.createWorkout());

    expect(await phone.services.connections.exportWorkout(workout)).toBe('refused');
  });

  describe('of a run that a watch also recorded', () => {
    const RUN = {startAt: new Date(NOW_MS - HOUR_MS).toISOString(), durationS: 1800, movingS: 1800};
    const WATCH_RUN = {startMs: NOW_MS - HOUR_MS + 90_000, endMs: NOW_MS - HOUR_MS / 2 + 20_000};

    it('is left out when the watch has written it', async () => {
      const phone = await startConnectedPhone();
      phone.adapters.healthStore.addRecord(WATCH_RUN);

      await phone.createWorkout(RUN);
      await phone.services.connections.syncAllConnections();

      expect(phone.adapters.healthStore.exportsById.size).toBe(0);
    });

    it('is removed when the watch writes it later', async () => {
      const phone = await startConnectedPhone();
      await phone.createWorkout(RUN);
      await phone.services.connections.syncAllConnections();
      phone.adapters.healthStore.addRecord(WATCH_RUN);

      await phone.services.connections.syncAllConnections();

      expect(phone.adapters.healthStore.exportsById.size).toBe(0);
    });

    it('is saved when the watch has only its first minutes', async () => {
      const phone = await startConnectedPhone();
      phone.adapters.healthStore.addRecord({...WATCH_RUN, endMs: WATCH_RUN.startMs + 300_000});

      await phone.createWorkout(RUN);
      await phone.services.connections.syncAllConnections();

      expect(phone.adapters.healthStore.exportsById.size).toBe(1);
    });
  });

  describe('that the store refuses', () => {
    async function startPhoneWithRefusedExport() {
      const phone = await startConnectedPhone();
      phone.adapters.healthStore.store.setState({isWritable: false});
      await phone.createWorkout();
      await phone.services.connections.syncAllConnections();
      return phone;
    }

    it('sets the error', async () => {
      expect(getConnection(await startPhoneWithRefusedExport()).errorCode).toBe('healthReadOnly');
    });

    it('is saved once writing is allowed', async () => {
      const phone = await startPhoneWithRefusedExport();
      phone.adapters.healthStore.store.setState({isWritable: true});

      await phone.services.connections.syncAllConnections();

      expect(phone.adapters.healthStore.exportsById.size).toBe(1);
    });

    it('is saved after disconnecting and connecting again', async () => {
      const phone = await startPhoneWithRefusedExport();
      phone.services.connections.removeConnection('healthStore');
      phone.adapters.healthStore.store.setState({isWritable: true});

      await phone.services.connections.addConnection('healthStore');

      expect(phone.adapters.healthStore.exportsById.size).toBe(1);
    });
  });
});

describe('status', () => {
  it('names a refused permission as the error', async () => {
    const phone = await startPhone();
    phone.adapters.permissions.store.setState({health: 'blocked'});

    await phone.services.connections.addConnection('healthStore');

    expect(getConnection(phone)).toMatchObject({errorCode: 'healthDenied', lastSyncAtMs: null});
  });

  it('has no error after a background fetch on a locked phone', async () => {
    const phone = await startConnectedPhone();
    phone.adapters.healthStore.store.setState({isLocked: true});

    await phone.adapters.backgroundFetch.runTask();

    expect(getConnection(phone).errorCode).toBeNull();
  });

  it('reports each change of status to the server once', async () => {
    const phone = await startConnectedPhone();
    await phone.services.connections.syncAllConnections();
    phone.adapters.healthStore.store.setState({isFailing: true});
    await phone.services.connections.syncAllConnections();
    await phone.services.connections.syncAllConnections();

    phone.services.connections.removeConnection('healthStore');

    // The second report carries the time of the first sync.
    const expectedStatuses = ['connected', 'connected', 'error', 'disconnected'];
    await waitFor(() => expect(listReportedStatuses(phone)).toEqual(expectedStatuses));
  });
});
