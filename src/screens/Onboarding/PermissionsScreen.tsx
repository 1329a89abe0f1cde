import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BatteryRestrictionNotice} from '../../components/BatteryRestrictionNotice';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Tag} from '../../components/Tag';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {usePreferences} from '../../hooks/usePreferences';
import {usePermission} from '../../queries/permissions';

const PERMISSION_ICONS = {
  location: 'crosshairs-gps',
  backgroundLocation: 'cellphone-lock',
  motion: 'shoe-print',
  health: 'heart-pulse',
  notifications: 'bell-outline',
} as const;

function PermissionRow({
  name,
  isDisabled,
}: {
  name: keyof typeof PERMISSION_ICONS;
  isDisabled?: boolean;
}) {
  const {t} = useTranslation();
  const {status, requestPermission} = usePermission(name);
  const isNarrowWindow = useIsNarrowWindow();
  const title = t(`permissions.${name}.title`);
  const actionLabel = t(status === 'blocked' ? 'permissions.settings' : 'permissions.allow');
  return (
    <ListRow
      icon={isNarrowWindow ? undefined : PERMISSION_ICONS[name]}
      title={title}
      subtitle={t(`permissions.${name}.reason`)}
      trailing={
        status === 'granted' || status === 'unavailable' ? (
          <Tag
            label={t(`permissions.${status}`)}
            tone={status === 'granted' ? 'success' : 'neutral'}
          />
        ) : (
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            variant="secondary"
            isCompact
            isDisabled={isDisabled}
            onPress={requestPermission}
          />
        )
      }
    />
  );
}

/** A step of onboarding. Settings opens it again later. */
export function PermissionsScreen() {
  const {t} = useTranslation();
  const [{hasSeenPermissions}, updatePreferences] = usePreferences();
  const hasLocation = usePermission('location').status === 'granted';
  return (
    <Screen
      kind={hasSeenPermissions ? 'stack' : 'plain'}
      title={t('permissions.title')}
      footer={
        !hasSeenPermissions && (
          <Button
            label={t('common.continue')}
            onPress={() => updatePreferences({hasSeenPermissions: true})}
          />
        )
      }>
      <Card>
        <AppText color="textMuted">{t('permissions.introduction')}</AppText>
        <List>
          <PermissionRow name="location" />
          <PermissionRow name="backgroundLocation" isDisabled={!hasLocation} />
          <PermissionRow name="motion" />
          <PermissionRow name="health" />
          <PermissionRow name="notifications" />
        </List>
        <Notice icon="battery-alert-variant-outline" message={t('permissions.batteryWarning')} />
        <BatteryRestrictionNotice />
      </Card>
    </Screen>
  );
}
