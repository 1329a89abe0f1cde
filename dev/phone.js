/** The entry point of debug builds: the phone's own capabilities, with fake outside services. */
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createNativeAdapters} from '../src/platform/native/createNativeAdapters';

// SLOT: pass in the fakes for billing and push.
const adapters = createNativeAdapters();

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
