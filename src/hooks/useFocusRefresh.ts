import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppState} from 'react-native';

/**
 * Calls `refresh` when the screen gains focus, and every `intervalMs` while it is on show.
 * A tab stays mounted, so showing it again would not refetch by itself.
 */
export function useFocusRefresh(refresh: () => void, intervalMs: number): void {
  useFocusEffect(
    useCallback(() => {
      refresh();
      const timer = setInterval(() => {
        if (AppState.currentState !== 'background') {
          refresh();
        }
      }, intervalMs);
      return () => clearInterval(timer);
    }, [refresh, intervalMs]),
  );
}
