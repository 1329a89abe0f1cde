import type {ReactNode} from 'react';

import {Card} from './Card';
import {IllustratedHeading, type IllustratedHeadingProps} from './IllustratedHeading';

interface EmptyStateProps extends IllustratedHeadingProps {
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({children, ...headingProps}: EmptyStateProps) {
  return (
    <Card>
      <IllustratedHeading {...headingProps} />
      {children}
    </Card>
  );
}
