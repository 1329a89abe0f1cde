import type {Coordinate} from '../../src/domain/geo';
import {decodePolyline} from '../../src/domain/polyline';

/** A closed 3.2 km loop on the streets of the Helsinki sample. © OpenStreetMap contributors. */
export const SAMPLE_LOOP: Coordinate[] = decodePolyline(
  'qkfnJgggwCYi_@vHe@EwFkK^U`@O~@BhDkENq@OwAFs@ZwUpAqAl@WYy@OyG\\@t@Q@BlBY|HyAvV|AXtA_@rGWdF@fEWQiCrG[HXVi@TMzK}@xEQNo@',
);
