// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';

export function ShoeField(_props: {
  activityTypeId: number;
  value: string | null;
  onChange(shoeId: string | null): void;
}): ReactNode {
  return null;
}
