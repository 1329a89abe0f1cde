import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Covered screens stay mounted, so only the focused one may style the status bar. */
export function FocusedStatusBar({isOnDark}: {isOnDark: boolean}) {
  return useIsFocused() ? (
    <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
