import {useTranslation} from 'react-i18next';

import {isPlausibleSpeed} from '../../domain/plausibleSpeed';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {formatPaceOrSpeed} from '../../utils/format';
import {parseWorkoutValues, type WorkoutFormValues} from './workoutForm';

/** Resolves to true at once for a plausible distance and duration, and otherwise asks. */
export function usePaceConfirmation(): (values: WorkoutFormValues) => Promise<boolean> {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const requestConfirmation = useConfirmation();
  return async values => {
    const {activityTypeId, distanceM, movingS} = parseWorkoutValues(values, units);
    if (distanceM === null || isPlausibleSpeed(activityTypeId, distanceM, movingS)) {
      return true;
    }
    return requestConfirmation({
      title: t('workoutForm.implausibleTitle'),
      message: t('workoutForm.implausibleMessage', {
        pace: formatPaceOrSpeed(distanceM / movingS, activityTypeId, units).text,
      }),
      confirmLabel: t('saveWorkout.saveAnyway'),
    });
  };
}
