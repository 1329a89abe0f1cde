import {screen} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

async function openManualEntry(athlete = {}) {
  await renderApp(await startPhone({athlete}));
  await pressControl('Log a workout');
  await typeText('Minutes', '30');
}

async function selectSwim() {
  await pressControl(/^Activity: /);
  await typeText('Search activities', 'Pool swim');
  await pressControl('Pool swim');
}

it.each([
  ['metric', 'Distance: 1,500 m', 'Avg pace: 2:00 /100 m'],
  ['imperial', 'Distance: 1,500 yd', 'Avg pace: 2:00 /100 yd'],
])('saves a %s swim of 1500 as %s', async (units, expectedDistance, expectedPace) => {
  await openManualEntry({units});
  await selectSwim();
  await typeText('Distance', '1500');

  await pressControl('Save workout');

  expect(await screen.findByLabelText(expectedDistance)).toBeOnTheScreen();
  expect(screen.getByLabelText(expectedPace)).toBeOnTheScreen();
});

it('converts typed kilometres when the activity becomes a swim', async () => {
  await openManualEntry();
  await typeText('Distance', '1,5');

  await selectSwim();

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('1500');
});

it('refuses a swim distance with a fraction, which was probably meant in kilometres', async () => {
  await openManualEntry();
  await selectSwim();
  await typeText('Distance', '1.5');

  await pressControl('Save workout');

  expect(await screen.findByText('Enter a whole number.')).toBeOnTheScreen();
});
