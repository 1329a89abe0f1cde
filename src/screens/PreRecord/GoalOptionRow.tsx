import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import {listGoalKinds} from '../../domain/goals';
import {useAthlete} from '../../hooks/useAthlete';
import {usePremium, usePremiumAction} from '../../hooks/usePremium';
import {describeGoal} from '../../utils/goalText';
import {GoalEditor} from './GoalEditor';
import type {RecordingOptionProps} from './optionProps';

export function GoalOptionRow({options, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {isPremium} = usePremium();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = usePremiumAction('goals', () => setIsSheetOpen(true));
  const {goal, activityTypeId} = options;
  const hint = goal ? describeGoal(goal, units) : t('goals.noGoalHint');

  // A change of activity, or the expiry of Premium, can rule out the chosen goal.
  useEffect(() => {
    if (goal && !(isPremium && listGoalKinds(activityTypeId).includes(goal.kind))) {
      onChange({goal: null});
    }
  }, [goal, isPremium, activityTypeId, onChange]);

  return (
    <>
      <ListRow
        icon="flag-checkered"
        title={t('goals.title')}
        subtitle={isPremium ? hint : t('premium.lockedHint', {hint})}
        onPress={openSheet}
      />
      <BottomSheet
        title={t('goals.sheetTitle')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <GoalEditor
          options={options}
          onChange={changes => {
            onChange(changes);
            setIsSheetOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
