import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

import {hasPremium} from '../domain/athlete';
import {useAthlete} from './useAthlete';
import {useClockValue} from './useClockValue';
import {useRecording} from './useRecording';

export type PremiumFeature = 'liveTracking' | 'adaptivePlans' | 'goals' | 'zones' | 'shoes';

interface PremiumGate {
  isPremium: boolean;
  /** Judged at the start of the recording in progress, which an expiry never interrupts. */
  isRecordingPremium: boolean;
  /** Returns true for a premium user. Otherwise it opens Premium, led by `feature`. */
  requirePremium(feature: PremiumFeature): boolean;
}

/** The app's only premium gate. It reads the cached profile, so it works offline. */
export function usePremium(): PremiumGate {
  const navigation = useNavigation();
  const athlete = useAthlete();
  const isPremium = useClockValue(timeMs => hasPremium(athlete, timeMs));
  const isRecordingPremium = useRecording(({startAt}) => hasPremium(athlete, Date.parse(startAt)));
  return {
    isPremium,
    isRecordingPremium: isRecordingPremium ?? false,
    requirePremium: feature => {
      if (!isPremium) {
        navigation.navigate('Premium', {feature});
      }
      return isPremium;
    },
  };
}

/** Returns a handler that runs `action` at once, or when the user returns from buying Premium. */
export function usePremiumAction(feature: PremiumFeature, action: () => void): () => void {
  const {isPremium, requirePremium} = usePremium();
  const isFocused = useIsFocused();
  const isPendingRef = useRef(false);
  const resumeAction = useEffectEvent(() => {
    if (isPendingRef.current && isPremium) {
      action();
    }
    isPendingRef.current = false;
  });

  useEffect(() => {
    if (isFocused) {
      resumeAction();
    }
  }, [isFocused]);

  return () => {
    if (requirePremium(feature)) {
      action();
    } else {
      isPendingRef.current = true;
    }
  };
}
