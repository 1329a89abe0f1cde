import {useTranslation} from 'react-i18next';

import {LockedCard} from '../LockedCard';
import {StackedZoneBar} from './StackedZoneBar';

const PREVIEW_DURATIONS_S = {1: 240, 2: 900, 3: 660, 4: 360, 5: 120};

export function LockedZonesCard() {
  const {t} = useTranslation();
  return (
    <LockedCard feature="zones" title={t('zones.timeInZones')} message={t('zones.locked')}>
      <StackedZoneBar durationsS={PREVIEW_DURATIONS_S} />
    </LockedCard>
  );
}
