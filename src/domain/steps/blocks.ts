/** The edits of the workout builder. Each returns new blocks. */
import {findLastIndex, sumBy} from 'lodash';

import {buildCoachedSession, type CoachedSession} from '../plans/coachedSession';
import {
  expandBlocks,
  isRecoveryStep,
  isRepeatStep,
  type StepBlock,
  type WorkoutStep,
  type WorkoutTemplate,
} from './step';

// The server's limits.
export const MAX_TEMPLATE_NAME_LENGTH = 60;
export const MAX_REPEAT_COUNT = 50;
export const MAX_STEP_COUNT = 200;
const MAX_BLOCK_COUNT = 30;
const MAX_BLOCK_STEP_COUNT = 10;

/** Relative to the runner's usual speed, for steps without a pace. */
const SPEED_FACTORS = {repeat: 1.15, recovery: 0.75, other: 1};
const OPEN_STEP_ESTIMATE_S = {repeat: 240, recovery: 90, other: 600};

export interface StepPosition {
  blockIndex: number;
  stepIndex: number;
}

export function isRepeatBlock({repeatCount, steps}: StepBlock): boolean {
  return repeatCount > 1 || steps.length > 1;
}

export function isWithinLimits(blocks: StepBlock[]): boolean {
  return (
    blocks.length <= MAX_BLOCK_COUNT &&
    sumBy(blocks, block => block.repeatCount * block.steps.length) <= MAX_STEP_COUNT &&
    blocks.every(
      block => block.repeatCount <= MAX_REPEAT_COUNT && block.steps.length <= MAX_BLOCK_STEP_COUNT,
    )
  );
}

/** A new block goes before the final cool-down. */
export function addBlock(blocks: StepBlock[], block: StepBlock): StepBlock[] {
  const index = findLastIndex(blocks, other => other.steps[0]!.kind !== 'cool_down') + 1;
  return [...blocks.slice(0, index), block, ...blocks.slice(index)];
}

export function updateBlock(
  blocks: StepBlock[],
  blockIndex: number,
  changes: Partial<StepBlock>,
): StepBlock[] {
  return blocks
    .map((block, index) => (index === blockIndex ? {...block, ...changes} : block))
    .filter(block => block.steps.length > 0);
}

/** Null removes the step, and a `stepIndex` past the block's end appends it. */
export function replaceStep(
  blocks: StepBlock[],
  {blockIndex, stepIndex}: StepPosition,
  step: WorkoutStep | null,
): StepBlock[] {
  const {steps} = blocks[blockIndex]!;
  return updateBlock(blocks, blockIndex, {
    steps: [...steps.slice(0, stepIndex), ...(step ? [step] : []), ...steps.slice(stepIndex + 1)],
  });
}

function swapItems<Item>(items: Item[], index: number, otherIndex: number): Item[] {
  const swappedItems = [...items];
  [swappedItems[index], swappedItems[otherIndex]] = [items[otherIndex]!, items[index]!];
  return swappedItems;
}

/** Moves a step inside its repeat, or else its block. Null at either end. */
export function moveStep(
  blocks: StepBlock[],
  {blockIndex, stepIndex}: StepPosition,
  offset: 1 | -1,
): StepBlock[] | null {
  const {steps} = blocks[blockIndex]!;
  if (steps[stepIndex + offset]) {
    return updateBlock(blocks, blockIndex, {
      steps: swapItems(steps, stepIndex, stepIndex + offset),
    });
  }
  return blocks[blockIndex + offset] ? swapItems(blocks, blockIndex, blockIndex + offset) : null;
}

export function estimateStep(
  step: WorkoutStep,
  usualSpeedMps: number,
): {distanceM: number; durationS: number} {
  const role = (isRepeatStep(step) && 'repeat') || (isRecoveryStep(step) && 'recovery') || 'other';
  const speedMps = step.speedRange
    ? (step.speedRange.minMps + step.speedRange.maxMps) / 2
    : usualSpeedMps * SPEED_FACTORS[role];
  const durationS = step.distanceM
    ? step.distanceM / speedMps
    : (step.durationS ?? OPEN_STEP_ESTIMATE_S[role]);
  return {distanceM: durationS * speedMps, durationS};
}

/** Without Premium, a step with a heart-rate zone is run by effort. */
export function buildTemplateSession(
  {name, blocks}: Pick<WorkoutTemplate, 'name' | 'blocks'>,
  isPremium: boolean,
): CoachedSession {
  const steps = expandBlocks(blocks).map(step => (isPremium ? step : {...step, hrZone: null}));
  return {...buildCoachedSession({kind: 'interval', name, steps}, null), isOutsidePlan: true};
}
