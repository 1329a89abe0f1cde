import {addDays} from '../../src/domain/dates';
import {listWeekSessions} from '../../src/domain/plans/plan';
import {
  findText,
  openApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from '../support/phone';
import {
  backdatePlan,
  chooseTargetDate,
  getFutureDate,
  getPlan,
  runPlanJob,
  setPhoneDate,
  startPlan,
  uploadSessionWorkout,
} from '../support/plans';
import {expirePremium, grantPremium} from '../support/premium';
import {createAccount} from '../support/server';
import {
  captureAtText,
  captureScreen,
  failRequests,
  getSeededAccount,
  stallRequests,
} from './capture';

test('active plan', async ({page}) => {
  const account = await getSeededAccount();
  await openApp(page, account);
  // The tip needs the synced workouts.
  await findText(page, 'Coaching tip').waitFor();
  await openTab(page, 'Plans');
  await findText(page, 'This week').first().waitFor();
  await captureScreen(page, 'plans');
  await pressButton(page, 'Next week');
  await captureAtText(page, 'Abandon plan', 'plans-settings');
  await pressButton(page, /^Change days/);
  await captureScreen(page, 'plans-change-days');
  await pressButton(page, 'Close');
  await pressButton(page, /Threshold|Intervals|Hills|Race pace|Easy run/);
  await captureScreen(page, 'plan-session');
  await pressButton(page, 'Move or swap');
  await captureScreen(page, 'plan-session-move');
  await pressButton(page, 'Close');
  await pressButton(page, 'Make it shorter or longer');
  await pressButton(page, 'Shorter');
  await captureScreen(page, 'plan-session-resize');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Plan calendar');
  await captureScreen(page, 'plan-calendar');
  await captureAtText(page, 'Week 2 of', 'plan-calendar-adjustments');
  await pressButton(page, 'Back');
  await pressButton(page, 'Previous week');
  await pressButton(page, 'Previous week');
  await pressButton(page, /Done$/);
  await pressButton(page, 'View workout');
  await captureAtText(page, 'Coaching tip', 'plan-workout-link');
  await pressButton(page, 'Change the plan session');
  await captureScreen(page, 'plan-workout-relink');
});

test('session of the day', async ({page}) => {
  const account = await getSeededAccount();
  const sessions = listWeekSessions(await getPlan(account), 7);
  await openApp(page, account);
  const {date} = sessions.find(session => session.kind === 'interval');
  await setPhoneDate(page, addDays(date, -1));
  await findText(page, 'Coaching tip').waitFor();
  await captureScreen(page, 'plan-home-rest-day');
  await setPhoneDate(page, date);
  await captureScreen(page, 'plan-home');
  await openTab(page, 'Plans');
  await setOnline(page, false);
  await captureScreen(page, 'plans-offline');
  await setOnline(page, true);
  await pressButton(page, /Missed$/);
  await captureScreen(page, 'plan-session-missed');
  await pressButton(page, 'Back');
  await findText(page, 'Days to race').waitFor();
  await pressButton(page, 'Start');
  await captureScreen(page, 'plan-pre-record');
  await startRecording(page);
  await simulateRun(page, {distanceM: 20});
  await pressButton(page, 'Lap');
  await simulateRun(page, {distanceM: 400, speedMps: 3.4});
  await captureScreen(page, 'plan-recording');
});

test('catalog', async ({page}) => {
  await openApp(page, await createAccount({units: 'imperial'}));
  await openTab(page, 'Plans');
  await captureAtText(page, 'What are you training for?', 'plans-catalog');
  await captureAtText(page, 'Unlock with Premium', 'plans-locked');
  await pressButton(page, /^First 5K/);
  await captureScreen(page, 'plan-setup-catalog');
  await pressButton(page, 'Preview plan');
  await captureAtText(page, 'Peak week', 'plan-preview');
});

test('personalized setup', async ({page}) => {
  const account = await grantPremium(await createAccount());
  await openApp(page, account);
  await openTab(page, 'Plans');
  await captureAtText(page, 'What are you training for?', 'plans-catalog-premium');
  await pressButton(page, 'Build my plan');
  await captureScreen(page, 'plan-setup');
  await page.getByRole('radio', {name: 'Marathon'}).click();
  await page.getByLabel('Current weekly distance').fill('5');
  await chooseTargetDate(page, getFutureDate(21));
  await pressButton(page, 'Preview plan');
  await captureAtText(page, 'Choose a date', 'plan-setup-error');
  await chooseTargetDate(page, getFutureDate(30 * 7));
  await pressButton(page, 'Preview plan');
  await captureAtText(page, 'not enough training', 'plan-preview-warning');
  await pressButton(page, 'Start anyway');
  await findText(page, 'Days to race').waitFor();
  await expirePremium(account);
  await restartApp(page);
  await openTab(page, 'Plans');
  await captureAtText(page, 'Premium has ended', 'plans-premium-ended');
});

test('weight plan', async ({page}) => {
  const account = await createAccount({weightKg: 84});
  await startPlan(account, {catalogId: 'get_active', targetValue: 79});
  const plan = await backdatePlan(account, 6);
  for (const [index, weightKg] of [83.4, 83.1, 82.3, 82.4, 81.6].entries()) {
    await account.api.put(`/plans/${plan.id}/weights/${plan.weeks[index + 2].startDate}`, {
      weightKg,
    });
  }
  await openApp(page, account);
  await openTab(page, 'Plans');
  await captureAtText(page, 'You are losing', 'plans-weight');
  await pressButton(page, 'Log weight');
  await captureScreen(page, 'plans-weight-entry');
});

test('completed plan', async ({page}) => {
  const account = await createAccount();
  await startPlan(account, {catalogId: '5k', weekdays: [1, 3, 6]});
  for (const session of (await backdatePlan(account, 9)).sessions.slice(2)) {
    await uploadSessionWorkout(account, session);
  }
  await runPlanJob();
  await openApp(page, account);
  await openTab(page, 'Plans');
  await captureAtText(page, /^\d+h \d+m$/, 'plans-completed');
});

test('plans while loading', async ({page}) => {
  await stallRequests(page, '/plans');
  await openApp(page, await createAccount());
  await openTab(page, 'Plans');
  await captureScreen(page, 'plans-loading');
});

test('plans after an error', async ({page}) => {
  await failRequests(page, '/plans');
  await openApp(page, await createAccount());
  await openTab(page, 'Plans');
  await captureAtText(page, 'That did not load', 'plans-error');
});
