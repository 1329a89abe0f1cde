import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import {decodeSummaryPolyline} from '../domain/polyline';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';
import {buildSvgPath} from './svgPath';

const DRAWING_FRACTION = 0.72;

interface PolylineThumbnailProps {
  /** A route's polyline or a workout's summary polyline. */
  polyline: string | null;
  /** Shown when there is no polyline. */
  icon?: IconName;
  size?: number;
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
            d={buildSvgPath(
              decodeSummaryPolyline(polyline),
              {width: size, height: size},
              DRAWING_FRACTION,
            )}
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
