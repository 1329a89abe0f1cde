import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type {RootStackParamList} from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // Screens draw their own header.
  headerShown: false,
  // From iOS 26 the default is true, and then dragging a slider or a chart's cursor navigates back.
  fullScreenGestureEnabled: false,
};

/** Not a native modal presentation, which on iOS would cover dialogs and toasts. */
export const COVER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
