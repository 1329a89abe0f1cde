import {
  buildHealthExport,
  convertHealthWorkout,
  type HealthWorkout,
} from '../../src/domain/connections/healthWorkout';
import {buildAthlete, buildStraightTrack, buildWorkoutFields, NOW_MS} from '../support/builders';

const TRACK = buildStraightTrack({distanceM: 1200, speedMps: 4});

function convertWorkout(overrides: Partial<HealthWorkout>) {
  const workout = {
    activityTypeId: 1,
    startMs: NOW_MS,
    endMs: NOW_MS + 300_000,
    deviceName: null,
    utcOffsetMin: null,
    movingS: null,
    distanceM: null,
    calories: null,
    pauses: [],
    locations: [],
    heartRates: [],
  };
  return convertHealthWorkout({...workout, ...overrides}, buildAthlete());
}

it('keeps the totals that the health store states', () => {
  const totals = {distanceM: 1250, calories: 88, movingS: 290};

  expect(convertWorkout({...totals, locations: TRACK.points}).fields).toMatchObject(totals);
});

it('takes a missing distance from the route', () => {
  expect(convertWorkout({locations: TRACK.points}).fields.distanceM).toBeCloseTo(1200, 0);
});

it('counts no time or distance during a pause', () => {
  const pauses = [{startMs: NOW_MS + 100_000, endMs: NOW_MS + 200_000}];

  const {fields} = convertWorkout({locations: TRACK.points, pauses});

  expect([fields.durationS, fields.movingS, Math.round(fields.distanceM)]).toEqual([300, 200, 800]);
});

it('has neither track nor distance without samples', () => {
  expect(convertWorkout({})).toMatchObject({track: null, fields: {distanceM: null, movingS: 300}});
});

it('leaves an impossible heart rate out of the average', () => {
  const heartRates = [140, 999, 140].map((value, index) => ({t: NOW_MS + index * 5000, value}));

  expect(convertWorkout({heartRates}).fields.avgHr).toBe(140);
});

it('ends a workout that was never stopped after 48 hours', () => {
  expect(convertWorkout({endMs: NOW_MS + 100 * 3_600_000}).fields.durationS).toBe(172_800);
});

it('exports only the part of the route that a trim keeps', () => {
  const workout = buildWorkoutFields({
    startAt: new Date(NOW_MS + 100_000).toISOString(),
    durationS: 60,
  });

  expect(buildHealthExport(workout, TRACK).locations).toHaveLength(61);
});
