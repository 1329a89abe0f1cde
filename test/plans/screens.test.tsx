import {act, screen} from '@testing-library/react-native';

import type {Plan} from '../../src/domain/plans/plan';
import {buildStraightTrack} from '../support/builders';
import {NetworkError} from '../support/InMemoryServer';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';
import {buildPlan, buildSession} from './planBuilders';

async function openPlans(overrides: Partial<Plan> = {}) {
  const phone = await startPhone();
  phone.server.setHandler('GET /plans/current', () => buildPlan(overrides));
  await renderApp(phone);
  await pressControl('Plans', 'tab');
  return phone;
}

it('shows a past session as missed before the server has marked it', async () => {
  await openPlans({sessions: [buildSession({date: '2026-05-05'})]});

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

it('tells a user whose premium has ended that the plan is fixed', async () => {
  await openPlans({catalogId: null});

  expect(await screen.findByText(/this plan is now fixed/)).toBeOnTheScreen();
});

it('shows a cached adaptive plan as fixed once premium has ended', async () => {
  await openPlans({catalogId: null, adaptive: true});

  expect(await screen.findByText('Fixed plan')).toBeOnTheScreen();
});

it('returns to the catalog after the plan is abandoned', async () => {
  const phone = await openPlans();
  phone.server.setHandler('DELETE /plans/plan-1', () => null);

  await pressControl('Abandon plan');
  await pressControl('Abandon plan');

  expect(await screen.findByText('Choose a plan')).toBeOnTheScreen();
});

it('offers only the remaining days of the week for a move', async () => {
  await openPlans();

  await pressControl(/Easy run/);
  await pressControl('Move or swap');

  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

it('keeps the chosen size when saving it fails', async () => {
  const phone = await openPlans();
  phone.server.failEndpoint('PATCH /plans/plan-1/sessions/session-1', new NetworkError());
  await pressControl(/Easy run/);
  await pressControl('Make it shorter or longer');
  await pressControl('Shorter');

  await pressControl('Save');

  expect(await screen.findByText(/We cannot reach Waypace/)).toBeOnTheScreen();
  expect(screen.getByText('4.5 km')).toBeOnTheScreen();
});

it('logs a weight while offline', async () => {
  const weightEntries = [{date: '2026-05-04', weightKg: 80}];
  const phone = await openPlans({goalType: 'weight', targetValue: 77, weightEntries});
  await pressControl('Log weight');
  act(() => phone.adapters.networkStatus.setOnline(false));

  await typeText('Weight', '79,4');
  await pressControl('Save');

  expect(await screen.findByLabelText('Latest: 79.4 kg')).toBeOnTheScreen();
});

it('shows the tip about the latest run on Home', async () => {
  const phone = await startPhone();
  await phone.createWorkout({startAt: '2026-04-10T12:00:00Z', utcOffsetMin: 0});
  await phone.createWorkout({}, buildStraightTrack({distanceM: 400}));

  await renderApp(phone);

  expect(await screen.findByText(/^That was your first run in 26 days/)).toBeOnTheScreen();
});
