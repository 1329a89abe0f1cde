import type {StyleProp, ViewStyle} from 'react-native';

import type {Coordinate} from '../domain/geo';

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
  onPress?(): void;
}

/** A round marker. */
export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  size: number;
  fillColor: string;
  borderColor: string;
  /** Drawn in `borderColor`. */
  label?: string;
  /** Draws an arrow in `borderColor`, clockwise from north, instead of a label and a border. */
  arrowBearingDeg?: number;
  /** Makes the marker draggable. */
  onDragEnd?(coordinate: Coordinate): void;
}

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  /** #RRGGBB. The outline is solid and the fill is translucent. */
  color: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  /** Later polylines are drawn above earlier ones. */
  polylines: MapPolyline[];
  markers: MapMarker[];
  circles: MapCircle[];
  /**
   * The camera fits these coordinates inside `padding` whenever the array's identity changes.
   * A single coordinate is centred at street level, and an empty array leaves the camera alone.
   */
  fitCoordinates: Coordinate[];
  padding: MapPadding;
  isInteractive: boolean;
  /** One of many maps in a scrolling list: the platform may draw it as a bitmap. */
  isInList?: boolean;
  isDark: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(coordinate: Coordinate): void;
  /** Called after the user has moved the map, not after a fit. */
  onCenterChange?(center: Coordinate): void;
}
