import {act, fireEvent, screen} from '@testing-library/react-native';
import {range} from 'lodash';

import {DAY_MS, NOW_MS} from '../support/builders';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

async function openHistory(agesDays: number[], records = {records: [], predictions: []}) {
  const phone = await startPhone();
  phone.server.setHandler('GET /records', () => records);
  for (const [index, ageDays] of agesDays.entries()) {
    const startAt = new Date(NOW_MS - ageDays * DAY_MS).toISOString();
    await phone.createWorkout({title: `Run ${index + 1}`, startAt});
  }
  await renderApp(phone);
  await pressControl('History', 'tab');
}

describe('History', () => {
  it.each([
    ['Week', '5.0'],
    ['Month', '10.0'],
    ['Year', '15.0'],
    ['All time', '25.0'],
  ])('totals the period "%s"', async (period, expectedDistance) => {
    await openHistory([1, 4, 40, 200, 400]);

    await pressControl(period, 'radio');

    expect(await screen.findByLabelText(`Distance: ${expectedDistance} km`)).toBeVisible();
  });

  it('shows no totals until a new phone has every workout', async () => {
    const firstPhone = await startPhone();
    await firstPhone.createWorkout({title: 'Run 1'});
    const phone = await startPhone({server: firstPhone.server, isSignedIn: false});
    let releaseResponse: () => void;
    const responseDelay = new Promise<void>(resolve => (releaseResponse = resolve));
    const listChanges = phone.server.setHandler('GET /workouts/changes', request =>
      responseDelay.then(() => listChanges(request)),
    );
    const signInPromise = phone.signIn();
    await renderApp(phone);
    await pressControl('History', 'tab');
    await screen.findByText('Run 1');
    expect(screen.queryByLabelText('Workouts: 1')).toBeNull();

    releaseResponse();
    await act(() => signInPromise);

    expect(await screen.findByLabelText('Workouts: 1')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    await openHistory(range(31).map(index => index / 20));

    fireEvent(await screen.findByText('Run 30'), 'endReached');

    expect(await screen.findByText('Run 31')).toBeVisible();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await openHistory([40]);
    await pressControl('Filter workouts');
    await pressControl('Choose dates', 'switch');
    await pressControl('Show workouts');

    await pressControl('Clear filters');

    expect(await screen.findByText('23 Mar – 29 Mar')).toBeVisible();
  });

  it('shows the next longer prediction beside the best 5K', async () => {
    await openHistory([1], {
      records: [
        {kind: '5k', distanceM: 5000, durationS: 1500},
        {kind: 'longest', distanceM: 6000, durationS: 1900},
      ],
      predictions: [
        {raceDistance: '5k', distanceM: 5000, durationS: 1500},
        {raceDistance: '10k', distanceM: 10_000, durationS: 3127},
      ],
    });

    expect(await screen.findByLabelText('Predicted 10K: 52:07')).toBeVisible();
  });
});
