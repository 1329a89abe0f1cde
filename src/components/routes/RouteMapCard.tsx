import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SIZES} from '../../theme/sizes';
import {RouteMap} from './RouteMap';

const HEIGHT_FRACTION = 0.26;

export function RouteMapCard({polyline}: {polyline: string}) {
  const {height} = useWindowDimensions();
  const routes = useMemo(() => [{polyline}], [polyline]);
  return (
    <View style={[styles.card, {height: height * HEIGHT_FRACTION}]}>
      <RouteMap routes={routes} isInteractive={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', borderRadius: SIZES.cardRadius, pointerEvents: 'none'},
});
