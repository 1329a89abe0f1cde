import {flushPromises} from '../support/flushPromises';
import {describeOn, loadNativeAdapters} from './nativeModules';

const SERVICE_OPTIONS = {title: 'Run', body: 'Recording', usesLocation: true};
const HEALTH_TYPE = 256;
const LOCATION_TYPE = 8;

it('finishes a background fetch after its task', async () => {
  const {adapters, emitEvent, RNBackgroundFetch} = loadNativeAdapters();
  adapters.backgroundFetch.scheduleTask(async () => {});

  emitEvent('fetch', {taskId: 'refresh', timeout: false});
  await flushPromises();

  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

describeOn('android', 'the foreground service', () => {
  it.each([
    ['granted', [HEALTH_TYPE, LOCATION_TYPE]],
    ['denied', [HEALTH_TYPE]],
  ])('with location %s has the types %j', async (status, expectedTypes) => {
    const {adapters, RNPermissions, NotifeeApiModule} = loadNativeAdapters();
    RNPermissions.check.mockResolvedValue(status);

    await adapters.foregroundService.startService(SERVICE_OPTIONS);

    expect(NotifeeApiModule.displayNotification.mock.calls[0][0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: expectedTypes,
    });
  });

  it('holds the task that keeps timers running until it stops', async () => {
    const {adapters, runHeadlessTask} = loadNativeAdapters();
    const onTaskEnd = jest.fn();
    await adapters.foregroundService.startService(SERVICE_OPTIONS);
    runHeadlessTask(/foreground-service/, {}).then(onTaskEnd);
    await flushPromises();
    expect(onTaskEnd).not.toHaveBeenCalled();

    await adapters.foregroundService.stopService();

    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('releases the wake lock when it is stopped during its start', async () => {
    const {adapters, AppSystem} = loadNativeAdapters();

    adapters.foregroundService.startService(SERVICE_OPTIONS);
    await adapters.foregroundService.stopService();

    expect(AppSystem.setWakeLock.mock.calls).toEqual([[true], [false]]);
  });
});

describeOn('android', 'a headless fetch', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])('with timeout %s runs the task %d times, and finishes', async (timeout, expectedCount) => {
    const {runHeadlessTask, RNBackgroundFetch} = loadNativeAdapters('background');
    const task = jest.fn();
    require('../../src/platform/native/nativeBackgroundFetch').registerHeadlessFetch(task);

    await runHeadlessTask(/BackgroundFetch/, {taskId: 'refresh', timeout});

    expect(task).toHaveBeenCalledTimes(expectedCount);
    expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('refresh');
  });
});

describeOn('ios', 'the foreground service', () => {
  it('shows no notification', async () => {
    const {adapters, NotifeeApiModule} = loadNativeAdapters();

    await adapters.foregroundService.startService(SERVICE_OPTIONS);

    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
  });
});
