// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';
import type {PanelProps} from '../panel/controls';

export function WatchPreview(_props: PanelProps): ReactNode {
  return null;
}
