import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {ZONE_COLORS} from '../../components/zones/zoneColors';
import {findZone} from '../../domain/heartRateZones';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {usePremium} from '../../hooks/usePremium';
import {useZoneBounds} from '../../hooks/useZoneBounds';

/** Inline text, for the start of the heart rate's label. */
export function CurrentZoneLabel({hr}: {hr: number | null}) {
  const {t} = useTranslation();
  const {isRecordingPremium} = usePremium();
  const {bounds} = useZoneBounds();
  const isNarrowWindow = useIsNarrowWindow();
  const zone = isRecordingPremium && hr !== null ? findZone(hr, bounds) : null;
  return (
    zone && (
      <>
        <AppText variant="captionStrong" color={ZONE_COLORS[zone]}>
          {t(isNarrowWindow ? 'zones.shortZone' : 'zones.zone', {zone})}
        </AppText>
        {' · '}
      </>
    )
  );
}
