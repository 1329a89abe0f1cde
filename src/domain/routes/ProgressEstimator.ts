import {minBy, sortBy} from 'lodash';

import type {DirectedMatch} from './RouteCourse';

const MAX_HYPOTHESIS_COUNT = 8;
/** Errors up to these sizes are GPS noise and cost nothing. */
const OFFSET_TOLERANCE_M = 15;
const PROGRESS_TOLERANCE_M = 5;
const OFFSET_COST_SCALE_M = 40;
const PROGRESS_COST_SCALE_M = 20;
/** Halfway along a route, both directions have the same progress. */
const REVERSAL_COST = 2;
/** Where both directions start along the same way, the route's own direction is assumed. */
const INITIAL_REVERSAL_COST = 0.1;
/** Between two steps, a match further than this from the expected progress is another pass. */
const MAX_REFINEMENT_M = 20;

interface Hypothesis {
  progressM: number;
  isReversed: boolean;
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
  private hypotheses: Hypothesis[] = [false, true].map(isReversed => ({
    progressM: 0,
    isReversed,
    cost: isReversed ? INITIAL_REVERSAL_COST : 0,
  }));

  get progressM(): number {
    return this.hypotheses[0]!.progressM;
  }

  get isReversed(): boolean {
    return this.hypotheses[0]!.isReversed;
  }

  /** The progress at a position `movedM` after the latest step, which stays the latest. */
  refineProgressM(matches: DirectedMatch[], movedM: number): number {
    const measureErrorM = (match: DirectedMatch): number =>
      Math.abs(match.progressM - this.progressM - movedM);
    const candidates = matches.filter(
      match => match.isReversed === this.isReversed && measureErrorM(match) <= MAX_REFINEMENT_M,
    );
    return minBy(candidates, measureErrorM)?.progressM ?? this.progressM;
  }

  /** `matches` must not be empty. `movedM` is the displacement since the previous call. */
  addMatches(matches: DirectedMatch[], movedM: number): void {
    const hypotheses = matches.map(({progressM, offsetM, isReversed}) => {
      const pathCosts = this.hypotheses.map(
        previous =>
          previous.cost +
          calculateTransitionCost(progressM - previous.progressM, movedM) +
          (previous.isReversed === isReversed ? 0 : REVERSAL_COST),
      );
      const offsetCost = Math.max(0, offsetM - OFFSET_TOLERANCE_M) / OFFSET_COST_SCALE_M;
      return {progressM, isReversed, cost: Math.min(...pathCosts) + offsetCost};
    });
    this.hypotheses = sortBy(hypotheses, 'cost').slice(0, MAX_HYPOTHESIS_COUNT);
  }
}
