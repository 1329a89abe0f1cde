import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import {buildTemplateSession, estimateStep} from '../../domain/steps/blocks';
import type {WorkoutStep, WorkoutTemplate} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import {usePremium} from '../../hooks/usePremium';
import {useRunningSpeed} from '../../hooks/useRunningSpeed';
import {formatRoundedDuration, formatShortDistance} from '../../utils/format';

/** Returns a function that opens Pre-record with a workout chosen. */
export function useStartTemplate(): (template: Pick<WorkoutTemplate, 'name' | 'blocks'>) => void {
  const navigation = useNavigation();
  const {isPremium} = usePremium();
  return template =>
    navigation.navigate(
      'PreRecord',
      {planSession: buildTemplateSession(template, isPremium)},
      {pop: true, merge: true},
    );
}

/** Returns a function that gives "About 11 km · 57 min", at the user's usual speed. */
export function useEstimateFormatter(): (steps: WorkoutStep[]) => string {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {speedMps} = useRunningSpeed();
  return steps => {
    const estimates = steps.map(step => estimateStep(step, speedMps));
    return t('templates.estimate', {
      distance: formatShortDistance(sumBy(estimates, 'distanceM'), units).text,
      duration: formatRoundedDuration(sumBy(estimates, 'durationS')).text,
    });
  };
}
