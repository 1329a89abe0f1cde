import {line} from 'd3-shape';
import {max, min} from 'lodash';
import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import {projectToMeters} from '../domain/geo';
import {decodeSummaryPolyline} from '../domain/polyline';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';

const DRAWING_FRACTION = 0.72;

interface PolylineThumbnailProps {
  /** A route's polyline or a workout's summary polyline. */
  polyline: string | null;
  /** Shown when there is no polyline. */
  icon?: IconName;
  size?: number;
}

function buildSvgPath(polyline: string, size: number): string {
  const segments = decodeSummaryPolyline(polyline);
  const origin = segments[0]![0]!;
  const projectedSegments = segments.map(segment =>
    segment.map(point => projectToMeters(point, origin)),
  );
  const xValues = projectedSegments.flat().map(point => point.x);
  const yValues = projectedSegments.flat().map(point => point.y);
  const [minX, maxX, minY, maxY] = [min(xValues)!, max(xValues)!, min(yValues)!, max(yValues)!];
  const scale = (size * DRAWING_FRACTION) / Math.max(maxX - minX, maxY - minY, 1);
  const buildLine = line<{x: number; y: number}>(
    point => size / 2 + (point.x - (minX + maxX) / 2) * scale,
    point => size / 2 - (point.y - (minY + maxY) / 2) * scale,
  );
  return projectedSegments.map(segment => buildLine(segment)).join('');
}

export const PolylineThumbnail = memo(function Thumbnail({
  polyline,
  icon = 'map-marker-path',
  size = 52,
}: PolylineThumbnailProps) {
  const {colors} = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors.primaryTint,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={frame}>
      {polyline ? (
        <Svg width={size} height={size}>
          <Path
            d={buildSvgPath(polyline, size)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name={icon} size={size / 2} color="primary" />
      )}
    </Column>
  );
});
