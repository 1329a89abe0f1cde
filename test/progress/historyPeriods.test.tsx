import {screen} from '@testing-library/react-native';
import {sql} from 'drizzle-orm';

import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildStartAt} from './builders';

async function startPhoneWithHistory() {
  const phone = await startPhone();
  await phone.createWorkout({title: 'Töölönlahti loop', startAt: buildStartAt(400)});
  await phone.createWorkout({title: 'Hills', notes: '100% effort', startAt: buildStartAt(20)});
  await phone.createWorkout({title: 'Commute', startAt: buildStartAt(1)});
  return phone;
}

async function openHistory(phone?: TestPhone) {
  await renderApp(phone ?? (await startPhoneWithHistory()));
  await pressControl('History', 'tab');
}

async function expectOnlyWorkout(title: string) {
  expect(await screen.findByLabelText('Workouts: 1')).toBeVisible();
  const titles = screen.getAllByText(/^(Töölönlahti loop|Hills|Commute)$/);
  expect(titles.map(element => element.props.children)).toEqual([title]);
}

it.each([
  ['LOOP toolon', 'Töölönlahti loop'],
  ['effort', 'Hills'],
  ['%', 'Hills'],
])('finds "%s" in titles and notes', async (text, expectedTitle) => {
  await openHistory();

  await typeText('Search titles and notes', text);

  await expectOnlyWorkout(expectedTitle);
});

it('finds a workout that was stored before the search existed', async () => {
  const phone = await startPhoneWithHistory();
  await phone.services.database.run(sql`UPDATE workouts SET search_text = NULL`);
  await openHistory(phone);

  await typeText('Search titles and notes', 'toolonlahti');

  await expectOnlyWorkout('Töölönlahti loop');
});

it.each([
  ['Month', 'Previous month', 'Hills'],
  ['Year', 'Previous year', 'Töölönlahti loop'],
])('steps back one %s with its rows and totals', async (period, buttonName, expectedTitle) => {
  await openHistory();

  await pressControl(period, 'radio');
  await pressControl(buttonName);

  await expectOnlyWorkout(expectedTitle);
});

it('opens a day of the month calendar', async () => {
  await openHistory();
  await pressControl('Month', 'radio');

  await pressControl('Tue 5 May: 5.0 km');

  expect(await screen.findByRole('button', {name: 'Tue 5 May'})).toBeVisible();
});
