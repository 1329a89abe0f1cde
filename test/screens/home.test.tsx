import {fireEvent, screen} from '@testing-library/react-native';

import type {PlanSession} from '../../src/domain/plans/plan';
import {buildPlan, buildSession} from '../plans/planBuilders';
import {ACTIVITY_TYPE_IDS} from '../support/builders';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

async function openHome(sessions: PlanSession[]) {
  const phone = await startPhone();
  phone.server.setHandler('GET /plans/current', () => buildPlan({sessions}));
  await renderApp(phone);
}

it('shows a plan day without a session as a rest day', async () => {
  await openHome([buildSession({date: '2026-05-08'})]);

  expect(await screen.findByText('Rest day')).toBeOnTheScreen();
});

it("says that today's session is done", async () => {
  await openHome([buildSession({status: 'done'})]);

  expect(await screen.findByText('Done for today')).toBeOnTheScreen();
});

it('opens the next session that is not skipped', async () => {
  await openHome([
    buildSession({date: '2026-05-07', status: 'skipped'}),
    buildSession({id: 'session-2', date: '2026-05-10', kind: 'long'}),
  ]);

  await pressControl(/Next: Long run/);

  expect(await screen.findByText('Sun 10 May')).toBeOnTheScreen();
});

it('counts the minutes of a walk in the ring of a user without a goal', async () => {
  const phone = await startPhone();
  await phone.createWorkout({
    activityTypeId: ACTIVITY_TYPE_IDS.walk,
    distanceM: 3000,
    movingS: 1500,
  });

  await renderApp(phone);

  expect(await screen.findByRole('button', {name: /^25 of 150 min/})).toBeVisible();
  expect(screen.getByLabelText('Distance: 3.0 km')).toBeVisible();
});

it("puts a new user's Start above the reminder to confirm the address", async () => {
  await renderApp(await startPhone({athlete: {emailStatus: 'unconfirmed'}}));

  const texts = await screen.findAllByText(/^(Start|Confirm your email)$/);

  expect(texts.map(text => text.props.children)).toEqual(['Start', 'Confirm your email']);
});

it('shows the planned distance of a day after a tap on its bar', async () => {
  await openHome([buildSession({date: '2026-05-10', targetDistanceM: 8000})]);
  const chart = await screen.findByRole('img', {name: /^Monday.*planned$/});
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 300}}});

  fireEvent(chart, 'responderRelease', {nativeEvent: {locationX: 280}});

  expect(screen.getByText('Sunday: 8 km planned')).toBeVisible();
});
