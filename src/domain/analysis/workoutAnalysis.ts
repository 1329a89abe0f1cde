import {type MeasuredTrack, measureTrack} from '../track/measureTrack';
import {calculateSplits, type Split} from '../track/splits';
import type {Track} from '../track/trackPoint';
import {applyTrim} from '../trim';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../units';
import type {WorkoutFields} from '../workout';
import {buildChartSamples, type ChartSample} from './chartSamples';
import {
  buildDistanceMarkers,
  buildPaceSegments,
  type DistanceMarker,
  type PaceSegment,
} from './trackGeometry';

/** Everything that Workout detail draws from a track. */
export interface WorkoutAnalysis {
  splits: Split[];
  samples: ChartSample[];
  paceSegments: PaceSegment[];
  distanceMarkers: DistanceMarker[];
}

/** Indoors, a distance typed from the treadmill's display corrects the shoe sensor's. */
function calibrateDistance(track: MeasuredTrack, workout: WorkoutFields): MeasuredTrack {
  if (workout.summaryPolyline !== null || track.distanceM === 0) {
    return track;
  }
  const distanceM = workout.distanceM ?? 0;
  const scale = distanceM / track.distanceM;
  const points = track.points.map(point => ({...point, distanceM: point.distanceM * scale}));
  return {...track, distanceM, points};
}

export function analyzeWorkout(
  workout: WorkoutFields,
  track: Track,
  units: Units,
): WorkoutAnalysis {
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[units];
  const measuredTrack = calibrateDistance(
    measureTrack(applyTrim(track, workout), workout.activityTypeId),
    workout,
  );
  return {
    splits: calculateSplits(measuredTrack, metersPerUnit),
    samples: buildChartSamples(measuredTrack),
    paceSegments: buildPaceSegments(measuredTrack),
    distanceMarkers: buildDistanceMarkers(measuredTrack, metersPerUnit),
  };
}
