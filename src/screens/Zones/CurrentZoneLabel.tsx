// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';

export function CurrentZoneLabel(_props: {hr: number | null}): ReactNode {
  return null;
}
