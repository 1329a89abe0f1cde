import {memo, useMemo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppMap} from '../../components/AppMap';
import {
  buildPositionMarker,
  buildStartMarker,
  buildTrackPolylines,
} from '../../components/mapShapes';
import type {Coordinate} from '../../domain/geo';
import {decodeSummaryPolyline} from '../../domain/polyline';
import {SIZES} from '../../theme/sizes';
import {useTheme} from '../../theme/useTheme';

const MAP_HEIGHT_FRACTION = 0.27;

interface TrimMapProps {
  untrimmedPolyline: string | null;
  keptPolyline: string | null;
}

function decodeSegments(polyline: string | null): Coordinate[][] {
  return polyline ? decodeSummaryPolyline(polyline) : [];
}

/** The kept part of the track above the whole of it. */
export const TrimMap = memo(function TrimPreviewMap({
  untrimmedPolyline,
  keptPolyline,
}: TrimMapProps) {
  const {colors} = useTheme();
  const height = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const fitCoordinates = useMemo(
    () => decodeSegments(untrimmedPolyline).flat(),
    [untrimmedPolyline],
  );
  const keptSegments = decodeSegments(keptPolyline);
  const keptCoordinates = keptSegments.flat();
  return (
    <AppMap
      polylines={[
        ...buildTrackPolylines(decodeSegments(untrimmedPolyline), colors.controlOff, 'untrimmed'),
        ...buildTrackPolylines(keptSegments, colors.primary),
      ]}
      markers={[
        ...keptCoordinates.slice(-1).map(buildPositionMarker),
        ...keptCoordinates.slice(0, 1).map(buildStartMarker),
      ]}
      fitCoordinates={fitCoordinates}
      isInteractive={false}
      style={[styles.map, {height}]}
    />
  );
});

const styles = StyleSheet.create({
  map: {overflow: 'hidden', borderRadius: SIZES.cardRadius},
});
