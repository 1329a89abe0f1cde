import {clamp} from 'lodash';

/** The mean width of a character of an axis label, rounded up. */
const CHARACTER_WIDTH = 6.2;
const MIN_LABEL_GAP = 4;

export interface AxisLabel {
  /** From 0 at the left of the plot to 1 at its right. */
  position: number;
  text: string;
  isStrong?: boolean;
}

type PlacedLabel = AxisLabel & {centerX: number};

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

function isSeparate(left: PlacedLabel, right: PlacedLabel): boolean {
  const halfWidths = estimateLabelWidth(left.text + right.text) / 2;
  return right.centerX - left.centerX >= halfWidths + MIN_LABEL_GAP;
}

/** Moves `labels` inside `width`, and drops one that would touch the previous or the last one. */
export function layOutLabels(
  labels: AxisLabel[],
  getX: (position: number) => number,
  width: number,
): PlacedLabel[] {
  const candidates = labels.map(label => {
    const halfWidth = estimateLabelWidth(label.text) / 2;
    return {...label, centerX: clamp(getX(label.position), halfWidth, width - halfWidth)};
  });
  const lastLabel = candidates.pop();
  if (!lastLabel) {
    return [];
  }
  const placedLabels: PlacedLabel[] = [];
  for (const label of candidates) {
    const previousLabel = placedLabels.at(-1);
    if ((!previousLabel || isSeparate(previousLabel, label)) && isSeparate(label, lastLabel)) {
      placedLabels.push(label);
    }
  }
  return [...placedLabels, lastLabel];
}
