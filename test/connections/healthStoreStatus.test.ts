import {waitFor} from '@testing-library/react-native';

import {getConnection, startConnectedPhone} from '../support/healthStoreConnection';
import {startPhone, type TestPhone} from '../support/testPhone';

function listReportedStatuses(phone: TestPhone) {
  return phone.server.requests
    .filter(({body}) => body?.kind === 'thirdPartyAccount')
    .map(({body}) => body.status);
}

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
