import {useTranslation} from 'react-i18next';

import {useAthlete} from '../../hooks/useAthlete';
import type {Records} from '../../services/api/records.api';
import {formatDuration, formatPace, splitDuration} from '../../utils/format';
import {type StatTile, StatTiles} from '../StatTiles';

/** "3:24", for a range in which seconds would be false precision. */
function formatHoursClock(durationS: number): string {
  const {hours, minutes} = splitDuration(Math.round(durationS / 60) * 60);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

export function PredictionTiles({
  predictions,
  hasPaces,
}: Pick<Records, 'predictions'> & {hasPaces?: boolean}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const tiles = predictions.map(({raceDistance, distanceM, durationS, maxDurationS}): StatTile => {
    const pace = formatPace(distanceM / durationS, units);
    const paceText = maxDurationS
      ? `${pace.value}–${formatPace(distanceM / maxDurationS, units).text}`
      : pace.text;
    return {
      label: t(`records.shortName.${raceDistance}`),
      value: maxDurationS
        ? `${formatHoursClock(durationS)}–${formatHoursClock(maxDurationS)}`
        : formatDuration(durationS),
      detail: hasPaces ? paceText : undefined,
    };
  });
  return <StatTiles tiles={tiles} minWidth={hasPaces ? '48%' : undefined} />;
}
