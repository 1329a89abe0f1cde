import {sortBy} from 'lodash';

import type {RouteMatch} from './RouteIndex';

const MAX_HYPOTHESIS_COUNT = 8;
/** Errors up to these sizes are GPS noise and cost nothing. */
const OFFSET_TOLERANCE_M = 15;
const PROGRESS_TOLERANCE_M = 5;
const OFFSET_COST_SCALE_M = 40;
const PROGRESS_COST_SCALE_M = 20;

interface Hypothesis {
  progressM: number;
  cost: number;
}

/** The logarithm lets a few steps of evidence outweigh one shortcut, however long it is. */
function calculateTransitionCost(progressChangeM: number, movedM: number): number {
  const errorM = Math.max(0, Math.abs(progressChangeM - movedM) - PROGRESS_TOLERANCE_M);
  return Math.log1p(errorM / PROGRESS_COST_SCALE_M);
}

/**
 * Decides which pass of a route the runner is on, where the route overlaps or crosses itself.
 * This is the Viterbi algorithm: the best match is the one whose history advanced along the route
 * by as much as the runner moved.
 */
export class ProgressEstimator {
  private hypotheses: Hypothesis[] = [{progressM: 0, cost: 0}];

  get progressM(): number {
    return this.hypotheses[0]!.progressM;
  }

  /** `matches` must not be empty. `movedM` is the displacement since the previous call. */
  addMatches(matches: RouteMatch[], movedM: number): void {
    const hypotheses = matches.map(({progressM, offsetM}) => {
      const pathCosts = this.hypotheses.map(
        previous => previous.cost + calculateTransitionCost(progressM - previous.progressM, movedM),
      );
      const offsetCost = Math.max(0, offsetM - OFFSET_TOLERANCE_M) / OFFSET_COST_SCALE_M;
      return {progressM, cost: Math.min(...pathCosts) + offsetCost};
    });
    this.hypotheses = sortBy(hypotheses, 'cost').slice(0, MAX_HYPOTHESIS_COUNT);
  }
}
