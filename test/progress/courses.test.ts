import {groupIntoAreas} from '../../src/domain/progress/runMap';
import {createCourseMatcher} from '../../src/domain/progress/sameCourse';
import {buildOutline} from './builders';

const isSameCourse = createCourseMatcher(buildOutline([0, 0], [1500, 0], [1500, 1000], [0, 1000]));

it.each([
  ['with GPS error', buildOutline([30, 20], [1520, -15], [1490, 1025], [-40, 990]), true],
  ['in reverse', buildOutline([0, 1000], [1500, 1000], [1500, 0], [0, 0]), false],
  ['along the next street', buildOutline([0, 150], [1500, 150], [1500, 1150], [0, 1150]), false],
  ['from the same door elsewhere', buildOutline([0, 0], [1500, 0], [1500, -2500]), false],
])('a run %s matches: %s', (_, outline, isExpected) => {
  expect(isSameCourse(outline)).toBe(isExpected);
});

it('puts the town with the most runs first on the map', () => {
  const homeOutline = buildOutline([0, 0], [1000, 0]);

  const areas = groupIntoAreas([buildOutline([9e5, 0], [9e5, 500]), homeOutline, homeOutline]);

  expect(areas.map(area => area.length)).toEqual([2, 1]);
});
