import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type {RootStackParamList} from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** Screens draw their own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};

/** Not a native modal presentation, which on iOS would cover dialogs and toasts. */
export const COVER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
