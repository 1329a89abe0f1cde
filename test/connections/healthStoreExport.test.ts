import {findWorkout} from '../../src/services/database/workoutQueries';
import {buildStraightTrack, HOUR_MS, NOW_MS} from '../support/builders';
import {getConnection, startConnectedPhone} from '../support/healthStoreConnection';
import {startPhone} from '../support/testPhone';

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
