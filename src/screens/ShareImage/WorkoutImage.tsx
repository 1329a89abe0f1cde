import {compact} from 'lodash';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {
  Circle,
  Defs,
  G,
  Image,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
  TSpan,
} from 'react-native-svg';

import {buildSvgPath} from '../../components/svgPath';
import {getActivityType, usesPace} from '../../domain/activityCatalog';
import type {Coordinate} from '../../domain/geo';
import {calculateAverageSpeedMps, type Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {BRAND_COLORS} from '../../theme/colors';
import {FONTS, NUMERAL_STYLE} from '../../theme/typography';
import {
  buildMeasurement,
  formatDuration,
  formatElevation,
  formatPaceOrSpeed,
  formatWorkoutDistance,
} from '../../utils/format';

const WIDTH = 360;
export const IMAGE_HEIGHTS = {square: 360, tall: 640};
const MARGIN = 26;
const HEADER_HEIGHT = 58;
const METRICS_HEIGHT = 140;

export type ImageFormat = keyof typeof IMAGE_HEIGHTS;

interface WorkoutImageProps {
  ref: Ref<Svg>;
  workout: Workout;
  polylines: Coordinate[][];
  photoUri?: string;
  format: ImageFormat;
  /** On screen. The shared file has the screen's pixel density. */
  width: number;
}

function Background({height, photoUri}: {height: number; photoUri?: string}) {
  const {navy, blue, sky, ink} = BRAND_COLORS;
  return (
    <>
      <Defs>
        <LinearGradient id="brand" x1="0" y1="0" x2="0.5" y2="1">
          <Stop offset="0" stopColor={navy} />
          <Stop offset="0.8" stopColor={blue} />
          <Stop offset="1" stopColor={sky} />
        </LinearGradient>
        <LinearGradient id="shade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ink} stopOpacity={0.3} />
          <Stop offset="1" stopColor={ink} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      {photoUri && (
        <Image href={photoUri} width={WIDTH} height={height} preserveAspectRatio="xMidYMid slice" />
      )}
      <Rect width={WIDTH} height={height} fill={photoUri ? 'url(#shade)' : 'url(#brand)'} />
    </>
  );
}

function Metrics({workout, y}: {workout: Workout; y: number}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {activityTypeId, distanceM, movingS, elevGainM} = workout;
  const speedMps = calculateAverageSpeedMps(workout);
  const speed = formatPaceOrSpeed(speedMps, activityTypeId, units);
  const duration = buildMeasurement(formatDuration(movingS));
  const headline = distanceM ? formatWorkoutDistance(distanceM, activityTypeId, units) : duration;
  const stats = compact([
    distanceM && {label: t('metrics.time'), text: duration.text},
    speedMps && {
      label: `${t(usesPace(activityTypeId) ? 'metrics.pace' : 'metrics.speed')} ${speed.unit}`,
      text: speed.value,
    },
    elevGainM && {label: t('shareImage.climb'), text: formatElevation(elevGainM, units).text},
  ]);
  return (
    <G transform={`translate(${MARGIN} ${y})`} fill={BRAND_COLORS.white}>
      <Text y={56} fontFamily={NUMERAL_STYLE.fontFamily} fontSize={62}>
        <TSpan>{headline.value}</TSpan>
        <TSpan dx={6} fontFamily={FONTS.semiBold} fontSize={18}>
          {headline.unit}
        </TSpan>
      </Text>
      {stats.length === 0 && (
        <Text y={92} fontFamily={FONTS.semiBold} fontSize={20}>
          {getActivityType(activityTypeId).name}
        </Text>
      )}
      {stats.map(({label, text}, index) => (
        <G key={label} transform={`translate(${index * 108} 0)`}>
          <Text y={92} fontFamily={NUMERAL_STYLE.fontFamily} fontSize={22}>
            {text}
          </Text>
          <Text y={112} fontFamily={FONTS.regular} fontSize={13}>
            {label}
          </Text>
        </G>
      ))}
    </G>
  );
}

/** The polylines and the metrics, without a basemap. */
export function WorkoutImage({
  ref,
  workout,
  polylines,
  photoUri,
  format,
  width,
}: WorkoutImageProps) {
  const {t} = useTranslation();
  const height = IMAGE_HEIGHTS[format];
  const lineBox = {width: WIDTH - 2 * MARGIN, height: height - HEADER_HEIGHT - METRICS_HEIGHT - 12};
  const lineProps = {
    fill: 'none',
    stroke: BRAND_COLORS.white,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg
      ref={ref}
      width={width}
      height={(width * height) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${height}`}>
      <Background height={height} photoUri={photoUri} />
      <G transform={`translate(${MARGIN} 20)`}>
        <Path {...lineProps} d="M3 12l6 14 7-13 6 13 5-14" strokeWidth={4.2} />
        <Circle cx={28.6} cy={5.4} r={3} fill={BRAND_COLORS.green} />
        <Text x={40} y={24} fill={BRAND_COLORS.white} fontFamily={FONTS.semiBold} fontSize={16}>
          {t('shareImage.brand')}
        </Text>
      </G>
      {polylines.length > 0 && (
        <Path
          {...lineProps}
          d={buildSvgPath(polylines, lineBox, 0.94)}
          strokeWidth={5}
          transform={`translate(${MARGIN} ${HEADER_HEIGHT})`}
        />
      )}
      <Metrics workout={workout} y={height - METRICS_HEIGHT} />
    </Svg>
  );
}
