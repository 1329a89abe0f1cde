import {useTranslation} from 'react-i18next';

import {showErrorToast, showSuccessMessage} from '../core/toast';
import type {PersonSummary} from '../domain/community';
import {type AccessChangeName, useChangeAccess} from '../queries/people';
import {useConfirmation} from './useConfirmation';

/** Returns a function that asks first. */
export function useAccessChange(
  changeName: AccessChangeName,
  {id, displayName: name}: Pick<PersonSummary, 'id' | 'displayName'>,
): () => Promise<void> {
  const {t} = useTranslation();
  const changeAccess = useChangeAccess(changeName);
  const requestConfirmation = useConfirmation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`people.${changeName}.title`, {name}),
      message: t(`people.${changeName}.message`),
      confirmLabel: t(`people.${changeName}.label`),
      isDestructive: changeName !== 'unblockPerson',
    });
    if (isConfirmed) {
      await changeAccess(id).then(
        () => showSuccessMessage(t(`people.${changeName}.done`, {name})),
        showErrorToast,
      );
    }
  };
}
