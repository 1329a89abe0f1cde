import {createContext} from 'react';

import {useRequiredContext} from '../core/contexts';
import {type Athlete, getVoiceSettings, type VoiceSettings} from '../domain/athlete';
import {useUpdateUser} from '../queries/users';

export const AthleteContext = createContext<Athlete | null>(null);

/** The signed-in user. Available on every screen after profile setup. */
export function useAthlete(): Athlete {
  return useRequiredContext(AthleteContext, 'AthleteContext');
}

export function useVoiceSettings(): [VoiceSettings, (changes: Partial<VoiceSettings>) => void] {
  const voiceSettings = getVoiceSettings(useAthlete());
  const updateUser = useUpdateUser();
  return [voiceSettings, changes => updateUser({voiceSettings: changes})];
}
