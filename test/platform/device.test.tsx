import {flushPromises} from '../support/flushPromises';
import {loadNativeAdapters} from './nativeModules';

afterEach(() => jest.restoreAllMocks());

it.each([
  [1000, 0],
  [3_600_000, 1],
])('after %d ms has made Hermes read the time zone %d times', (elapsedMs, expectedCount) => {
  const {adapters, AppSystem} = loadNativeAdapters();
  AppSystem.resetTimeZoneCache.mockClear();
  const laterMs = Date.now() + elapsedMs;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);

  adapters.clock.getTimeMs();
  adapters.clock.getTimeMs();

  expect(AppSystem.resetTimeZoneCache).toHaveBeenCalledTimes(expectedCount);
});

it('is online while the connection is unknown, and offline without one', async () => {
  const {adapters, emitEvent} = loadNativeAdapters();
  const listener = jest.fn();
  adapters.networkStatus.watchStatus(listener);
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(true);

  emitEvent('netInfo.networkStatusDidChange', {type: 'none', isConnected: false});

  expect(listener).toHaveBeenLastCalledWith(false);
});

it("reads the build's settings and the phone's model", () => {
  expect(loadNativeAdapters().adapters).toMatchObject({
    apiTransport: {baseURL: 'https://api.example.com'},
    deviceInfo: {appVersion: '1.2.3', modelName: 'Phone 9'},
  });
});

it('keeps the screen on', () => {
  const {adapters, ReactNativeKCKeepAwake} = loadNativeAdapters();

  adapters.display.setKeepAwake(true);

  expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalledTimes(1);
});

it('hides the launch screen', () => {
  const {adapters, RNBootSplash} = loadNativeAdapters();

  adapters.display.hideLaunchScreen();

  expect(RNBootSplash.hide).toHaveBeenCalledWith(true);
});

it('copies text', () => {
  const {adapters, RNCClipboard} = loadNativeAdapters();

  adapters.sharing.copyText('link');

  expect(RNCClipboard.setString).toHaveBeenCalledWith('link');
});

it('vibrates for a pulse', () => {
  const {adapters, reactNative} = loadNativeAdapters();

  adapters.haptics.triggerPulse();

  expect(reactNative.Vibration.vibrate).toHaveBeenCalledTimes(1);
});

describe('views', () => {
  /** The renderer must come from the same module registry as the adapters. */
  function renderView(name: string, props: object) {
    const {adapters} = loadNativeAdapters();
    const {render} = require('@testing-library/react-native/pure');
    return render(require('react').createElement(adapters[name], props));
  }

  it("draws a map's polyline", () => {
    const polyline = {id: 'track', coordinates: [{lat: 60, lng: 24}], color: '#0A6BD6', width: 4};
    const padding = {top: 0, right: 0, bottom: 0, left: 0};

    const {UNSAFE_root} = renderView('MapView', {
      polylines: [polyline],
      markers: [],
      circles: [],
      fitCoordinates: [],
      padding,
    });

    const {act} = require('@testing-library/react-native/pure');
    act(() =>
      UNSAFE_root.findAll(node => node.props.onMapReady)
        .at(-1)
        .props.onMapReady({}),
    );

    expect(UNSAFE_root.findAllByProps({strokeColor: '#0A6BD6'}).at(-1).props.coordinates).toEqual([
      {latitude: 60, longitude: 24},
    ]);
  });

  it('reports a picked date', () => {
    const onChange = jest.fn();
    const {root} = renderView('DatePicker', {
      value: new Date(0),
      mode: 'date',
      isDark: false,
      onChange,
    });

    root.props.onChange({
      nativeEvent: {timestamp: 86_400_000, date: '1970-01-02T00:00:00.000Z', id: root.props.id},
    });

    expect(onChange).toHaveBeenCalledWith(new Date(86_400_000));
  });

  it("passes a gradient's stops to the native view", () => {
    const view = renderView('Gradient', {colors: ['#000000', '#FFFFFF'], locations: [0, 1]});

    expect(JSON.stringify(view.toJSON())).toContain('"locations":[0,1]');
  });
});
