import {expect, type Page} from '@playwright/test';
import {map} from 'lodash';

import {addDays} from '../src/domain/dates';
import {listWeekSessions} from '../src/domain/plans/plan';
import {
  findText,
  openApp,
  openSecondPhone,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  test,
} from './support/phone';
import {
  backdatePlan,
  chooseTargetDate,
  getFutureDate,
  getPlan,
  setPhoneDate,
  signUpForGoal,
  startPlan,
} from './support/plans';
import {createAccount} from './support/server';

async function openNewPlan(page: Page) {
  const account = await createAccount();
  const plan = await startPlan(account);
  await openApp(page, account);
  await openTab(page, 'Plans');
  return {account, plan};
}

test('a beginner goes from sign-up to a session that starts today', async ({page}) => {
  await signUpForGoal(page);

  await pressButton(page, /^Start running/);
  await pressButton(page, 'Preview plan');
  await pressButton(page, 'Start plan');
  await findText(page, 'Fixed plan').waitFor();
  await openTab(page, 'Home');

  await expect(findText(page, 'Run-walk: 5 × 1 min')).toBeVisible();
  await expect(findText(page, /^of \d sessions?$/)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Start', exact: true})).toHaveCount(1);
});

test('setup judges a goal time from a recent result', async ({page}) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Plans');
  await pressButton(page, /^10K plan/);

  await page.getByLabel('Goal time').fill('51:00');
  await page.getByLabel('Recent race time').fill('25:00');
  await pressButton(page, 'Preview plan');

  await expect(findText(page, /^Your goal of 51:00 is in reach/)).toBeVisible();
});

test('ten days ill are followed by easy runs', async ({page}) => {
  await openNewPlan(page);

  await pressButton(page, 'Take time off');
  await chooseTargetDate(page, getFutureDate(9), /^Last day off:/);
  await pressButton(page, 'Update my plan');
  await openTab(page, 'Home');

  await expect(findText(page, /^Time off until/)).toBeVisible();
  await expect(findText(page, 'Next: Easing back in')).toBeVisible();
});

test('time off that failed offline is sent again, and removed on a second phone', async ({
  page,
  browser,
}) => {
  const {account} = await openNewPlan(page);
  await pressButton(page, 'Take time off');
  await setOnline(page, false);
  await pressButton(page, 'Update my plan');
  await findText(page, /cannot reach Waypace/).waitFor();
  await setOnline(page, true);
  await pressButton(page, 'Update my plan');
  await findText(page, /^Your time off lasts/).waitFor();

  const secondPage = await openSecondPhone(browser, account);
  await openTab(secondPage, 'Plans');
  await pressButton(secondPage, /^Remove time off/);
  await pressButton(secondPage, 'Remove');
  await findText(secondPage, /^Your time off lasts/).waitFor({state: 'hidden'});
  await restartApp(page);
  await openTab(page, 'Plans');

  await expect(findText(page, 'Fixed plan')).toBeVisible();
  await expect(findText(page, /^Your time off lasts/)).toBeHidden();
});

test('a fixed plan offers a gentler way back after a gap', async ({page}) => {
  const account = await createAccount();
  await startPlan(account);
  await backdatePlan(account, 4);
  await openApp(page, account);

  await pressButton(page, 'Ease me back in');

  await expect(findText(page, 'Your next runs are easy ones.')).toBeVisible();
  await expect(findText(page, 'Welcome back')).toBeHidden();
  expect(map((await getPlan(account)).sessions, 'focus')).toContain('after_break');
});

test('a tune-up race is added, and the main race is moved', async ({page}) => {
  const {account, plan} = await openNewPlan(page);
  const targetDate = addDays(plan.targetDate, 13);

  await pressButton(page, 'Add a tune-up race');
  await pressButton(page, 'Update my plan');
  await pressButton(page, 'Move the race');
  await chooseTargetDate(page, targetDate);
  await pressButton(page, 'Update my plan');
  await findText(page, /leads to the new race day/).waitFor();

  const races = (await getPlan(account)).sessions.filter(({kind}) => kind === 'race');
  expect(races).toMatchObject([{focus: 'tune_up'}, {date: targetDate}]);
});

test('a week is repeated', async ({page}) => {
  const account = await createAccount();
  await startPlan(account);
  await backdatePlan(account, 1);
  await openApp(page, account);
  await openTab(page, 'Plans');

  await pressButton(page, 'Repeat this week');
  await pressButton(page, 'Update my plan');
  await pressButton(page, 'Next week');

  await expect(findText(page, 'Week 2 of 13')).toBeVisible();
  await expect(findText(page, / · 20 km$/)).toBeVisible();
});

test('the next session moves to a rest day in one tap', async ({page}) => {
  const account = await createAccount();
  const plan = await startPlan(account);
  await openApp(page, account);
  await setPhoneDate(page, plan.weeks[2].startDate);

  await pressButton(page, 'Do it today');

  await expect(findText(page, 'Today · Week 2 of 12')).toBeVisible();
});

test("one's own workout replaces a session", async ({page}) => {
  const {account, plan} = await openNewPlan(page);
  const {date} = listWeekSessions(plan, 2)[1];

  await pressButton(page, 'Put in my own workout');
  await chooseTargetDate(page, date, /^Day:/);
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Update my plan');
  await findText(page, 'Your workout is in the plan.').waitFor();

  expect(listWeekSessions(await getPlan(account), 2)[1]).toMatchObject({date, focus: 'custom'});
});
