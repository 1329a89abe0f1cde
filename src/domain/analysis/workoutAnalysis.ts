import {getActivityType} from '../activityCatalog';
import {buildDistanceSeries} from '../distanceSeries';
import {type AnalyzedLap, analyzeLaps} from '../laps/lapAnalysis';
import {type Effort, EffortProfile} from '../track/EffortProfile';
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

export interface AnalyzedSplit extends Split, Effort {
  speedMps: number;
}

/** Everything that Workout detail draws from a track. */
export interface WorkoutAnalysis {
  /** What the splits and charts cover, if that is only a part of the workout. */
  partialCoverage: {distanceM: number; movingS: number} | null;
  splits: AnalyzedSplit[];
  laps: AnalyzedLap[];
  samples: ChartSample[];
  paceSegments: PaceSegment[];
  distanceMarkers: DistanceMarker[];
}

/** The kept part of `track` on the workout's distance series, without its unmeasured time. */
export function measureWorkoutTrack(
  workout: WorkoutFields,
  track: Track,
): MeasuredTrack & {isPartial: boolean} {
  const measuredTrack = measureTrack(applyTrim(track, workout), workout.activityTypeId);
  if (measuredTrack.points.length === 0) {
    return {...measuredTrack, isPartial: false};
  }
  const series = buildDistanceSeries(measuredTrack.points, workout);
  const points = measuredTrack.points.map((point, index) => ({
    ...point,
    distanceM: series.distancesM[index]!,
    movingS: Math.max(series.movingS[index]! - series.unmeasuredS[index]!, 0),
  }));
  const {distanceM, movingS} = points.at(-1)!;
  return {...measuredTrack, points, distanceM, movingS, isPartial: series.isPartial};
}

function analyzeSplits(splits: Split[], profile: EffortProfile): AnalyzedSplit[] {
  let endS = 0;
  return splits.map(split => {
    const {distanceM, durationS} = split;
    endS += durationS;
    const {avgHr, gradeFactor} = profile.measureMovingRange(endS - durationS, endS);
    return {...split, avgHr, gradeFactor, speedMps: durationS > 0 ? distanceM / durationS : 0};
  });
}

export function analyzeWorkout(
  workout: WorkoutFields,
  track: Track,
  units: Units,
): WorkoutAnalysis {
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[units];
  const measuredTrack = measureWorkoutTrack(workout, track);
  const {isPartial, distanceM, movingS, points} = measuredTrack;
  // The cost of a gradient is known for running only, and indoor altitudes are not of the ground.
  const {activityFamily, usesGps} = getActivityType(workout.activityTypeId);
  const altitudeSource = activityFamily === 'run' && usesGps ? track.altitudeSource : null;
  const profile = points.length > 0 ? new EffortProfile(points, altitudeSource) : null;
  return {
    partialCoverage: isPartial ? {distanceM, movingS} : null,
    splits: profile ? analyzeSplits(calculateSplits(measuredTrack, metersPerUnit), profile) : [],
    laps: analyzeLaps(workout, profile),
    samples: buildChartSamples(measuredTrack),
    paceSegments: buildPaceSegments(measuredTrack),
    distanceMarkers: buildDistanceMarkers(measuredTrack, metersPerUnit),
  };
}
