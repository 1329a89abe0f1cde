import type {Track} from '../../src/domain/track/trackPoint';
import {calculateWorkoutMetrics} from '../../src/domain/workout';
import {buildAthlete, buildWorkoutFields} from './builders';

/** The fields of a run whose start and metrics agree with `track`. */
export function buildTrackedFields(track: Track) {
  const startMs = track.points[0].t;
  const summary = {
    activityTypeId: 1,
    startAt: new Date(startMs).toISOString(),
    durationS: (track.points.at(-1).t - startMs) / 1000,
  };
  return buildWorkoutFields({
    ...summary,
    ...calculateWorkoutMetrics(track, summary, buildAthlete()),
  });
}
