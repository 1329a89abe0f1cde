import {curveBasis, line} from 'd3-shape';
import {clamp, range} from 'lodash';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../theme/useTheme';

const WIDTH = 320;
const HEIGHT = 52;
const MARGIN = 12;
const SAMPLE_COUNT = 40;

function getTrailPoint(fraction: number): [number, number] {
  return [
    MARGIN + fraction * (WIDTH - 2 * MARGIN),
    HEIGHT / 2 - 12 * Math.sin(fraction * 3.4 * Math.PI),
  ];
}

function buildTrailPath(endFraction: number): string {
  const points = range(SAMPLE_COUNT + 1).map(index =>
    getTrailPoint((endFraction * index) / SAMPLE_COUNT),
  );
  return line().curve(curveBasis)(points)!;
}

/** A winding line that is filled up to `fraction`. */
export function ProgressTrail({fraction}: {fraction: number}) {
  const {colors} = useTheme();
  const endFraction = clamp(fraction, 0, 1);
  const [x, y] = getTrailPoint(endFraction);
  const [finishX, finishY] = getTrailPoint(1);
  const lineProps = {fill: 'none', strokeWidth: 6, strokeLinecap: 'round'} as const;
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path {...lineProps} d={buildTrailPath(1)} stroke={colors.border} />
      <Path {...lineProps} d={buildTrailPath(endFraction)} stroke={colors.primary} />
      <Circle cx={finishX} cy={finishY} r={6} fill={colors.text} />
      <Circle cx={x} cy={y} r={9} fill={colors.success} stroke={colors.surface} strokeWidth={3} />
    </Svg>
  );
}
