import {act, screen, waitFor} from '@testing-library/react-native';

import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

it.each([
  ['deleted', (workouts, workoutId) => workouts.deleteWorkout(workoutId)],
  [
    'left out',
    (workouts, workoutId) => workouts.updateWorkout(workoutId, {isExcludedFromRecords: true}),
  ],
])('drops the record of a workout that is %s offline', async (_, changeWorkout) => {
  const phone = await startPhone();
  await phone.createWorkout();
  const workoutId = await phone.createWorkout();
  const record = {kind: '5k', distanceM: 5000, durationS: 1234, workoutId, localDate: '2026-05-06'};
  phone.server.setHandler('GET /records', () => ({
    records: [record, {...record, kind: 'longest'}],
    predictions: [],
  }));
  await renderApp(phone);
  await pressControl('History', 'tab');
  await screen.findByText('20:34');
  await act(async () => phone.adapters.networkStatus.setOnline(false));

  await act(() => changeWorkout(phone.services.workouts, workoutId));

  await waitFor(() => expect(screen.queryByText('20:34')).toBeNull());
});
