import {scaleLinear} from 'd3-scale';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {AppMap} from '../../components/AppMap';
import {
  buildPositionMarker,
  buildStartMarker,
  buildTrackPolylines,
} from '../../components/mapShapes';
import type {ChartSample} from '../../domain/analysis/chartSamples';
import type {DistanceMarker} from '../../domain/analysis/trackGeometry';
import type {WorkoutAnalysis} from '../../domain/analysis/workoutAnalysis';
import {decodeSummaryPolyline} from '../../domain/polyline';
import type {Workout} from '../../domain/workout';
import type {MapMarker, MapViewProps} from '../../platform/mapView';
import {BRAND_COLORS} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

const {amber, blue, green, ink, navy, sky, violet, white} = BRAND_COLORS;
const LIGHT_PACE_SCALE = scaleLinear([0, 0.5, 1], [navy, blue, sky]);
const DARK_PACE_SCALE = scaleLinear([0, 0.5, 1], [violet, sky, green]);

export interface WorkoutMapProps extends Pick<MapViewProps, 'padding' | 'isInteractive'> {
  workout: Workout;
  /** Without it, the map shows the workout's summary polyline. */
  analysis: WorkoutAnalysis | null;
  cursor?: ChartSample;
}

export function usePaceColorScale(): (relativeSpeed: number) => string {
  return useTheme().isDark ? DARK_PACE_SCALE : LIGHT_PACE_SCALE;
}

function buildDistanceMapMarker({distance, coordinate}: DistanceMarker): MapMarker {
  const label = String(distance);
  return {id: `distance-${label}`, coordinate, label, size: 22, fillColor: ink, borderColor: white};
}

export function WorkoutMap({workout, analysis, cursor, ...mapProps}: WorkoutMapProps) {
  const getPaceColor = usePaceColorScale();
  const {summaryPolyline} = workout;
  const segments = useMemo(
    () => (summaryPolyline ? decodeSummaryPolyline(summaryPolyline) : []),
    [summaryPolyline],
  );
  const coordinates = useMemo(() => segments.flat(), [segments]);
  const polylines = useMemo(
    () =>
      analysis?.paceSegments.flatMap((segment, index) =>
        buildTrackPolylines(
          [segment.coordinates],
          getPaceColor(segment.relativeSpeed),
          `pace-${index}`,
        ),
      ) ?? buildTrackPolylines(segments, getPaceColor(0.5)),
    [analysis, segments, getPaceColor],
  );
  const markers = useMemo(
    () => [
      ...(analysis?.distanceMarkers.map(buildDistanceMapMarker) ?? []),
      ...coordinates.slice(0, 1).map(buildStartMarker),
      ...(cursor?.coordinate
        ? [{...buildPositionMarker(cursor.coordinate), fillColor: amber}]
        : []),
    ],
    [analysis, coordinates, cursor],
  );
  return (
    <AppMap
      {...mapProps}
      polylines={polylines}
      markers={markers}
      fitCoordinates={coordinates}
      style={StyleSheet.absoluteFill}
    />
  );
}
