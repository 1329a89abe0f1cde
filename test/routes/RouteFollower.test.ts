import {range, round, sum} from 'lodash';

import {generateRun} from '../../dev/replay/generatedRun';
import {calculateHaversineM, type Coordinate} from '../../src/domain/geo';
import {RouteFollower} from '../../src/domain/routes/RouteFollower';
import {buildPath, type Offset} from './builders';

const ONE_WAY = buildPath([0, 0], [2000, 0]);
const OUT_AND_BACK = buildPath([0, 0], [2000, 0], [0, 0]);
const LOOP = buildPath([0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]);
const SELF_CROSSING = buildPath([0, 0], [1000, 0], [1000, 500], [500, 500], [500, -500]);

function buildFixes(path: Coordinate[]) {
  const distanceM = sum(path.slice(1).map((to, index) => calculateHaversineM(path[index], to)));
  return generateRun({path, distanceM: distanceM - 2}).points;
}

/** Returns each status that the runner had, and the distance left to the nearest 100 m. */
function followFixes(route: Coordinate[], fixes: Coordinate[]) {
  const follower = new RouteFollower(route);
  const statuses = fixes.map(fix => {
    follower.addPosition(fix);
    return follower.getGuidance().status;
  });
  return {
    statuses: statuses.filter((status, index) => index > 0 && status !== statuses[index - 1]),
    remainingM: round(follower.getGuidance().remainingM, -2),
  };
}

function followPath(route: Coordinate[], ...offsets: Offset[]) {
  return followFixes(route, buildFixes(buildPath(...offsets)));
}

/** Adds a drift of up to 12 m and a jitter of up to 4 m. */
function addNoise({lat, lng}: Coordinate, second: number) {
  return {
    lat: lat + 1.1e-4 * Math.sin(second / 17) + 3.6e-5 * Math.sin(second * 2.1),
    lng: lng + 2.2e-4 * Math.cos(second / 23) + 7.2e-5 * Math.sin(second * 3.7),
  };
}

describe('distance left', () => {
  it('takes the start of a loop for its start, not its end', () => {
    expect(followPath(LOOP, [0, 10], [0, 0], [100, 0]).remainingM).toBe(3900);
  });

  it('counts down on a loop that is run in reverse', () => {
    expect(followPath(LOOP, [0, 0], [0, 1000], [500, 1000]).remainingM).toBe(2500);
  });

  it('knows the outward leg of an out-and-back', () => {
    expect(followPath(OUT_AND_BACK, [0, 0], [1500, 0]).remainingM).toBe(2500);
  });

  it('knows the return leg of an out-and-back', () => {
    expect(followPath(OUT_AND_BACK, [0, 0], [2000, 0], [1500, 0]).remainingM).toBe(1500);
  });

  it('follows a runner who turns back early', () => {
    expect(followPath(OUT_AND_BACK, [0, 0], [800, 0], [600, 0]).remainingM).toBe(600);
  });

  it('keeps the first pass at a crossing', () => {
    expect(followPath(SELF_CROSSING, [0, 20], [500, 20]).remainingM).toBe(2500);
  });

  it('counts a whole loop from the point at which the runner joins', () => {
    expect(followPath(LOOP, [1300, 400], [1000, 400], [1000, 600]).remainingM).toBe(3800);
  });

  it('continues on the same leg after a detour', () => {
    const detour: Offset[] = [
      [1000, 0],
      [1000, 200],
      [700, 200],
      [700, 0],
    ];

    expect(followPath(OUT_AND_BACK, [0, 0], [2000, 0], ...detour).remainingM).toBe(700);
  });

  it('counts laps through noise and a bad fix on another part of the route', () => {
    const laps = range(3).flatMap(() => LOOP);
    const fixes = buildFixes(laps.slice(0, 12)).map(addNoise);
    fixes[1500] = LOOP[2];

    expect(followFixes(laps, fixes).remainingM).toBe(3000);
  });
});

describe('status', () => {
  it.each(Object.entries({ONE_WAY, OUT_AND_BACK, LOOP, SELF_CROSSING}))(
    'finishes %s with noisy fixes and no alert',
    (_, route) => {
      const fixes = [...buildFixes(route), ...range(5).map(() => route.at(-1))].map(addNoise);

      expect(followFixes(route, fixes).statuses).toEqual(['onRoute', 'finished']);
    },
  );

  it('ignores a burst of three bad fixes', () => {
    const fixes: Coordinate[] = buildFixes(buildPath([0, 0], [500, 0]));
    fixes.splice(50, 3, ...buildPath([150, 300], [150, 310], [150, 320]));

    expect(followFixes(ONE_WAY, fixes).statuses).toEqual(['onRoute']);
  });

  it('leaves once while the runner weaves around the 50 m limit', () => {
    const {statuses} = followPath(ONE_WAY, [0, 0], [200, 60], [300, 40], [400, 60], [500, 40]);

    expect(statuses).toEqual(['onRoute', 'offRoute']);
  });

  it('leaves when the runner sets off the wrong way', () => {
    expect(followPath(ONE_WAY, [0, 0], [-200, 0]).statuses).toEqual(['onRoute', 'offRoute']);
  });

  it('does not join a route that is crossed on the way to its start', () => {
    expect(followPath(ONE_WAY, [900, 300], [900, -300], [0, -300]).statuses).toEqual([]);
  });

  it('does not finish a loop whose start is reached along its last part', () => {
    const result = followPath(LOOP, [-200, 300], [0, 300], [0, 0], [300, 0]);

    expect(result).toEqual({statuses: ['onRoute'], remainingM: 3400});
  });

  it.each([
    [
      'with it',
      [
        [1000, 1000],
        [0, 1000],
        [0, 0],
        [1000, 0],
      ],
    ],
    [
      'against it',
      [
        [1000, 0],
        [0, 0],
        [0, 1000],
        [1000, 1000],
      ],
    ],
  ] as [string, Offset[]][])('finishes a loop where it was joined, running %s', (_, corners) => {
    const path: Offset[] = [[1300, 400], [1000, 400], ...corners];

    expect(followPath(LOOP, ...path).statuses).toEqual(['onRoute']);
    expect(followPath(LOOP, ...path, [1000, 400]).statuses).toEqual(['onRoute', 'finished']);
  });

  it('finishes an out-and-back at its start, wherever it was joined', () => {
    const result = followPath(OUT_AND_BACK, [500, 300], [500, 0], [2000, 0], [300, 0]);

    expect(result).toEqual({statuses: ['onRoute'], remainingM: 300});
  });

  it('stays finished on the way home', () => {
    const fixes = buildFixes([...LOOP, ...buildPath([150, 0], [150, -400])]);

    expect(followFixes(LOOP, fixes).statuses).toEqual(['onRoute', 'finished']);
  });

  it('guides a second lap', () => {
    const result = followFixes(LOOP, buildFixes([...LOOP, ...buildPath([800, 0])]));

    expect(result).toEqual({statuses: ['onRoute', 'finished', 'onRoute'], remainingM: 3200});
  });
});
