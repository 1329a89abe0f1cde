// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';
import type {PanelProps} from './controls';

export function ConnectionsSection(_props: PanelProps): ReactNode {
  return null;
}
