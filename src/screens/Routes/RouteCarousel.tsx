import {type Ref, useImperativeHandle, useRef} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Coordinate} from '../../domain/geo';
import type {Route} from '../../domain/routes/route';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {RouteCard} from './RouteCard';

/** The visible part of the next card. */
const PEEK_WIDTH = 20;

export interface RouteCarouselHandle {
  scrollToRoute(index: number): void;
}

interface RouteCarouselProps {
  ref: Ref<RouteCarouselHandle>;
  routes: Route[];
  position: Coordinate | null;
  onIndexChange(index: number): void;
}

export function RouteCarousel({ref, routes, position, onIndexChange}: RouteCarouselProps) {
  const listRef = useRef<FlatList<Route>>(null);
  const isShortWindow = useIsShortWindow();
  const peekWidth = routes.length > 1 ? PEEK_WIDTH : 0;
  const snapInterval = useWindowDimensions().width - SIZES.cardMargin - peekWidth;

  useImperativeHandle(ref, () => ({
    scrollToRoute: index => listRef.current?.scrollToIndex({index, animated: false}),
  }));

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={routes}
      renderItem={({item}) => (
        <View style={[styles.item, {width: snapInterval - SIZES.cardMargin}]}>
          <RouteCard route={item} position={position} isCompact={isShortWindow} />
        </View>
      )}
      getItemLayout={(_, index) => ({index, length: snapInterval, offset: snapInterval * index})}
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={snapInterval}
      decelerationRate="fast"
      disableIntervalMomentum
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onScroll={event =>
        onIndexChange(Math.round(event.nativeEvent.contentOffset.x / snapInterval))
      }
      contentContainerStyle={[styles.content, {paddingRight: SIZES.cardMargin + peekWidth}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'flex-end', paddingVertical: 10},
  item: {...FLOATING_SHADOW, marginLeft: SIZES.cardMargin, borderRadius: SIZES.cardRadius},
});
