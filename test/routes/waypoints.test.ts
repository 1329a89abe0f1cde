import {range} from 'lodash';

import {
  EMPTY_HISTORY,
  getWaypoints,
  reduceWaypoints,
  type WaypointAction,
} from '../../src/domain/routes/waypoints';

function buildWaypoint(lng: number) {
  return {lat: 0, lng};
}

/** Adds waypoints at the longitudes 1 to `count`, applies `actions`, and returns the longitudes. */
function applyActions(count: number, ...actions: WaypointAction[]) {
  const additions = range(1, count + 1).map(lng => ({kind: 'add', waypoint: buildWaypoint(lng)}));
  const history = [...additions, ...actions].reduce(reduceWaypoints, EMPTY_HISTORY);
  return getWaypoints(history).map(waypoint => waypoint.lng);
}

it('closes a loop once', () => {
  expect(applyActions(3, {kind: 'closeLoop'}, {kind: 'closeLoop'})).toEqual([1, 2, 3, 1]);
});

it('returns through the same waypoints', () => {
  expect(applyActions(3, {kind: 'outAndBack'})).toEqual([1, 2, 3, 2, 1]);
});

it('keeps a loop closed when its start is moved', () => {
  const move = {kind: 'move', from: buildWaypoint(1), to: buildWaypoint(9)} as const;

  expect(applyActions(3, {kind: 'closeLoop'}, move)).toEqual([9, 2, 3, 9]);
});

it('undoes an out-and-back in one step', () => {
  expect(applyActions(3, {kind: 'outAndBack'}, {kind: 'undo'})).toEqual([1, 2, 3]);
});

it('redoes an undone change', () => {
  expect(applyActions(3, {kind: 'undo'}, {kind: 'undo'}, {kind: 'redo'})).toEqual([1, 2]);
});

it('has nothing to redo after a new change', () => {
  expect(applyActions(3, {kind: 'undo'}, {kind: 'closeLoop'}, {kind: 'redo'})).toEqual([1, 2, 1]);
});

it('refuses a change that exceeds 100 waypoints', () => {
  expect(applyActions(51, {kind: 'outAndBack'})).toHaveLength(51);
});
