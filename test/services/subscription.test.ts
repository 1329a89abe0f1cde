import {waitFor} from '@testing-library/react-native';

import {HttpError} from '../support/InMemoryServer';
import {startPhone} from '../support/testPhone';

const RECEIPT_ENDPOINT = 'POST /subscription/receipts';

it('offers no trial to an account that has had one', async () => {
  const {server, services} = await startPhone();
  server.setHandler('GET /subscription', () => ({premiumUntil: null, isTrialAvailable: false}));

  const products = await services.subscription.listProducts();

  expect(products.map(product => product.id)).toEqual(['yearly', 'monthly']);
});

it('unlocks nothing when the server rejects the receipt', async () => {
  const {server, services} = await startPhone();
  server.failEndpoint(RECEIPT_ENDPOINT, new HttpError(409, 'receipt_in_use'));

  await expect(services.subscription.purchaseProduct('yearly')).rejects.toThrow('receipt_in_use');

  expect(services.getAthlete().premiumUntil).toBeNull();
});

it('reports a purchase as unconfirmed while offline', async () => {
  const {adapters, services} = await startPhone();
  adapters.networkStatus.setOnline(false);

  expect(await services.subscription.purchaseProduct('yearly')).toBe('unconfirmed');
});

it('submits an unconfirmed purchase on reconnection', async () => {
  const {adapters, services} = await startPhone();
  adapters.networkStatus.setOnline(false);
  await services.subscription.purchaseProduct('yearly');

  adapters.networkStatus.setOnline(true);

  await waitFor(() => expect(services.getAthlete().premiumUntil).toMatch(/^2027-05/));
});

it('submits a renewal once', async () => {
  const {adapters, server} = await startPhone();
  await adapters.billing.grantSubscription();

  await adapters.clock.advanceTime(180_000);

  expect(server.listRequests(RECEIPT_ENDPOINT)).toHaveLength(1);
});
