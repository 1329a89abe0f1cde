import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {ElevationProfile} from '../../components/routes/ElevationProfile';
import {RouteStats} from '../../components/routes/RouteStats';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {formatAlternativeKind, type LoopOption} from './loopOption';

interface LoopChoiceProps {
  loops: LoopOption[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function LoopChoice({loops, selectedIndex, onSelect}: LoopChoiceProps) {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();
  const loop = loops[selectedIndex]!;
  const alternativeKind = formatAlternativeKind(loop);
  return (
    <>
      {alternativeKind && (
        <Notice icon="repeat" message={t('makeLoop.alternativeNotice', {kind: alternativeKind})} />
      )}
      {loops.length > 1 && (
        <SegmentedControl
          label={t('makeLoop.choice')}
          options={loops.map((option, index) => ({
            value: index,
            label: formatAlternativeKind(option) ?? t('makeLoop.option', {number: index + 1}),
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
