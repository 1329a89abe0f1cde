import {useNavigation} from '@react-navigation/native';

import {hasPremium} from '../domain/athlete';
import {useAthlete} from './useAthlete';
import {useClockValue} from './useClockValue';

export type PremiumFeature = 'liveTracking' | 'adaptivePlans' | 'goals' | 'zones' | 'shoes';

interface PremiumGate {
  isPremium: boolean;
  /** Returns true for a premium user. Otherwise it opens Premium, led by `feature`. */
  requirePremium(feature: PremiumFeature): boolean;
}

/** The app's only premium gate. It reads the cached profile, so it works offline. */
export function usePremium(): PremiumGate {
  const navigation = useNavigation();
  const athlete = useAthlete();
  const isPremium = useClockValue(timeMs => hasPremium(athlete, timeMs));
  return {
    isPremium,
    requirePremium: feature => {
      if (!isPremium) {
        navigation.navigate('Premium', {feature});
      }
      return isPremium;
    },
  };
}
