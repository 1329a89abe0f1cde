// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';

export function TodaySessionCard({fallback}: {fallback: ReactNode}): ReactNode {
  return fallback;
}
