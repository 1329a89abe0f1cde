import {useTranslation} from 'react-i18next';

import {useAdapters} from '../core/contexts';
import {useIsBatteryRestricted} from '../queries/permissions';
import {Notice} from './Notice';

export function BatteryRestrictionNotice() {
  const {t} = useTranslation();
  const {permissions} = useAdapters();
  if (!useIsBatteryRestricted()) {
    return null;
  }
  return (
    <Notice
      icon="battery-off-outline"
      tone="warning"
      message={t('permissions.batteryRestricted')}
      action={{
        label: t('permissions.openBatterySettings'),
        onPress: () => permissions.openBatterySettings(),
      }}
    />
  );
}
