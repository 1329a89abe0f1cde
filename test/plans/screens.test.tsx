import {act, screen} from '@testing-library/react-native';
import {omit} from 'lodash';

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

  expect(await screen.findByText('What are you training for?')).toBeOnTheScreen();
});

it('offers only the remaining days of the week for a move', async () => {
  await openPlans();

  await pressControl(/Easy run/);
  await pressControl('Move or swap');

  expect(screen.getAllByRole('button', {name: /^(Thu|Fri|Sat|Sun) \d+ May/})).toHaveLength(4);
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

it("leaves a skipped session out of the week's total", async () => {
  const skipped = buildSession({id: 'session-2', date: '2026-05-10', status: 'skipped'});

  await openPlans({sessions: [buildSession(), skipped]});

  expect(await screen.findByText(/ · 5 km$/)).toBeOnTheScreen();
});

describe('during an illness', () => {
  const breaks = [{reason: 'ill', firstDate: '2026-05-05', lastDate: '2026-05-12'}];

  it('says when the time off ends instead of what the week is for', async () => {
    await openPlans({breaks, sessions: []});

    expect(await screen.findByText(/^Your time off lasts until 12 May/)).toBeOnTheScreen();
  });

  it('replaces the break when it is edited', async () => {
    const phone = await openPlans({breaks, sessions: []});
    phone.server.setHandler('POST /plans/plan-1/breaks', () => buildPlan());

    await pressControl(/^Change time off/);
    await pressControl('Injured', 'radio');
    await pressControl('Update my plan');

    await screen.findByText('Your plan now allows for your time off.');
    expect(phone.server.listRequests('POST /plans/plan-1/breaks')).toMatchObject([
      {body: {reason: 'injured', firstDate: '2026-05-05', lastDate: '2026-05-12'}},
    ]);
  });
});

it('does not praise a plan with one of three sessions done', async () => {
  const sessions = (['done', 'missed', 'missed'] as const).map(status => buildSession({status}));

  await openPlans({state: 'completed', sessions});

  expect(await screen.findByText(/^You did 1 of 3 sessions/)).toBeOnTheScreen();
});

it("counts the lead-in in a completed plan's distance", async () => {
  const phone = await startPhone();
  const id = await phone.createWorkout({distanceM: 7000});
  const sessions = [buildSession({weekNumber: 0, status: 'done', workoutId: id})];
  phone.server.setHandler('GET /plans/current', () => buildPlan({state: 'completed', sessions}));
  await renderApp(phone);

  await pressControl('Plans', 'tab');

  expect(await screen.findByLabelText('Distance: 7 km')).toBeOnTheScreen();
});

it('cautions against a loss of more than 1 kg a week', async () => {
  const weightEntries = [
    {date: '2026-04-28', weightKg: 80},
    {date: '2026-05-05', weightKg: 75.7},
  ];

  await openPlans({goalType: 'weight', targetValue: 72, weightEntries});

  expect(await screen.findByText(/4.3 kg a week.*faster than is healthy/)).toBeOnTheScreen();
});

it('shows a plan that release 1.0.0 cached', async () => {
  const session = omit(buildSession(), 'focus', 'name');
  const plan = omit(buildPlan({sessions: [session]}), 'breaks', 'warning', 'returnOffer');
  const phone = await startPhone();
  phone.server.setHandler('GET /plans/current', () => plan);
  await renderApp(phone);

  await pressControl('Plans', 'tab');

  expect(await screen.findByText('Fixed plan')).toBeOnTheScreen();
});
