import {useTranslation} from 'react-i18next';

import {ElevationProfile} from '../../components/routes/ElevationProfile';
import {RouteStats} from '../../components/routes/RouteStats';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {MeasuredPolyline} from '../../domain/routes/route';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';

interface LoopChoiceProps {
  loops: MeasuredPolyline[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function LoopChoice({loops, selectedIndex, onSelect}: LoopChoiceProps) {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();
  const loop = loops[selectedIndex]!;
  return (
    <>
      {loops.length > 1 && (
        <SegmentedControl
          label={t('makeLoop.choice')}
          options={loops.map((_, index) => ({
            value: index,
            label: t('makeLoop.option', {number: index + 1}),
          }))}
          value={selectedIndex}
          onChange={onSelect}
        />
      )}
      <RouteStats {...loop} />
      {!(isShortWindow && loop.elevationProfileM) && <ElevationProfile route={loop} height={80} />}
    </>
  );
}
