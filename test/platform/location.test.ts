import {Platform} from 'react-native';

import {LOCK_SEQUENCES} from '../support/appState';
import {describeOn, loadNativeAdapters} from './nativeModules';

const COORDS = {latitude: 60.17, longitude: 24.94, accuracy: 4, altitude: 12, altitudeAccuracy: 3};
const POSITION_UNAVAILABLE = 2;

function watchLocation(appState?: string) {
  const native = loadNativeAdapters(appState);
  const listener = {onFix: jest.fn(), onUnavailable: jest.fn()};
  return {
    ...native,
    listener,
    unsubscribe: native.adapters.location.watchLocation(listener),
    emitFix: (coords = {}) =>
      native.emitEvent('geolocationDidChange', {timestamp: 1000, coords: {...COORDS, ...coords}}),
    emitError: (code: number) => native.emitEvent('geolocationError', {code}),
    listDialogFlags: () =>
      native.RNFusedLocation.startObserving.mock.calls.map(
        ([options]) => options.showLocationDialog,
      ),
  };
}

it('delivers a fix', () => {
  const {emitFix, listener} = watchLocation();

  emitFix();

  expect(listener.onFix).toHaveBeenCalledWith({
    t: 1000,
    lat: 60.17,
    lng: 24.94,
    altM: 12,
    accuracyM: 4,
  });
});

it.each([{altitude: 0}, {altitudeAccuracy: -1}])('has no altitude for %j', coords => {
  const {emitFix, listener} = watchLocation();

  emitFix(coords);

  expect(listener.onFix.mock.calls[0][0].altM).toBeNull();
});

it('keeps one request running from the countdown through a lock to the recording', () => {
  const {adapters, RNFusedLocation, setAppState, unsubscribe} = watchLocation();

  setAppState(...LOCK_SEQUENCES[Platform.OS]);
  adapters.location.watchLocation({onFix() {}, onUnavailable() {}});
  unsubscribe();

  expect(RNFusedLocation.startObserving).toHaveBeenCalledTimes(1);
  expect(RNFusedLocation.stopObserving).not.toHaveBeenCalled();
});

it('stops the request with the last listener', () => {
  const {RNFusedLocation, unsubscribe} = watchLocation();

  unsubscribe();

  expect(RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
});

it('retries a failed request on the return from the settings', () => {
  const {emitError, setAppState, listDialogFlags} = watchLocation();
  emitError(1);

  setAppState(...LOCK_SEQUENCES[Platform.OS], 'active');

  expect(listDialogFlags()).toEqual([true, false]);
});

describeOn('android', 'the "turn on location" dialog', () => {
  /** The dialog backgrounds the app, so the screen unsubscribes and later subscribes again. */
  function declineDialog() {
    const native = watchLocation();
    native.setAppState('background');
    native.unsubscribe();
    native.emitError(POSITION_UNAVAILABLE);
    native.setAppState('active');
    return {...native, unsubscribe: native.adapters.location.watchLocation(native.listener)};
  }

  it('does not return after "No thanks"', () => {
    expect(declineDialog().listDialogFlags()).toEqual([true, false]);
  });

  it('is offered again once location has worked', () => {
    const {adapters, listener, emitFix, unsubscribe, listDialogFlags} = declineDialog();
    emitFix();
    unsubscribe();

    adapters.location.watchLocation(listener);

    expect(listDialogFlags()).toEqual([true, false, true]);
  });

  it('is not offered from the background', () => {
    expect(watchLocation('background').listDialogFlags()).toEqual([false]);
  });
});

describeOn('ios', 'Core Location', () => {
  it('does not report a momentary loss of signal as unavailable', () => {
    const {emitError, listener} = watchLocation();

    emitError(POSITION_UNAVAILABLE);

    expect(listener.onUnavailable).not.toHaveBeenCalled();
  });

  it('drops a fix with a negative accuracy', () => {
    const {emitFix, listener} = watchLocation();

    emitFix({accuracy: -1});

    expect(listener.onFix).not.toHaveBeenCalled();
  });
});
