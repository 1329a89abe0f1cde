import {range} from 'lodash';

import {addDays} from '../../src/domain/dates';
import {encodePolyline} from '../../src/domain/polyline';
import {buildCoordinate, DAY_MS, NOW_MS} from '../support/builders';
import {pressControl, renderApp} from '../support/renderApp';
import type {TestPhone} from '../support/testPhone';

export const TODAY = '2026-05-06';

export function buildStartAt(ageDays: number) {
  return new Date(NOW_MS - ageDays * DAY_MS - 3_600_000).toISOString();
}

/** 54 km a week for eight weeks, then 96 km in six days: [ageDays, distanceM]. */
export const JUMP_RUNS = [
  ...range(7, 63)
    .filter(ageDays => ageDays % 7 !== 0)
    .map(ageDays => [ageDays, 9000 + 1500 * Math.sin(ageDays * 2.1)]),
  ...range(6).map(ageDays => [ageDays, 16_000]),
];

/** Straight lines through [northM, eastM] corners. */
export function buildOutline(...corners: [number, number][]) {
  return encodePolyline(
    corners.map(([northM, eastM]) => ({...buildCoordinate(northM), lng: 25 + eastM / 55_600})),
  );
}

/** A runner whose score rose from 42 to 45 in a year. */
export function buildProgress(fitnessOverrides = {}) {
  const weeks = range(53).map(index => ({
    date: addDays(TODAY, 7 * (index - 52)),
    value: 42 + (3 * index) / 52,
  }));
  const trend = {lastDate: TODAY, direction: 'up', runCount: 14};
  return {
    fitness: {
      score: 45,
      isLowerBound: false,
      workoutId: 'race',
      evidenceDate: TODAY,
      lastHardRunDate: TODAY,
      lastRunDate: TODAY,
      predictions: [{raceDistance: '5k', distanceM: 5000, durationS: 1310, maxDurationS: null}],
      speeds: null,
      weeks,
      trends: [
        {
          ...trend,
          weekCount: 13,
          firstDate: weeks[39].date,
          changePercent: 1.7,
          direction: 'level',
        },
        {...trend, weekCount: 52, firstDate: weeks[0].date, changePercent: 7.1},
      ],
      ...fitnessOverrides,
    },
    steadySpeed: {referenceHr: null, runCount: 0, weeks: [], trends: []},
    yearBests: [],
    estimatedEfforts: {},
  };
}

export async function openProgress(phone: TestPhone) {
  await renderApp(phone);
  await pressControl(/^Your progress/);
}
