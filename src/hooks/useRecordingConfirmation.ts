import {useContext} from 'react';

import {useServices} from '../core/contexts';
import {ConfirmationContext, useConfirmation} from './useConfirmation';

/** Like `useConfirmation`. The dialog closes unconfirmed if the watch ends the recording first. */
export function useRecordingConfirmation(): ReturnType<typeof useConfirmation> {
  const {recorder} = useServices();
  const setPending = useContext(ConfirmationContext);
  const requestConfirmation = useConfirmation();

  return confirmation =>
    new Promise(resolve => {
      const unsubscribe = recorder.store.subscribe((current, previous) => {
        if (!current || (current.status === 'finished' && previous?.status !== 'finished')) {
          setPending(null);
          closeDialog(false);
        }
      });
      function closeDialog(isConfirmed: boolean): void {
        unsubscribe();
        resolve(isConfirmed);
      }
      requestConfirmation(confirmation).then(closeDialog);
    });
}
