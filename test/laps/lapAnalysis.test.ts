import {analyzeWorkout} from '../../src/domain/analysis/workoutAnalysis';
import {analyzeLaps} from '../../src/domain/laps/lapAnalysis';
import {listRepeats, rateRepeat, summarizeRepeats} from '../../src/domain/laps/repeats';
import {calculateGradeFactor} from '../../src/domain/track/gradeAdjustment';
import {trimWorkout, undoTrim} from '../../src/domain/trim';
import {describeRepeats, formatRepeatHeadline} from '../../src/screens/WorkoutDetail/repeatText';
import {buildAthlete, buildStraightTrack, buildWorkoutFields, NOW_MS} from '../support/builders';
import {buildTrackedFields} from '../support/workoutLog';
import {TARGET} from './sessionSupport';

const ZONE_BOUNDS = [100, 120, 140, 160, 180];
const REPEAT = {kind: 'fast', distanceM: 1000, speedRange: TARGET};

/** Each row is a lap's seconds, metres and step. */
function buildLaps(...rows) {
  let endMs = NOW_MS;
  return rows.map(([movingS, distanceM, step]) => {
    endMs += movingS * 1000;
    return {startMs: endMs - movingS * 1000, endMs, movingS, distanceM, step};
  });
}

function analyzeRows(...rows) {
  return analyzeLaps(buildWorkoutFields({movingS: 9000, laps: buildLaps(...rows)}), null);
}

it.each([
  [0, 1],
  [0.05, 1.3],
  [0.1, 1.66],
  [-0.15, 0.88],
])('adjusts a gradient of %d by %d', (gradient, expectedFactor) => {
  expect(calculateGradeFactor(gradient)).toBeCloseTo(expectedFactor, 2);
});

it('gives splits and laps their heart rate and grade adjustment', () => {
  const track = buildStraightTrack({
    distanceM: 2000,
    getOverrides: northM => ({
      altM: 0.05 * Math.max(northM - 1000, 0),
      hr: northM < 1000 ? 140 : 170,
    }),
  });
  const workout = {...buildTrackedFields(track), laps: buildLaps([250, 1000], [250, 1000])};

  const {splits, laps} = analyzeWorkout(workout, track, 'metric');

  const expectedEfforts = [
    {avgHr: expect.closeTo(140, 0), gradeFactor: expect.closeTo(1, 1)},
    {avgHr: expect.closeTo(170, 0), gradeFactor: expect.closeTo(1.3, 1)},
  ];
  expect(splits).toMatchObject(expectedEfforts);
  expect(laps).toMatchObject(expectedEfforts);
});

describe('a trim', () => {
  const track = buildStraightTrack({distanceM: 3000});
  const laps = buildLaps([250, 1000, REPEAT], [250, 1000, REPEAT], [250, 1000, REPEAT]);
  const range = {startOffsetS: 0, endOffsetS: 350};
  const trimmed = trimWorkout({...buildTrackedFields(track), laps}, track, range, buildAthlete());

  it('shortens the lap that it cuts and hides those that it removes', () => {
    expect(analyzeWorkout(trimmed, track, 'metric').laps).toMatchObject([
      {movingS: 250, isComplete: true},
      {movingS: expect.closeTo(100), distanceM: expect.closeTo(400, 0), isComplete: false},
    ]);
  });

  it('loses no lap when it is undone', () => {
    expect(analyzeLaps(undoTrim(trimmed), null)).toHaveLength(3);
  });
});

it('scales laps to a distance that the user typed', () => {
  const laps = buildLaps([300, 900], [300, 900]);

  const analyzed = analyzeLaps(buildWorkoutFields({movingS: 600, distanceM: 2000, laps}), null);

  expect(analyzed.map(lap => Math.round(lap.distanceM))).toEqual([1000, 1000]);
});

it('finds the repeats among laps that were only pressed', () => {
  const set = [
    [180, 800],
    [300, 450],
  ];

  const laps = analyzeRows([600, 1600], ...set, ...set, ...set);

  expect(listRepeats(laps).map(lap => lap.movingS)).toEqual([180, 180, 180]);
});

it.each([
  [265.4, 1000, {kind: 'onTarget'}],
  [271, 1000, {kind: 'slow', deviationS: 6}],
  [249, 1000, {kind: 'fast', deviationS: 6}],
  [130, 500, {kind: 'cutShort'}],
])('rates %d s for %d m as %j', (movingS, distanceM, expectedResult) => {
  const [repeat] = analyzeRows([movingS, distanceM, REPEAT]);

  expect(rateRepeat(repeat, 'metric', ZONE_BOUNDS)).toEqual(expectedResult);
});

it.each([
  [[258, 271, 249], '1 of 3 on target', 'You averaged 4:19 /km, and the last was your fastest.'],
  [[258, 260, 259], '3 of 3 on target', 'You averaged 4:19 /km, and your pacing was very even.'],
  [
    [256, 280, 256],
    '2 of 3 on target',
    'You averaged 4:24 /km, with 24 s/km between your fastest and slowest.',
  ],
])('describes the repeat times %j', (timesS, expectedHeadline, expectedSentence) => {
  const repeats = analyzeRows(...timesS.map(movingS => [movingS, 1000, REPEAT]));

  const summary = summarizeRepeats(repeats, 'metric', ZONE_BOUNDS);

  expect(formatRepeatHeadline(summary)).toBe(expectedHeadline);
  expect(describeRepeats(summary, 'metric')).toBe(expectedSentence);
});
