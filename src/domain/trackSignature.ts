import {pick} from 'lodash';

import {getUntrimmedMetrics} from './trim';
import type {WorkoutFields, WorkoutMetrics} from './workout';

/** The values that change when a merge on the server replaces or extends the workout's track. */
export function getTrackSignature(workout: WorkoutFields): Partial<WorkoutMetrics> {
  const metrics = getUntrimmedMetrics(workout);
  return pick(metrics, 'summaryPolyline', 'elevGainM', 'avgHr', 'avgCadence', 'avgStrideM');
}
