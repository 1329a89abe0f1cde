import {describeOn, loadNativeAdapters} from './nativeModules';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

describeOn('android', 'permissions', () => {
  it('counts approximate location as denied', async () => {
    const {adapters, RNPermissions} = loadNativeAdapters();
    RNPermissions.requestMultiple.mockResolvedValue({
      [FINE_LOCATION]: 'denied',
      [COARSE_LOCATION]: 'granted',
    });

    expect(await adapters.permissions.requestPermission('location')).toBe('denied');
    expect(RNPermissions.requestMultiple).toHaveBeenCalledWith([FINE_LOCATION, COARSE_LOCATION]);
  });

  it('remembers a blocked request, which a check reports as denied', async () => {
    const {adapters, RNPermissions} = loadNativeAdapters();
    RNPermissions.requestMultiple.mockResolvedValue({[FINE_LOCATION]: 'blocked'});
    RNPermissions.check.mockResolvedValue('denied');

    await adapters.permissions.requestPermission('location');

    expect(await adapters.permissions.checkPermission('location')).toBe('blocked');
  });

  it("reports Battery Saver's location mode apart from battery optimization", async () => {
    const {adapters, AppSystem, NotifeeApiModule} = loadNativeAdapters();
    AppSystem.isLocationPowerSaved.mockReturnValue(true);
    NotifeeApiModule.isBatteryOptimizationEnabled.mockResolvedValue(false);

    expect(await adapters.permissions.isLocationPowerSaved()).toBe(true);
    expect(await adapters.permissions.isBatteryRestricted()).toBe(false);
  });
});

describeOn('ios', 'permissions', () => {
  it.each([
    ['full', 'granted'],
    ['reduced', 'denied'],
  ])('counts %s accuracy as %s', async (accuracy, expectedStatus) => {
    const {adapters, RNPermissions} = loadNativeAdapters();
    RNPermissions.check.mockResolvedValue('granted');
    RNPermissions.checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await adapters.permissions.checkPermission('location')).toBe(expectedStatus);
  });

  it('counts provisional notifications as granted', async () => {
    const {adapters, RNPermissions} = loadNativeAdapters();
    RNPermissions.checkNotifications.mockResolvedValue({status: 'limited', settings: {}});

    expect(await adapters.permissions.checkPermission('notifications')).toBe('granted');
  });

  it('has no battery restriction', async () => {
    expect(await loadNativeAdapters().adapters.permissions.isBatteryRestricted()).toBe(false);
  });
});
