import {AppState, type AppStateStatus} from 'react-native';

/** The states through which each system takes an app when the screen is locked. */
export const LOCK_SEQUENCES: Record<string, AppStateStatus[]> = {
  ios: ['inactive', 'background'],
  android: ['background'],
};

/** Makes the preset's `AppState` deliver changes. Returns the function that causes them. */
export function installAppState(initialState: AppStateStatus = 'active', appState = AppState) {
  const listeners = new Set<(state: AppStateStatus) => void>();
  appState.currentState = initialState;
  jest.mocked(appState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return (...states: AppStateStatus[]) => {
    for (const state of states) {
      appState.currentState = state;
      [...listeners].forEach(listener => listener(state));
    }
  };
}
