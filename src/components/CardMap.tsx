import {StyleSheet, View} from 'react-native';

import type {MapViewProps} from '../platform/mapView';
import {SIZES} from '../theme/sizes';
import {AppMap} from './AppMap';

const PADDING = {top: 12, right: 12, bottom: 12, left: 12};

/** For a list of cards with maps, which are too heavy to keep mounted far off the screen. */
export const MAP_LIST_PROPS = {initialNumToRender: 3, windowSize: 5};

/** A static map inside a card. Touches pass through it. */
export function CardMap(
  props: Partial<Pick<MapViewProps, 'polylines' | 'markers' | 'circles' | 'fitCoordinates'>>,
) {
  return (
    <View aria-hidden style={styles.frame}>
      <AppMap
        {...props}
        padding={PADDING}
        isInteractive={false}
        isInList
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: 176, overflow: 'hidden', borderRadius: SIZES.insetRadius, pointerEvents: 'none'},
});
