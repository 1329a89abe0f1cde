// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';
import type {SheetProps} from '../BottomSheet';

export function ActivityPicker(
  _props: SheetProps & {onSelect(activityTypeId: number): void},
): ReactNode {
  return null;
}
