import Toast from 'react-native-toast-message';

import {describeError} from './errorText';

export function showSuccessMessage(message: string): void {
  Toast.show({type: 'success', text1: message});
}

export function showErrorMessage(message: string): void {
  Toast.show({type: 'error', text1: message});
}

export function showErrorToast(error: unknown): void {
  showErrorMessage(describeError(error));
}
