import {act, screen} from '@testing-library/react-native';

import type {PlanSession} from '../../src/domain/plans/plan';
import {findLongestRun} from '../../src/domain/plans/plan';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';
import {buildPlan, buildSession, buildTimedStep} from './planBuilders';

function buildRunWalk(overrides: Partial<PlanSession>): PlanSession {
  return buildSession({
    kind: 'run_walk',
    targetDistanceM: null,
    targetDurationS: 2340,
    volumeM: 4875,
    steps: [buildTimedStep('warm_up', 540), buildTimedStep('run', 1800)],
    ...overrides,
  });
}

async function openHome(sessions: PlanSession[]) {
  const phone = await startPhone();
  phone.server.setHandler('GET /plans/current', () => buildPlan({sessions}));
  await renderApp(phone);
  await screen.findByText(/^Today · |^Rest day$|^Done for today$/);
  return phone;
}

it("has one Start on a new user's Home", async () => {
  await openHome([buildRunWalk({})]);

  expect(screen.getAllByRole('button', {name: 'Start'})).toHaveLength(1);
});

it('counts sessions in the ring of a timed week', async () => {
  await openHome([
    buildRunWalk({date: '2026-05-04', status: 'done'}),
    buildRunWalk({id: 'session-2'}),
  ]);

  expect(screen.getByText('of 2 sessions')).toBeOnTheScreen();
});

it('measures the longest run of a run-walk plan without its walking', () => {
  const plan = buildPlan({sessions: [buildRunWalk({})]});

  expect(findLongestRun(plan).targetDurationS).toBe(1800);
});

describe('reminders', () => {
  const SESSIONS = [
    buildSession({date: '2026-05-05'}),
    buildSession({id: 'skipped', date: '2026-05-07', status: 'skipped'}),
    buildSession({id: 'long', date: '2026-05-10', kind: 'long'}),
  ];

  async function enableReminders() {
    const phone = await openHome(SESSIONS);
    await pressControl('Plans', 'tab');
    await pressControl(/Session reminders/, 'switch');
    return phone;
  }

  it('are off until the user asks for them', async () => {
    const {adapters} = await openHome(SESSIONS);

    expect(adapters.reminders.pendingReminders).toEqual([]);
  });

  it('announce each session that is still to come', async () => {
    const {adapters} = await enableReminders();

    expect(adapters.reminders.pendingReminders).toEqual([
      {
        id: 'long',
        timeMs: new Date('2026-05-10T08:00').getTime(),
        title: 'Today: Long run',
        body: '5 km at a chatting pace',
      },
    ]);
  });

  it('end with the plan', async () => {
    const {adapters, server} = await enableReminders();
    server.setHandler('DELETE /plans/plan-1', () => null);

    await pressControl('Abandon plan');
    await pressControl('Abandon plan');

    await screen.findByText('What are you training for?');
    expect(adapters.reminders.pendingReminders).toEqual([]);
  });

  it('end at sign-out', async () => {
    const phone = await enableReminders();

    await act(() => phone.runtime.auth.signOut());

    expect(phone.adapters.reminders.pendingReminders).toEqual([]);
  });
});
