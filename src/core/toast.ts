import {AccessibilityInfo, Platform} from 'react-native';
import Toast from 'react-native-toast-message';

import {describeError} from './errorText';

function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({type, text1: message});
  // iOS ignores the toast's `aria-live`.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

export function showSuccessMessage(message: string): void {
  showToast('success', message);
}

export function showErrorMessage(message: string): void {
  showToast('error', message);
}

export function showErrorToast(error: unknown): void {
  showErrorMessage(describeError(error));
}
