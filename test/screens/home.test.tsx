import {screen} from '@testing-library/react-native';

import type {PlanSession} from '../../src/domain/plans/plan';
import {buildPlan, buildSession} from '../plans/planBuilders';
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
