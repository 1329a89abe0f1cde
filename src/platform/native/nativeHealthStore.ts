import {Platform} from 'react-native';

import type {HealthStore} from '../healthStore';
import * as healthConnect from './health/healthConnect';
import * as healthKit from './health/healthKit';

// Each library can be imported on the other platform, as long as it is not called.
const implementation = Platform.OS === 'ios' ? healthKit : healthConnect;

export const {checkHealthPermission, requestHealthPermission} = implementation;

export const nativeHealthStore: HealthStore = implementation.healthStore;
