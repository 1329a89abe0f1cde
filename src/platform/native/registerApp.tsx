import {AppRegistry} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import {name as appName} from '../../../app.json';
import {App} from '../../App';
import {type AppRuntime, getAppRuntime} from '../../services/AppRuntime';
import type {PlatformAdapters} from '../adapters';

/** Android runs this task for a background fetch that occurs after the user has closed the app. */
function registerHeadlessFetch(runtime: AppRuntime): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout: hasTimedOut}) => {
    try {
      if (!hasTimedOut) {
        const services = await runtime.loadServices();
        await services?.connections.syncInBackground();
      }
    } finally {
      BackgroundFetch.finish(taskId);
    }
  });
}

/** Starts the services at once, because a launch by the watch or a background fetch mounts no UI. */
export function registerApp(adapters: PlatformAdapters): void {
  registerHeadlessFetch(getAppRuntime(adapters));
  AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
}
