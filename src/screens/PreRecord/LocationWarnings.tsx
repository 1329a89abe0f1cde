import {useTranslation} from 'react-i18next';

import {BatteryRestrictionNotice} from '../../components/BatteryRestrictionNotice';
import {Notice} from '../../components/Notice';
import {useAdapters} from '../../core/contexts';
import {useIsLocationPowerSaved, usePermission} from '../../queries/permissions';

function BatterySaverNotice() {
  const {t} = useTranslation();
  const {permissions} = useAdapters();
  return (
    useIsLocationPowerSaved() && (
      <Notice
        icon="battery-alert-variant-outline"
        tone="warning"
        message={t('permissions.batterySaver')}
        action={{
          label: t('permissions.openBatterySaverSettings'),
          onPress: () => permissions.openBatterySaverSettings(),
        }}
      />
    )
  );
}

/** The reasons why a GPS recording could fail. */
export function LocationWarnings() {
  const {t} = useTranslation();
  const permissions = {
    location: usePermission('location'),
    backgroundLocation: usePermission('backgroundLocation'),
  };
  const missingName = (['location', 'backgroundLocation'] as const).find(name =>
    ['denied', 'blocked'].includes(permissions[name].status ?? 'granted'),
  );
  return (
    <>
      {missingName && (
        <Notice
          icon="map-marker-alert-outline"
          tone="warning"
          message={t(`preRecord.missing.${missingName}.message`)}
          action={{
            label: t(`preRecord.missing.${missingName}.action`),
            onPress: permissions[missingName].requestPermission,
          }}
        />
      )}
      <BatterySaverNotice />
      <BatteryRestrictionNotice />
    </>
  );
}
