import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useTheme} from '../../theme/useTheme';
import {
  ArchiveDrawing,
  BellDrawing,
  EnvelopeDrawing,
  PadlockDrawing,
  PeopleDrawing,
  ShieldDrawing,
} from './accountDrawings';
import {buildPalette} from './palette';
import {
  BrokenLinkDrawing,
  CloudDrawing,
  ConeDrawing,
  MagnifierDrawing,
  SignpostDrawing,
} from './statusDrawings';
import {
  CalendarDrawing,
  ChartDrawing,
  MapDrawing,
  MealDrawing,
  ShoeDrawing,
  StopwatchDrawing,
  SummitDrawing,
  TrophyDrawing,
} from './trainingDrawings';

const DRAWINGS = {
  workouts: ShoeDrawing,
  calendar: CalendarDrawing,
  progress: ChartDrawing,
  records: TrophyDrawing,
  intervals: StopwatchDrawing,
  challenge: SummitDrawing,
  map: MapDrawing,
  nutrition: MealDrawing,
  people: PeopleDrawing,
  notifications: BellDrawing,
  privacy: ShieldDrawing,
  mail: EnvelopeDrawing,
  password: PadlockDrawing,
  archive: ArchiveDrawing,
  search: MagnifierDrawing,
  missing: SignpostDrawing,
  brokenLink: BrokenLinkDrawing,
  offline: CloudDrawing,
  error: ConeDrawing,
};
const WIDTH = 220;
const HEIGHT = 120;
const BACKDROP_PATH = 'M8 68C4 30 48 2 112 2s102 22 100 58-44 58-104 58S11 100 8 68z';

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({name, width}: {name: IllustrationName; width?: number}) {
  const {colors} = useTheme();
  // On a small phone the full size would push the action out of view.
  const defaultScale = useIsShortWindow() ? 0.6 : 1;
  const scale = width ? width / WIDTH : defaultScale;
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={BACKDROP_PATH} fill={colors.primaryTint} />
        <G
          transform="translate(11 6) scale(0.9)"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round">
          <Drawing {...buildPalette(colors)} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {alignSelf: 'center', marginTop: 4},
});
