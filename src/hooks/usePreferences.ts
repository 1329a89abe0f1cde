import {useStore} from 'zustand';

import {useServices} from '../core/contexts';
import type {Preferences} from '../core/preferences';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const {preferences} = useServices();
  return [useStore(preferences), preferences.setState];
}
