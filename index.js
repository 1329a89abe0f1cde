import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';

const adapters = createNativeAdapters();

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
