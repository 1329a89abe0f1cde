import type {Page} from '@playwright/test';
import moment from 'moment';

import type {Plan, PlanSession} from '../../src/domain/plans/plan';
import type {PlanRequest} from '../../src/services/api/plans.api';
import {TIME_ZONE} from './environment';
import {advanceTime, findText, openApp, pressButton} from './phone';
import {type Account, buildCredentials, runServerCommand, uploadWorkout} from './server';

/** The date `dayCount` days after today, in the time zone of the flows' phones and accounts. */
export function getFutureDate(dayCount: number) {
  const today = new Date().toLocaleDateString('en-CA', {timeZone: TIME_ZONE});
  return moment(today).add(dayCount, 'days').format('YYYY-MM-DD');
}

export async function getPlan(account: Account): Promise<Plan> {
  return (await account.api.get('/plans/current')).data;
}

/** By default the fixed 10K plan, whose week 1 is 4.5 km with strides, 5 × 200 m hills, 4 km and 7 km. */
export async function startPlan(account: Account, overrides: Partial<PlanRequest> = {}) {
  const request = {
    kind: 'catalog',
    catalogId: '10k',
    targetValue: null,
    weekdays: [1, 3, 5, 6],
    longRunWeekday: 6,
    ...overrides,
  };
  return (await account.api.post<Plan>('/plans', request)).data;
}

/** Moves a new plan into the past, so that today is in its week `weekNumber`. */
export async function backdatePlan(account: Account, weekNumber: number) {
  const {id, startDate, weeks} = await getPlan(account);
  const weekCount = startDate === weeks[1].startDate ? weekNumber - 1 : weekNumber;
  await runServerCommand('python', '-m', 'dev.plan_commands', 'backdate', id, String(weekCount));
  return getPlan(account);
}

export async function runPlanJob() {
  await runServerCommand('python', '-m', 'dev.plan_commands', 'advance');
}

export function uploadSessionWorkout(account: Account, session: PlanSession) {
  const durationS = Math.round(session.targetDistanceM / 3);
  return uploadWorkout(account, {
    startAt: `${session.date}T07:00:00Z`,
    utcOffsetMin: 0,
    distanceM: session.targetDistanceM,
    durationS,
    movingS: durationS,
    effort: 5,
  });
}

export async function setPhoneDate(page: Page, date: string) {
  await page.evaluate(
    value => window.phone.adapters.clock.setTime(Date.parse(`${value}T12:00`)),
    date,
  );
  await advanceTime(page, 30);
}

export async function chooseTargetDate(
  page: Page,
  date: string,
  label = /^(Race day|Target date):/,
) {
  await pressButton(page, label);
  await page.locator('input[type=date]').fill(date);
  await pressButton(page, 'Done');
}

/** Signs up a new account and stops at the question about its goal. */
export async function signUpForGoal(page: Page) {
  const {email, password} = buildCredentials();
  await openApp(page);
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await pressButton(page, 'Create account');
  await page.getByLabel('Name').fill('Ada Runner');
  await page.getByLabel('Birth year').fill('1992');
  await page.getByRole('radio', {name: 'Female'}).click();
  await page.getByLabel('Weight').fill('60,5');
  await page.getByLabel('Height').fill('170');
  await pressButton(page, 'Continue');
  await findText(page, 'drains the battery heavily').waitFor();
  await pressButton(page, 'Continue');
  await findText(page, 'What brings you here?').waitFor();
}
