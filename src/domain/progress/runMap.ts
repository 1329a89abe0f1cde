import {orderBy} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../geo';
import {decodeSummaryPolyline} from '../polyline';

const AREA_RADIUS_M = 30_000;

/** The lines around one town. A map of all areas at once would show each as a dot. */
export type RunArea = Coordinate[][];

/** The area with the most lines first. */
export function groupIntoAreas(summaryPolylines: string[]): RunArea[] {
  const areas: RunArea[] = [];
  const segments = summaryPolylines.flatMap(decodeSummaryPolyline);
  for (const segment of segments.filter(({length}) => length > 1)) {
    const area = areas.find(
      ([firstSegment]) => calculateHaversineM(firstSegment![0]!, segment[0]!) <= AREA_RADIUS_M,
    );
    if (area) {
      area.push(segment);
    } else {
      areas.push([segment]);
    }
  }
  return orderBy(areas, 'length', 'desc');
}
