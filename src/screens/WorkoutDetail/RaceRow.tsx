import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {formatRaceResult} from '../../utils/progressText';
import {RaceForm} from './RaceForm';

export function RaceRow({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const {race} = workout;
  return (
    <>
      <ListRow
        icon="flag-checkered"
        title={race ? formatRaceResult(race, units) : t('race.mark')}
        subtitle={t(race ? 'race.official' : 'race.markHint')}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet title={t('race.title')} isVisible={isSheetOpen} onClose={closeSheet}>
        <RaceForm workout={workout} onClose={closeSheet} />
      </BottomSheet>
    </>
  );
}
