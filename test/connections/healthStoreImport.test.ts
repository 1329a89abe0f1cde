import {focusManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {times} from 'lodash';

import {HOUR_MS} from '../support/builders';
import {getConnection, startConnectedPhone} from '../support/healthStoreConnection';
import {startPhone} from '../support/testPhone';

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
