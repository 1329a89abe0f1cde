import {screen} from '@testing-library/react-native';

import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

async function openRunAfterBreak(startAt: string) {
  const phone = await startPhone();
  await phone.createWorkout({startAt: '2026-01-10T12:00:00Z'});
  await phone.createWorkout({startAt, title: 'Comeback'});
  await renderApp(phone);
  await pressControl(/^Comeback/);
  await screen.findByText('Details');
  await flushUpdates();
}

it('shows the coaching tip of a recent run', async () => {
  await openRunAfterBreak('2026-05-01T12:00:00Z');

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

it('shows no coaching tip on a run that is over two weeks old', async () => {
  await openRunAfterBreak('2026-04-01T12:00:00Z');

  expect(screen.queryByText('Welcome back')).toBeNull();
});
