/** Replays the cases that server/checks/turn_replays.py writes to standard input, with GPS noise. */
import {readFileSync} from 'node:fs';

import {countBy, minBy, range} from 'lodash';

import {unprojectFromMeters} from '../src/domain/geo';
import {decodePolyline} from '../src/domain/polyline';
import {RouteFollower} from '../src/domain/routes/RouteFollower';
import {RouteIndex} from '../src/domain/routes/RouteIndex';
import type {RouteTurns} from '../src/domain/routes/turns';

const MIN_PASS_RATE = 0.95;
const MIN_LEAD_M = 20;
const MAX_LEAD_M = 80;
/** A spoken turn is the reference turn if it lies within this distance of it. */
const SAME_TURN_RADIUS_M = 25;

interface ReplayCase {
  polyline: string;
  turns: RouteTurns;
  isReversed: boolean;
  speedMps: number;
  noiseOffsetS: number;
  referenceTurns: {distanceM: number; side: 'left' | 'right'}[];
}

/** A drift of up to 6 m on each axis, and a jitter of up to 2 m. */
function calculateNoiseM(second: number): {x: number; y: number} {
  return {
    x: 6 * Math.cos(second / 23) + 2 * Math.sin(second * 3.7),
    y: 6 * Math.sin(second / 17) + 2 * Math.sin(second * 2.1),
  };
}

function replayCase(replay: ReplayCase): string[] {
  const {polyline, turns, isReversed, speedMps, noiseOffsetS, referenceTurns} = replay;
  const coordinates = decodePolyline(polyline);
  const path = new RouteIndex(isReversed ? [...coordinates].reverse() : coordinates);
  const follower = new RouteFollower(coordinates);
  follower.setTurns(turns);
  const spokenTurns = range(0, path.lengthM, speedMps).flatMap((spokenAtM, second) => {
    const noiseM = calculateNoiseM(noiseOffsetS + second);
    const fix = unprojectFromMeters(noiseM, path.interpolateCoordinate(spokenAtM));
    const alert = follower.addPosition(fix);
    return alert?.kind === 'turns' ? alert.turns.map(turn => ({...turn, spokenAtM})) : [];
  });
  return referenceTurns.map(({distanceM, side}) => {
    const measureErrorM = (turn: (typeof spokenTurns)[number]): number =>
      Math.abs(turn.spokenAtM + turn.aheadM - distanceM);
    const nearbyTurns = spokenTurns.filter(turn => measureErrorM(turn) <= SAME_TURN_RADIUS_M);
    const turn = minBy(
      nearbyTurns.filter(({direction}) => direction.endsWith(side)),
      measureErrorM,
    );
    if (!turn) {
      return nearbyTurns.length > 0 ? 'wrongSide' : 'silent';
    }
    const leadM = distanceM - turn.spokenAtM;
    if (leadM < MIN_LEAD_M) {
      return 'late';
    }
    return leadM > MAX_LEAD_M ? 'early' : 'passed';
  });
}

const cases: ReplayCase[] = JSON.parse(readFileSync(0, 'utf8'));
const outcomes = cases.flatMap(replayCase);
const {passed = 0, wrongSide = 0, late = 0, early = 0, silent = 0} = countBy(outcomes);
const isMet = passed >= MIN_PASS_RATE * outcomes.length && wrongSide === 0;
console.log(
  `Turns of ${process.argv[2]} spoken 20 to 80 m ahead: ${passed} of ${outcomes.length}; ` +
    `${late} late, ${early} early, ${silent} silent, ${wrongSide} on the wrong side ` +
    `(target 95% and none: ${isMet ? 'met' : 'MISSED'})`,
);
process.exitCode = isMet ? 0 : 1;
