// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';

export function PlansScreen(): ReactNode {
  return null;
}
