import BackgroundFetchModule from 'react-native-background-fetch';

import type {BackgroundFetch} from '../backgroundFetch';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  // Android: keep running after the app is closed, through the headless task in registerApp.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const nativeBackgroundFetch: BackgroundFetch = {
  scheduleTask(task) {
    BackgroundFetchModule.configure(
      FETCH_CONFIG,
      taskId => task().finally(() => BackgroundFetchModule.finish(taskId)),
      taskId => BackgroundFetchModule.finish(taskId),
    ).catch(() => {
      // The user has disabled Background App Refresh; the app still syncs in the foreground.
    });
    return () => BackgroundFetchModule.stop();
  },
};
