import {calculateHaversineM} from '../../src/domain/geo';
import {buildSharedLine} from '../../src/domain/sharedLine';
import {buildCoordinate, buildStraightTrack} from '../support/builders';
import {buildTrackedFields} from '../support/workoutLog';

function measureLineEndsM(distanceM: number, options) {
  const track = buildStraightTrack({distanceM, speedMps: 7});
  return buildSharedLine(buildTrackedFields(track), track, options)
    .flatMap(polyline => [polyline[0], polyline.at(-1)])
    .map(coordinate => Math.round(calculateHaversineM(buildCoordinate(0), coordinate)));
}

it('leaves out 400 m around the start and the end', () => {
  expect(measureLineEndsM(2100, {isWhole: false})).toEqual([406, 1694]);
});

it('leaves out a privacy zone that the run passes', () => {
  const zones = [{...buildCoordinate(1500), radiusM: 400}];

  expect(measureLineEndsM(3150, {isWhole: false, zones})).toEqual([406, 1099, 1904, 2744]);
});

it('has no line for a run that stays near its ends', () => {
  expect(measureLineEndsM(700, {isWhole: false})).toEqual([]);
});

it('has the whole line on request', () => {
  expect(measureLineEndsM(2100, {isWhole: true})).toEqual([0, 2100]);
});
