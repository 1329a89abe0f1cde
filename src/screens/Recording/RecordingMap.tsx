import {compact} from 'lodash';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import useAppState from 'react-native-appstate-hook';

import {AppMap, buildPositionMarker, buildTrackPolylines} from '../../components/AppMap';
import {decodePolyline} from '../../domain/polyline';
import {useRecording} from '../../hooks/useRecording';
import {DARK_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';

/** Subscribes to positions only, so a tick of the clock does not re-render it. */
function TraceMap() {
  const trace = useRecording(snapshot => snapshot.polylines) ?? [];
  const position = useRecording(snapshot => snapshot.position);
  const routePolyline = useRecording(snapshot => snapshot.options.route?.polyline);
  const routeSegments = useMemo(
    () => (routePolyline ? [decodePolyline(routePolyline)] : []),
    [routePolyline],
  );
  // On a route the runner needs the next turn, so the camera follows them instead of fitting all.
  const fittedTrace = routePolyline && position ? [] : trace.flat();
  return (
    <AppMap
      polylines={[
        ...buildTrackPolylines(routeSegments, DARK_COLORS.textMuted, 'route'),
        ...buildTrackPolylines(trace, DARK_COLORS.primary),
      ]}
      markers={position ? [buildPositionMarker(position)] : []}
      fitCoordinates={compact([...fittedTrace, position])}
      isInteractive={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function RecordingMap() {
  const {appState} = useAppState({});
  // Drawing a map that nobody sees would cost battery for the whole run.
  return <View style={styles.frame}>{appState !== 'background' && <TraceMap />}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 140,
    marginTop: 4,
    overflow: 'hidden',
    borderRadius: SIZES.cardRadius,
    backgroundColor: DARK_COLORS.surface,
  },
});
