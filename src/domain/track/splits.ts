import type {MeasuredTrack} from './measureTrack';
import type {MeasuredPoint} from './TrackAccumulator';

/** A shorter remainder has no meaningful pace, and belongs to the last whole split. */
const MIN_PARTIAL_SPLIT_M = 10;

export interface Split {
  index: number;
  distanceM: number;
  durationS: number;
  elevChangeM: number | null;
}

type SplitBoundary = Pick<MeasuredPoint, 'distanceM' | 'movingS' | 'altM'>;

function interpolateBoundary(
  from: SplitBoundary,
  to: SplitBoundary,
  distanceM: number,
): SplitBoundary {
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return {distanceM, movingS: from.movingS + fraction * (to.movingS - from.movingS), altM: to.altM};
}

function findBoundaries({points}: MeasuredTrack, splitDistanceM: number): SplitBoundary[] {
  const firstAltM = points.find(point => point.altM !== null)?.altM ?? null;
  let previous: SplitBoundary = {distanceM: 0, movingS: 0, altM: firstAltM};
  const boundaries = [previous];
  for (const {distanceM, movingS, altM} of points) {
    const current = {distanceM, movingS, altM: altM ?? previous.altM};
    while (distanceM >= boundaries.length * splitDistanceM) {
      boundaries.push(interpolateBoundary(previous, current, boundaries.length * splitDistanceM));
    }
    previous = current;
  }
  const hasPartialSplit = previous.distanceM - boundaries.at(-1)!.distanceM >= MIN_PARTIAL_SPLIT_M;
  return [...(hasPartialSplit ? boundaries : boundaries.slice(0, -1)), previous];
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
