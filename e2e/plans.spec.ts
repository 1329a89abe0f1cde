import {expect, type Page} from '@playwright/test';

import {listWeekSessions} from '../src/domain/plans/plan';
import {
  findMetric,
  findText,
  finishAndSave,
  listSpokenCues,
  openApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from './support/phone';
import {
  backdatePlan,
  chooseTargetDate,
  getFutureDate,
  runPlanJob,
  setPhoneDate,
  startPlan,
  uploadSessionWorkout,
} from './support/plans';
import {grantPremium} from './support/premium';
import {deliverFixesUntil} from './support/routes';
import {createAccount} from './support/server';

async function openPlanSetup(page: Page) {
  const account = await grantPremium(await createAccount({weightKg: 90}));
  await openApp(page, account);
  await openTab(page, 'Plans');
  await pressButton(page, 'Build my plan');
  await page.getByLabel('Current weekly distance').fill('20');
  return account;
}

test('an adaptive plan rises by at most 10% after a week done at effort 5', async ({page}) => {
  const account = await openPlanSetup(page);
  await chooseTargetDate(page, getFutureDate(6 * 7));
  await pressButton(page, 'Preview plan');
  await pressButton(page, 'Start plan');
  await expect(findText(page, 'Adaptive plan')).toBeVisible();
  for (const session of listWeekSessions(await backdatePlan(account, 2), 1)) {
    await uploadSessionWorkout(account, session);
  }

  await runPlanJob();
  await restartApp(page);
  await openTab(page, 'Plans');

  await expect(
    findText(page, 'You finished every run at effort 5, so this week goes up 10% to 22 km.'),
  ).toBeVisible();
  await expect(findText(page, / · 22 km$/)).toBeVisible();
});

test('deleting a linked workout returns its session to missed', async ({page}) => {
  const account = await createAccount();
  await startPlan(account);
  await uploadSessionWorkout(account, listWeekSessions(await backdatePlan(account, 2), 1)[0]);
  await openApp(page, account);
  await openTab(page, 'Plans');
  await pressButton(page, 'Previous week');
  await pressButton(page, /4.5 of 4.5 km/);
  await pressButton(page, 'View workout');

  await pressButton(page, 'More actions');
  await pressButton(page, /^Delete/);
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: /^Delete/})
    .click();

  await expect(findText(page, 'Missed')).toBeVisible();
  await expect(page.getByRole('button', {name: 'View workout'})).toBeHidden();
});

test('a free user follows a fixed plan, also offline', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);
  await openTab(page, 'Plans');
  await pressButton(page, /^First 5K/);
  await pressButton(page, 'Preview plan');
  await pressButton(page, 'Start plan');
  await expect(findText(page, 'Fixed plan')).toBeVisible();
  const [session] = listWeekSessions(await backdatePlan(account, 2), 1);
  await restartApp(page);
  await setPhoneDate(page, session.date);
  await expect(findText(page, 'Run-walk: 5 × 1 min')).toBeVisible();

  await setOnline(page, false);
  await pressButton(page, 'Start');
  await startRecording(page);
  await page.evaluate(() => window.phone.adapters.clock.skipTime(20 * 60_000));
  await simulateRun(page, {distanceM: 40, speedMps: 2});
  await finishAndSave(page);
  await setOnline(page, true);

  await expect(findText(page, '20 min · Week 1 of 12')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Plans');
  await expect(findMetric(page, /^Sessions: 1\//)).toBeVisible();
});

test('an interval session speaks its steps in order', async ({page}) => {
  const account = await createAccount();
  const plan = await startPlan(account);
  await openApp(page, account);
  await setPhoneDate(page, plan.sessions.find(session => session.kind === 'interval').date);
  await openTab(page, 'Plans');
  await expect(findText(page, /^This week$/)).toBeVisible();
  await pressButton(page, 'Start');
  await startRecording(page);

  await simulateRun(page, {distanceM: 4800, speedMps: 8});

  await expect(findText(page, 'Session complete')).toBeVisible();
  const stepCues = (await listSpokenCues(page))
    .filter(cue => !/^Distance|to go\.$|^Three, two/.test(cue))
    .map(cue => cue.replace(/^That (took|was) [^.]+\. /, ''));
  expect(stepCues).toEqual([
    'Workout started.',
    'Warm up. 1.5 kilometres at a chatting pace.',
    ...[1, 2, 3, 4].flatMap(number => [
      `Hill ${number} of 5. 200 metres strong up a hill.`,
      'Recover. 200 metres at a slow jog.',
    ]),
    'Hill 5 of 5. 200 metres strong up a hill.',
    'Cool down. 1.2 kilometres at a chatting pace.',
    'Session complete. Nice work.',
  ]);
});

test("today's session is coached on a loop of its length", async ({page}) => {
  const account = await createAccount();
  const [session] = listWeekSessions(await startPlan(account), 1);
  await openApp(page, account);
  await setPhoneDate(page, session.date);

  await pressButton(page, 'Make a loop of 4.5 km');
  const useButton = page.getByRole('button', {name: /^Use: .+ loop$/});
  await deliverFixesUntil(page, useButton);
  await useButton.click();
  await startRecording(page);

  await expect(findMetric(page, '3.30 km to go')).toBeVisible();
  await expect(findText(page, /^(4(\.\d)?|5) km left$/)).toBeVisible();
});

test('a session is swapped, shortened and skipped', async ({page}) => {
  const account = await createAccount();
  const plan = await startPlan(account);
  await openApp(page, account);
  await setPhoneDate(page, plan.weeks[1].startDate);
  await openTab(page, 'Plans');
  await pressButton(page, /Hills/);

  await pressButton(page, 'Move or swap');
  await pressButton(page, /^Tue.*Swap with/);
  await pressButton(page, 'Make it shorter or longer');
  await pressButton(page, 'Shorter');
  await pressButton(page, 'Save');
  await pressButton(page, 'Skip this session');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: /^Tue.*5 × 200 m.*Skipped/})).toBeVisible();
  await expect(findText(page, / · 15.5 km$/)).toBeVisible();
});

test('setup refuses a date 3 weeks away', async ({page}) => {
  await openPlanSetup(page);

  await chooseTargetDate(page, getFutureDate(3 * 7));
  await pressButton(page, 'Preview plan');

  await expect(findText(page, 'Choose a date between 4 and 52 weeks from today.')).toBeVisible();
});

test('setup refuses a loss of 2 kg a week', async ({page}) => {
  await openPlanSetup(page);

  await page.getByRole('radio', {name: 'Lose weight'}).click();
  await page.getByLabel('Target weight').fill('80');
  await chooseTargetDate(page, getFutureDate(5 * 7));
  await pressButton(page, 'Preview plan');

  await expect(findText(page, /^That means losing more than 1 kg/)).toBeVisible();
});
