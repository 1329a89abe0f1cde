// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';
import type {RecordingOptionProps} from '../PreRecord/optionProps';

export function RouteOptionRow(_props: RecordingOptionProps): ReactNode {
  return null;
}
