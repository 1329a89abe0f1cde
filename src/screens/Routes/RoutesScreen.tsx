// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';

export function RoutesScreen(): ReactNode {
  return null;
}
