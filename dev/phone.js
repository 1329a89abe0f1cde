/** The entry point of debug builds: the phone's own capabilities, with fake outside services. */
import 'react-native-get-random-values';

import {createNativeAdapters} from '../src/platform/native/createNativeAdapters';
import {registerApp} from '../src/registerApp';
import {FakeBilling} from './fakes/FakeBilling';
import {FakePush} from './fakes/FakePush';

const adapters = createNativeAdapters();

registerApp({...adapters, billing: new FakeBilling(adapters), push: new FakePush(adapters)});
