import {round, sortedUniqBy} from 'lodash';

import type {Schemas} from '../../services/api/schemas';
import {interpolateLinear} from '../interpolation';
import type {WorkoutStep} from '../steps/step';
import {measureTrack} from '../track/measureTrack';
import type {Track} from '../track/trackPoint';

/** The server refuses a workout with more. */
export const MAX_LAP_COUNT = 1000;
/** A second press within this time is a slip of the finger. */
export const MIN_LAP_S = 1;

export type Lap = Schemas['Lap'];

export interface RecordingTotals {
  timerS: number;
  distanceM: number;
}

/** The recording's totals at the end of a lap, and the step that the lap was. */
export interface LapMark extends RecordingTotals {
  step: WorkoutStep | null;
}

export const ZERO_TOTALS: RecordingTotals = {timerS: 0, distanceM: 0};

export function subtractTotals(end: RecordingTotals, start: RecordingTotals): RecordingTotals {
  return {
    timerS: Math.max(end.timerS - start.timerS, 0),
    distanceM: Math.max(end.distanceM - start.distanceM, 0),
  };
}

/** The time and distance of the lap that ends at `marks[index]`. */
export function measureMarkedLap(marks: LapMark[], index: number): LapMark {
  const mark = marks[index]!;
  return {...subtractTotals(mark, marks[index - 1] ?? ZERO_TOTALS), step: mark.step};
}

/** Cuts `track` at each mark's time. What follows the last mark is a lap of `openStep`. */
export function buildLaps(
  track: Track,
  activityTypeId: number,
  marks: Omit<LapMark, 'distanceM'>[],
  openStep: WorkoutStep | null = null,
): Lap[] | null {
  if (track.points.length === 0 || (marks.length === 0 && !openStep)) {
    return null;
  }
  const {points, movingS, distanceM: totalM} = measureTrack(track, activityTypeId);
  const hasOpenLap = movingS - (marks.at(-1)?.timerS ?? 0) >= MIN_LAP_S;
  const timesS = points.map(point => point.movingS);
  const timesMs = points.map(point => point.t);
  // The distance of a signal gap is spread over its duration.
  const positions = sortedUniqBy(points, 'distanceM');
  const positionTimesS = positions.map(point => point.movingS);
  const distancesM = positions.map(point => point.distanceM);
  // A recording that the watch ends is cut back to that time, possibly to before a mark.
  const ends = [...marks, ...(hasOpenLap ? [{timerS: movingS, step: openStep}] : [])].filter(
    (_, index) => (marks[index - 1]?.timerS ?? 0) < movingS,
  );
  const boundariesS = [0, ...ends.map(end => Math.min(end.timerS, movingS))];
  return ends.slice(0, MAX_LAP_COUNT).map(({step}, index) => {
    const [startS, endS] = [boundariesS[index]!, boundariesS[index + 1]!];
    const distanceM =
      interpolateLinear(endS, positionTimesS, distancesM) -
      interpolateLinear(startS, positionTimesS, distancesM);
    return {
      startMs: Math.round(interpolateLinear(startS, timesS, timesMs)),
      endMs: Math.round(interpolateLinear(endS, timesS, timesMs)),
      movingS: round(endS - startS, 2),
      distanceM: totalM > 0 ? round(distanceM, 1) : null,
      step,
    };
  });
}
