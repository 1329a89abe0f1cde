// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';

export function WeeklyZonesCard(): ReactNode {
  return null;
}
