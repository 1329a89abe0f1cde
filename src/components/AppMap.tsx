import {memo} from 'react';

import {useAdapters} from '../core/contexts';
import type {MapViewProps} from '../platform/mapView';
import {useTheme} from '../theme/useTheme';

const DEFAULT_PROPS: Omit<MapViewProps, 'isDark'> = {
  polylines: [],
  markers: [],
  circles: [],
  fitCoordinates: [],
  padding: {top: 24, right: 24, bottom: 24, left: 24},
  isInteractive: true,
};

/** The platform's map in the current theme. Memoize the arrays: a new one redraws or refits it. */
export const AppMap = memo(function ThemedMap(props: Partial<MapViewProps>) {
  const {MapView} = useAdapters();
  const {isDark} = useTheme();
  return <MapView {...DEFAULT_PROPS} isDark={isDark} {...props} />;
});
