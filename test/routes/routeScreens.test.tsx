import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {encodePolyline} from '../../src/domain/polyline';
import type {Route} from '../../src/domain/routes/route';
import {ACTIVITY_TYPE_IDS} from '../support/builders';
import {HttpError, NetworkError} from '../support/InMemoryServer';
import {flushUpdates, pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildPath, buildRoute} from './builders';

async function openRoutes(phone: TestPhone, nearbyRoutes: Route[] = [buildRoute()]) {
  phone.server.setHandler('GET /routes/nearby', () => nearbyRoutes);
  phone.server.setHandler('GET /routes/:routeId', () => nearbyRoutes[0]);
  await renderApp(phone);
  await pressControl('Routes', 'tab');
  await act(() => phone.adapters.clock.advanceTime(1000));
}

async function emitMapEvent(name: 'onPress' | 'onCenterChange', coordinate: object) {
  act(() => screen.getByTestId('map').props[name](coordinate));
  await flushUpdates();
}

describe('Routes', () => {
  it('searches the area on the map when location is denied', async () => {
    const phone = await startPhone();
    phone.adapters.permissions.store.setState({location: 'blocked'});
    await openRoutes(phone);
    await screen.findByText('Where do you want to run?');

    await emitMapEvent('onCenterChange', {lat: 49.41, lng: 8.69});
    await pressControl('Search this area');

    expect(phone.server.listRequests('GET /routes/nearby')).toMatchObject([
      {params: {lat: 49.41, lng: 8.69}},
    ]);
  });

  it('sends a distance range that was chosen in miles as metres', async () => {
    const phone = await startPhone({athlete: {units: 'imperial'}});
    await openRoutes(phone);

    await pressControl('Distance');
    await pressControl('2–4 mi', 'radio');

    expect(phone.server.listRequests('GET /routes/nearby').at(-1).params).toMatchObject({
      minDistanceM: 3218.688,
      maxDistanceM: 6437.376,
    });
  });

  it('shows the route of the card that the user swiped to', async () => {
    const polyline = encodePolyline([
      {lat: 60.1, lng: 25.1},
      {lat: 60.2, lng: 25.1},
    ]);
    await openRoutes(await startPhone(), [
      buildRoute(),
      buildRoute({id: 'hill', name: 'Hill', polyline}),
    ]);
    const {width} = Dimensions.get('window');

    fireEvent.scroll(await screen.findByText('Riverside'), {
      nativeEvent: {
        contentOffset: {x: width, y: 0},
        contentSize: {width: 2 * width, height: 160},
        layoutMeasurement: {width, height: 160},
      },
    });

    expect(screen.getByTestId('map').props.markers.at(-1).coordinate).toEqual({
      lat: 60.1,
      lng: 25.1,
    });
  });

  it('uses a route for a run when the last activity had no GPS', async () => {
    const phone = await startPhone();
    phone.services.preferences.setState({lastActivityTypeId: ACTIVITY_TYPE_IDS.treadmillRun});
    await openRoutes(phone);

    await pressControl('Use: Riverside');

    expect(await screen.findByText('Riverside · 2.0 km · 12 m up')).toBeVisible();
  });
});

describe('Route detail', () => {
  it('says that elevation is unavailable instead of showing zero', async () => {
    await openRoutes(await startPhone(), [buildRoute({elevGainM: null, elevationProfileM: null})]);

    await pressControl(/^Riverside/);

    expect(await screen.findByText('Elevation is not available for this area.')).toBeVisible();
    expect(screen.getByLabelText('Climb: – m')).toBeVisible();
  });

  it('offers the GPX export', async () => {
    await openRoutes(await startPhone());
    await pressControl(/^Riverside/);

    await pressControl('More actions');

    expect(await screen.findByRole('button', {name: /Export as GPX/})).toBeOnTheScreen();
  });

  it('replaces a cached route that is no longer shared', async () => {
    const phone = await startPhone();
    await openRoutes(phone);
    phone.server.failEndpoint('GET /routes/:routeId', new HttpError(404, 'not_found'));

    await pressControl(/^Riverside/);

    expect(await screen.findByText('This route is no longer available')).toBeVisible();
  });
});

describe('Route builder', () => {
  async function drawStraightLeg() {
    const phone = await startPhone();
    const route = buildRoute();
    const legs = [{...route, straightReason: 'outside_map'}];
    phone.server.setHandler('POST /routes/snap', () => ({...route, legs}));
    await openRoutes(phone);
    await pressControl('Draw');
    for (const waypoint of buildPath([0, 0], [2000, 0])) {
      await emitMapEvent('onPress', waypoint);
    }
    await screen.findByLabelText('Distance: 2.00 km');
    return phone;
  }

  it('draws a leg outside the map dashed', async () => {
    await drawStraightLeg();

    expect(screen.getByTestId('map').props.polylines).toMatchObject([{isDashed: true}]);
  });

  it('says why a leg is dashed', async () => {
    await drawStraightLeg();

    expect(screen.getByText(/no paths for the dashed part/)).toBeVisible();
  });

  it('asks before discarding a drawn route', async () => {
    await drawStraightLeg();

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('forgets "too short" once the route has grown', async () => {
    const {server} = await drawStraightLeg();
    server.failEndpoint('POST /routes', new HttpError(422, 'route_too_short'));
    await pressControl('Save route');
    await typeText('Route name', 'Northward');
    await pressControl('Save');
    await screen.findByText('This route is too short to save.');
    fireEvent.press(screen.getAllByLabelText('Close').at(-1));

    await emitMapEvent('onPress', buildPath([3000, 0])[0]);
    await pressControl('Save route');

    expect(screen.queryByText('This route is too short to save.')).toBeNull();
  });

  it('repeats the same id after a lost response', async () => {
    const {server} = await drawStraightLeg();
    server.failEndpoint('POST /routes', new NetworkError());
    await pressControl('Save route');
    await typeText('Route name', 'Northward');

    await pressControl('Save');
    await screen.findByText(/cannot reach Waypace/);
    await pressControl('Save');

    await waitFor(() => expect(server.listRequests('POST /routes')).toHaveLength(2));
    const [firstRequest, secondRequest] = server.listRequests('POST /routes');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});
