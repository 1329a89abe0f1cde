import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {App} from './App';
import type {PlatformAdapters} from './platform/adapters';
import {registerHeadlessFetch} from './platform/native/nativeBackgroundFetch';
import {getAppRuntime} from './runtime/AppRuntime';

/** Starts the services at once, because a launch by the watch or a background fetch mounts no UI. */
export function registerApp(adapters: PlatformAdapters): void {
  const runtime = getAppRuntime(adapters);
  registerHeadlessFetch(async () => (await runtime.loadServices())?.connections.syncInBackground());
  AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
}
