import {findText, openApp, openTab, pressButton, test} from '../support/phone';
import {
  backdatePlan,
  chooseTargetDate,
  getFutureDate,
  signUpForGoal,
  startPlan,
} from '../support/plans';
import {createAccount} from '../support/server';
import {captureAtText, captureScreen} from './capture';

test('first week', async ({page}) => {
  await signUpForGoal(page);
  await captureScreen(page, 'onboarding-goal');
  await pressButton(page, /^Start running/);
  await pressButton(page, 'Preview plan');
  await pressButton(page, 'Start plan');
  await page.getByRole('switch', {name: /Session reminders/}).click();
  await captureAtText(page, 'Abandon plan', 'plans-reminders');
  await openTab(page, 'Home');
  await captureScreen(page, 'plan-home-first-day');
});

test('goal time', async ({page}) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Plans');
  await pressButton(page, /^Half marathon/);
  await page.getByLabel('Goal time').fill('1:48');
  await page.getByLabel('Recent race time').fill('25:00');
  await captureAtText(page, 'Distance of that race', 'plan-setup-times');
  await pressButton(page, 'Preview plan');
  await captureAtText(page, 'Your goal of', 'plan-preview-goal');
});

test('changes to a plan', async ({page}) => {
  const account = await createAccount();
  const recentResult = {distanceM: 5000, durationS: 1500};
  await startPlan(account, {catalogId: 'half_marathon', recentResult, goalTimeS: 6900});
  await backdatePlan(account, 6);
  await openApp(page, account);
  await captureAtText(page, 'Welcome back', 'plan-return-offer');
  await pressButton(page, 'Ease me back in');
  await findText(page, 'Welcome back').waitFor({state: 'hidden'});
  await openTab(page, 'Plans');
  await captureAtText(page, 'not enough training', 'plans-warning');
  for (const [label, name] of [
    ['Repeat this week', 'repeat'],
    ['Add a tune-up race', 'tune-up'],
    ['Put in my own workout', 'custom'],
    ['Move the race', 'target-date'],
  ]) {
    await pressButton(page, label);
    await captureScreen(page, `plan-change-${name}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Take time off');
  await chooseTargetDate(page, getFutureDate(5), /^Last day off:/);
  await captureScreen(page, 'plan-change-break');
  await pressButton(page, 'Update my plan');
  await captureAtText(page, 'Your time off lasts', 'plans-time-off');
  await captureAtText(page, 'Fit it to your life', 'plans-changes');
  await pressButton(page, /^Change time off/);
  await captureScreen(page, 'plan-change-break-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Plan calendar');
  await captureScreen(page, 'plan-calendar-break');
});
