import 'react-native-get-random-values';

import {createNativeAdapters} from './src/platform/native/createNativeAdapters';
import {registerApp} from './src/registerApp';

registerApp(createNativeAdapters());
