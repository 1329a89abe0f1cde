import type {MeasuredTrack} from './measureTrack';
import type {MeasuredPoint} from './TrackAccumulator';

/** A shorter remainder displays as 0.00 and has no meaningful pace. */
const MIN_PARTIAL_SPLIT_M = 10;

export interface Split {
  index: number;
  distanceM: number;
  durationS: number;
  elevChangeM: number | null;
}

type SplitBoundary = Pick<MeasuredPoint, 'distanceM' | 'movingS' | 'altM'>;

/** The points at which the distance was measured, by GPS or by a shoe sensor. */
export function selectDistancePoints(points: MeasuredPoint[]): MeasuredPoint[] {
  return points.filter(
    (point, index) =>
      point.lat !== null || index === 0 || point.distanceM > points[index - 1]!.distanceM,
  );
}

function interpolateBoundary(
  from: SplitBoundary,
  to: SplitBoundary,
  distanceM: number,
): SplitBoundary {
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return {distanceM, movingS: from.movingS + fraction * (to.movingS - from.movingS), altM: to.altM};
}

function findBoundaries(track: MeasuredTrack, splitDistanceM: number): SplitBoundary[] {
  const points = selectDistancePoints(track.points);
  const altitudesM = points.map(point => point.altM).filter(altM => altM !== null);
  let previousPoint: SplitBoundary = {distanceM: 0, movingS: 0, altM: altitudesM[0] ?? null};
  const boundaries = [previousPoint];
  for (const point of points) {
    while (point.distanceM >= boundaries.length * splitDistanceM) {
      boundaries.push(
        interpolateBoundary(previousPoint, point, boundaries.length * splitDistanceM),
      );
    }
    previousPoint = point;
  }
  if (track.distanceM - boundaries.at(-1)!.distanceM >= MIN_PARTIAL_SPLIT_M) {
    boundaries.push({
      distanceM: track.distanceM,
      movingS: track.movingS,
      altM: altitudesM.at(-1) ?? null,
    });
  }
  return boundaries;
}

export function calculateSplits(track: MeasuredTrack, splitDistanceM: number): Split[] {
  const boundaries = findBoundaries(track, splitDistanceM);
  return boundaries.slice(1).map((end, index) => {
    const start = boundaries[index]!;
    return {
      index,
      distanceM: end.distanceM - start.distanceM,
      durationS: end.movingS - start.movingS,
      elevChangeM: start.altM === null || end.altM === null ? null : end.altM - start.altM,
    };
  });
}
