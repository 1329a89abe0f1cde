import {compact} from 'lodash';
import moment from 'moment';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button, type ButtonProps} from '../../components/Button';
import {ConnectionErrorNotice} from '../../components/ConnectionErrorNotice';
import {IconBadge, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {useAdapters} from '../../core/contexts';
import {
  type Connection,
  type ConnectionId,
  getConnectionStatus,
} from '../../domain/connections/connection';
import {getLocalDate} from '../../domain/dates';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useToday} from '../../hooks/useToday';
import {createThemedStyles} from '../../theme/useTheme';
import {DATE_FORMATS, formatRelativeDate} from '../../utils/dateFormats';

const ICONS: Record<ConnectionId, IconName> = {
  healthStore: 'heart',
  watch: 'watch',
  watchAccount: 'watch-import',
  nutrition: 'food-apple',
  hrSensor: 'heart-pulse',
  shoeSensor: 'shoe-sneaker',
};

const STATUS_COLORS = {
  connected: 'successText',
  disconnected: 'textMuted',
  error: 'warningText',
  locked: 'textMuted',
} as const;

interface ConnectionRowProps {
  id: ConnectionId;
  connection: Connection | undefined;
  isSyncing: boolean;
  /** Premium is missing; `onConnect` then opens it. */
  isLocked?: boolean;
  children?: ReactNode;
  onConnect(): void;
  onSync(): void;
  onDisconnect(): void;
}

function LastSyncText({timeMs}: {timeMs: number | null}) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <AppText variant="caption" color="textMuted">
      {timeMs === null
        ? t('connections.neverSynced')
        : t('connections.lastSync', {
            date: formatRelativeDate(getLocalDate(timeMs), today),
            time: moment(timeMs).format(DATE_FORMATS.time),
          })}
    </AppText>
  );
}

function ActionButton({title, ...buttonProps}: ButtonProps & {title: string}) {
  const {t} = useTranslation();
  const accessibilityLabel = t('connections.actionLabel', {action: buttonProps.label, title});
  return <Button isCompact accessibilityLabel={accessibilityLabel} {...buttonProps} />;
}

function ConnectedActions({title, ...row}: ConnectionRowProps & {title: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const requestConfirmation = useConfirmation();

  async function confirmDisconnection(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('connections.disconnectTitle', {name: row.connection?.name}),
      message: t('connections.disconnectMessage'),
      confirmLabel: t('connections.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) {
      row.onDisconnect();
    }
  }

  return (
    <Row gap={8} isWrapping>
      <ActionButton
        title={title}
        label={t(row.isLocked ? 'common.unlockWithPremium' : 'connections.syncNow')}
        variant="secondary"
        isLoading={row.isSyncing}
        onPress={row.isLocked ? row.onConnect : row.onSync}
        style={styles.action}
      />
      <ActionButton
        title={title}
        label={t('connections.disconnect')}
        variant="muted"
        onPress={confirmDisconnection}
        style={styles.action}
      />
    </Row>
  );
}

export function ConnectionRow(props: ConnectionRowProps) {
  const {id, connection, isLocked, children, onConnect} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const store = useAdapters().healthStore.name;
  const title = t(`connections.${id}.title`, {store});
  const status = isLocked ? 'locked' : getConnectionStatus(connection);
  const deviceName = connection?.name !== title && connection?.name;
  return (
    <Column role="group" aria-label={title} gap={8} style={styles.row}>
      <Row gap={12}>
        <IconBadge name={ICONS[id]} />
        <Column flex={1}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="captionStrong" color={STATUS_COLORS[status]}>
            {compact([t(`connections.status.${status}`), deviceName]).join(' · ')}
          </AppText>
          {connection && <LastSyncText timeMs={connection.lastSyncAtMs} />}
        </Column>
        {!connection && (
          <ActionButton title={title} label={t('connections.connect')} onPress={onConnect} />
        )}
      </Row>
      {!connection && (
        <AppText variant="caption" color="textMuted">
          {t(`connections.${id}.description`, {store})}
        </AppText>
      )}
      {connection?.errorCode && !isLocked ? (
        <ConnectionErrorNotice errorCode={connection.errorCode} />
      ) : (
        children
      )}
      {connection && <ConnectedActions {...props} title={title} />}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {paddingVertical: 14, borderTopWidth: 1, borderTopColor: colors.border},
  action: {flexGrow: 1},
}));
