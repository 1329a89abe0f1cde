import {line} from 'd3-shape';
import {max, min} from 'lodash';

import {type Coordinate, projectToMeters} from '../domain/geo';

/** Centres `polylines`, which must not be empty, in a box of which they fill `fillFraction`. */
export function buildSvgPath(
  polylines: Coordinate[][],
  {width, height}: {width: number; height: number},
  fillFraction: number,
): string {
  const origin = polylines[0]![0]!;
  const projectedPolylines = polylines.map(polyline =>
    polyline.map(point => projectToMeters(point, origin)),
  );
  const xValues = projectedPolylines.flat().map(point => point.x);
  const yValues = projectedPolylines.flat().map(point => point.y);
  const [minX, maxX, minY, maxY] = [min(xValues)!, max(xValues)!, min(yValues)!, max(yValues)!];
  const scale =
    fillFraction * Math.min(width / Math.max(maxX - minX, 1), height / Math.max(maxY - minY, 1));
  const buildLine = line<{x: number; y: number}>(
    point => width / 2 + (point.x - (minX + maxX) / 2) * scale,
    point => height / 2 - (point.y - (minY + maxY) / 2) * scale,
  );
  return projectedPolylines.map(polyline => buildLine(polyline)).join('');
}
