import {screen} from '@testing-library/react-native';

import {encodeSummaryPolyline} from '../../src/domain/polyline';
import {buildPath} from '../routes/builders';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

const WHOLE_MAP_SWITCH = {name: /^Show everyone the whole map/};

/** A public workout that passes through a zone, with no point of its line inside. */
async function openSharing({isOwnZone}: {isOwnZone: boolean}) {
  const phone = await startPhone();
  const summaryPolyline = encodeSummaryPolyline([buildPath([-1000, 0], [1000, 0])]);
  const workoutId = await phone.createWorkout({
    title: 'City 10K',
    privacy: 'public',
    summaryPolyline,
  });
  const zone = {id: 'zone', ...buildPath([0, 300])[0], radiusM: 400};
  phone.server.setHandler('GET /privacy-zones', () => [
    {...zone, workoutId: isOwnZone ? workoutId : null},
  ]);
  await renderApp(phone);
  await pressControl(/^City 10K/);
  await pressControl('What others see');
  await pressControl(/^Change sharing/);
}

it('says that everyone gets the whole map once it is chosen', async () => {
  await openSharing({isOwnZone: true});
  expect(screen.getByText('Distance, time and pace, but no map')).toBeOnTheScreen();

  await pressControl(WHOLE_MAP_SWITCH.name, 'switch');

  expect(screen.getAllByText('Your totals and the whole map')).toHaveLength(2);
});

it('offers no whole map of a run through a zone that something else needs', async () => {
  await openSharing({isOwnZone: false});

  expect(screen.getByRole('switch', {name: /^Hide the map/})).toBeOnTheScreen();
  expect(screen.queryByRole('switch', WHOLE_MAP_SWITCH)).toBeNull();
});
