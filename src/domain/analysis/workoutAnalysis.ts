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

/** With less coverage, the whole distance would be spread over too small a part of the time. */
const MIN_SENSOR_COVERAGE = 0.95;

/** Everything that Workout detail draws from a track. */
export interface WorkoutAnalysis {
  splits: Split[];
  samples: ChartSample[];
  paceSegments: PaceSegment[];
  distanceMarkers: DistanceMarker[];
}

/** The fraction of the points at which a shoe sensor measured distance. */
function calculateSensorCoverage(track: MeasuredTrack): number {
  return track.points.filter(point => point.strideM && point.cadence).length / track.points.length;
}

/**
 * Indoors, a distance typed from the treadmill's display corrects the shoe sensor's.
 * A track below MIN_SENSOR_COVERAGE gets no distance, and so no splits and no pace chart.
 */
function calibrateDistance(track: MeasuredTrack, workout: WorkoutFields): MeasuredTrack {
  if (workout.summaryPolyline !== null || track.distanceM === 0) {
    return track;
  }
  const isCovered = calculateSensorCoverage(track) >= MIN_SENSOR_COVERAGE;
  const distanceM = isCovered ? (workout.distanceM ?? 0) : 0;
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
