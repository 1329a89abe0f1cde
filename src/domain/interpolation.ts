import {sortedLastIndex} from 'lodash';

/** Piecewise linear, and constant beyond either end, like NumPy's `interp`. `xs` must not descend. */
export function interpolateLinear(x: number, xs: number[], ys: number[]): number {
  const index = sortedLastIndex(xs, x);
  if (index === 0 || index === xs.length) {
    return ys[Math.max(index - 1, 0)]!;
  }
  const fraction = (x - xs[index - 1]!) / (xs[index]! - xs[index - 1]!);
  return ys[index - 1]! + fraction * (ys[index]! - ys[index - 1]!);
}
