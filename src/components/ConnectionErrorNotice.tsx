import {useTranslation} from 'react-i18next';

import {useAdapters} from '../core/contexts';
import type {ConnectionErrorCode} from '../domain/connections/connection';
import type {ButtonProps} from './Button';
import {Notice} from './Notice';

/** Says what to do, and opens the system screen where that is done. */
export function ConnectionErrorNotice({errorCode}: {errorCode: ConnectionErrorCode}) {
  const {t} = useTranslation();
  const {healthStore, permissions} = useAdapters();
  const store = healthStore.name;
  const storeAction = {
    label: t('connections.openStore', {store}),
    onPress: () => healthStore.openSettings(),
  };
  const actions: Partial<Record<ConnectionErrorCode, ButtonProps>> = {
    healthDenied: storeAction,
    healthFailed: storeAction,
    healthReadOnly: storeAction,
    bluetoothDenied: {label: t('common.openSettings'), onPress: () => permissions.openSettings()},
  };
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      message={t(`connections.errors.${errorCode}`, {store})}
      action={actions[errorCode]}
    />
  );
}
