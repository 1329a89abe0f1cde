import {calculateHaversineM} from '../../src/domain/geo';
import {buildSharedLine} from '../../src/domain/sharedLine';
import {buildCoordinate, buildStraightTrack} from '../support/builders';
import {buildTrackedFields} from '../support/workoutLog';

function measureLineEndsM(distanceM: number, hasEnds: boolean) {
  const track = buildStraightTrack({distanceM, speedMps: 7});
  return buildSharedLine(buildTrackedFields(track), track, hasEnds)
    .flatMap(polyline => [polyline[0], polyline.at(-1)])
    .map(coordinate => Math.round(calculateHaversineM(buildCoordinate(0), coordinate)));
}

it('leaves out 400 m around the start and the end', () => {
  expect(measureLineEndsM(2100, false)).toEqual([406, 1694]);
});

it('has no line for a run that stays near its ends', () => {
  expect(measureLineEndsM(700, false)).toEqual([]);
});

it('has the whole line on request', () => {
  expect(measureLineEndsM(2100, true)).toEqual([0, 2100]);
});
