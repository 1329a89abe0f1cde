import BackgroundFetchModule from 'react-native-background-fetch';

import type {BackgroundFetch} from '../backgroundFetch';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  // Android: keep running after the app is closed, through `registerHeadlessFetch`.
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

/** Android runs `task` for a background fetch that occurs after the user has closed the app. */
export function registerHeadlessFetch(task: () => Promise<void>): void {
  BackgroundFetchModule.registerHeadlessTask(async ({taskId, timeout: hasTimedOut}) => {
    try {
      if (!hasTimedOut) {
        await task();
      }
    } finally {
      BackgroundFetchModule.finish(taskId);
    }
  });
}
