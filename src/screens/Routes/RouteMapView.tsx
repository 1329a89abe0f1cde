import {clamp} from 'lodash';
import {type ReactElement, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Button, IconButton} from '../../components/Button';
import {Column} from '../../components/Layout';
import {RouteMap} from '../../components/routes/RouteMap';
import {CORNER_OVERLAP} from '../../components/Screen';
import type {Coordinate} from '../../domain/geo';
import {getRouteStart, type Route} from '../../domain/routes/route';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {NewRouteButtons} from './NewRouteButtons';
import {RouteCarousel, type RouteCarouselHandle} from './RouteCarousel';

/** Clears the filters above the map, and the buttons and the card below it. */
const MAP_PADDING = {top: 156, right: 32, bottom: 256, left: 32};
const SHORT_MAP_PADDING = {top: 84, right: 64, bottom: 112, left: 24};

interface RouteMapViewProps {
  routes: Route[];
  position: Coordinate | null;
  searchCenter: Coordinate | null;
  emptyState: ReactElement;
  /** A search result, which the map shows until a route is chosen. */
  place: Coordinate | null;
  areControlsHidden: boolean;
  onPlaceLeave(): void;
  onSearchArea(center: Coordinate): void;
  onLocate(): void;
}

/** The map and the cards select each other. */
export function RouteMapView({
  routes,
  position,
  searchCenter,
  emptyState,
  place,
  areControlsHidden,
  onPlaceLeave,
  onSearchArea,
  onLocate,
}: RouteMapViewProps) {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();
  const carouselRef = useRef<RouteCarouselHandle>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const [pannedCenter, setPannedCenter] = useState<Coordinate | null>(null);
  const [locatedCenter, setLocatedCenter] = useState<Coordinate | null>(null);
  const selectedIndex = clamp(cardIndex, 0, routes.length - 1);
  const selectedRoute = routes[selectedIndex];
  const firstRouteId = routes[0]?.id;

  const showRoute = useCallback((index: number) => {
    setCardIndex(index);
    setPannedCenter(null);
    setLocatedCenter(null);
  }, []);

  const selectRoute = useCallback(
    (index: number) => {
      showRoute(index);
      carouselRef.current?.scrollToRoute(index);
    },
    [showRoute],
  );

  const chooseRoute = useCallback(
    (index: number) => {
      onPlaceLeave();
      selectRoute(index);
    },
    [onPlaceLeave, selectRoute],
  );

  // New results start at their first card.
  useEffect(() => selectRoute(0), [selectRoute, firstRouteId]);

  function locateUser(): void {
    onPlaceLeave();
    setPannedCenter(null);
    // A new object moves the camera even if the position is unchanged.
    setLocatedCenter(position && {...position});
    onLocate();
  }

  function searchArea(center: Coordinate): void {
    setPannedCenter(null);
    setLocatedCenter(null);
    onSearchArea(center);
  }

  return (
    <>
      <RouteMap
        routes={routes}
        selectedIndex={selectedIndex}
        position={position}
        center={place ?? locatedCenter ?? (selectedRoute ? null : searchCenter)}
        padding={isShortWindow ? SHORT_MAP_PADDING : MAP_PADDING}
        onSelect={chooseRoute}
        onPress={Keyboard.dismiss}
        onCenterChange={setPannedCenter}
      />
      <Column flex={1} align="center" style={styles.passThrough}>
        {pannedCenter && (
          <Button
            label={t('routes.searchArea')}
            icon="refresh"
            isCompact
            onPress={() => searchArea(pannedCenter)}
          />
        )}
      </Column>
      <View
        style={[
          styles.passThrough,
          styles.buttons,
          isShortWindow && styles.iconButtons,
          isShortWindow && selectedRoute && styles.stackedButtons,
          areControlsHidden && styles.hidden,
        ]}>
        <IconButton
          icon="crosshairs-gps"
          label={t('routes.locate')}
          variant="floating"
          onPress={locateUser}
        />
        <NewRouteButtons
          center={
            pannedCenter ?? searchCenter ?? (selectedRoute ? getRouteStart(selectedRoute) : null)
          }
          hasIconsOnly={isShortWindow}
        />
      </View>
      <View style={[styles.cards, areControlsHidden && styles.hidden]}>
        {selectedRoute ? (
          <RouteCarousel
            ref={carouselRef}
            routes={routes}
            position={position}
            onIndexChange={index => {
              if (index !== cardIndex) {
                onPlaceLeave();
              }
              showRoute(index);
            }}
          />
        ) : (
          <View style={styles.emptyState}>{emptyState}</View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  passThrough: {pointerEvents: 'box-none'},
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SIZES.cardMargin,
  },
  iconButtons: {alignSelf: 'flex-end', gap: 8},
  stackedButtons: {flexDirection: 'column'},
  hidden: {display: 'none'},
  cards: {marginBottom: CORNER_OVERLAP},
  emptyState: {...FLOATING_SHADOW, margin: SIZES.cardMargin, borderRadius: SIZES.cardRadius},
});
