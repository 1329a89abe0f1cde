import {screen} from '@testing-library/react-native';

import {buildWorkoutFields} from '../support/builders';
import {InMemoryServer, NetworkError} from '../support/InMemoryServer';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

const NEWEST_ENDPOINT = 'GET /workouts/newest';

/** The account has one workout, and requests for it fail until `restoreEndpoint`. */
async function startFailedDownload() {
  const server = new InMemoryServer();
  server.addWorkout(buildWorkoutFields({title: 'Harbour loop'}));
  const listNewest = server.setHandler(NEWEST_ENDPOINT, () => Promise.reject(new NetworkError()));
  const phone = await startPhone({server});
  return {phone, restoreEndpoint: () => server.setHandler(NEWEST_ENDPOINT, listNewest)};
}

it('shows an error, not an empty history, when the first download fails', async () => {
  const {phone} = await startFailedDownload();

  await renderApp(phone);

  expect(await screen.findByText('That did not load')).toBeOnTheScreen();
  expect(screen.queryByText(/Record your first workout/)).toBeNull();
});

it('downloads the workouts on Retry', async () => {
  const {phone, restoreEndpoint} = await startFailedDownload();
  await renderApp(phone);
  await screen.findByText('That did not load');
  restoreEndpoint();

  await pressControl('Retry');

  expect(await screen.findByText('Harbour loop')).toBeOnTheScreen();
});

it('shows the offline state while the first download waits for a connection', async () => {
  const {phone} = await startFailedDownload();
  phone.adapters.networkStatus.setOnline(false);

  await renderApp(phone);

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});
