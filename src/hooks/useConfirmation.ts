import {createContext, useContext} from 'react';

import {useTheme} from '../theme/useTheme';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends Confirmation {
  /** The theme of the requesting screen, which can differ from the app's. */
  isDark: boolean;
  onResult(isConfirmed: boolean): void;
}

export const ConfirmationContext = createContext<(pending: PendingConfirmation | null) => void>(
  () => {},
);

/** Returns a function that asks the user, and resolves with true if they confirm. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const setPending = useContext(ConfirmationContext);
  const {isDark} = useTheme();
  return async confirmation => {
    const isConfirmed = await new Promise<boolean>(onResult =>
      setPending({...confirmation, isDark, onResult}),
    );
    setPending(null);
    return isConfirmed;
  };
}
