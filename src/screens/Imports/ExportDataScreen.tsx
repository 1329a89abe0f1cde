import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {StatGrid} from '../../components/StatValue';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAccountExportQuery, useRequestExport, useShareExport} from '../../queries/exports';
import type {AccountExport} from '../../services/api/exports.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber} from '../../utils/format';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_SIZE_MB = 0.1;
const CONTENTS = [
  {name: 'workouts', icon: 'run'},
  {name: 'routes', icon: 'map-marker-path'},
  {name: 'account', icon: 'account-outline'},
] as const;

function ExportStatus({accountExport}: {accountExport: AccountExport | null}) {
  const {t} = useTranslation();
  if (accountExport?.status !== 'ready') {
    const status = accountExport?.status ?? 'none';
    return (
      <EmptyState
        illustration={status === 'failed' ? 'error' : 'archive'}
        title={t(`exports.status.${status}.title`)}
        message={t(`exports.status.${status}.message`)}
      />
    );
  }
  const {createdAt, expiresAt, sizeBytes, workoutCount} = accountExport;
  const sizeMb = Math.max((sizeBytes ?? 0) / BYTES_PER_MEGABYTE, MIN_SHOWN_SIZE_MB);
  return (
    <Card
      title={t('exports.readyTitle')}
      caption={moment(createdAt).format(DATE_FORMATS.dayAndMonth)}>
      <StatGrid
        stats={[
          {label: t('exports.workoutCount'), value: formatNumber(workoutCount)},
          {label: t('exports.size'), value: formatNumber(sizeMb, 1), unit: t('exports.megabytes')},
          {label: t('exports.expiry'), value: moment(expiresAt).format(DATE_FORMATS.dayAndMonth)},
        ]}
      />
      <Notice icon="shield-lock-outline" message={t('exports.privacyNotice')} />
    </Card>
  );
}

function ExportButtons({status}: {status: AccountExport['status'] | undefined}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const requestMutation = useRequestExport();
  const shareMutation = useShareExport();
  const isReady = status === 'ready';
  return (
    <>
      {isReady && (
        <Button
          label={t('exports.save')}
          icon="export-variant"
          isLoading={shareMutation.isPending}
          isDisabled={!isOnline}
          onPress={shareMutation.mutate}
        />
      )}
      <Button
        label={t(isReady ? 'exports.prepareAgain' : 'exports.prepare')}
        variant={isReady ? 'text' : 'primary'}
        isLoading={requestMutation.isPending || status === 'preparing'}
        isDisabled={!isOnline || shareMutation.isPending}
        onPress={requestMutation.mutate}
      />
    </>
  );
}

export function ExportDataScreen() {
  const {t} = useTranslation();
  const exportQuery = useAccountExportQuery();
  return (
    <Screen
      title={t('exports.title')}
      onRefresh={exportQuery.refetch}
      footer={
        exportQuery.data !== undefined && <ExportButtons status={exportQuery.data?.status} />
      }>
      <QueryBoundary query={exportQuery} skeleton={<CardSkeleton height={160} />}>
        {accountExport => <ExportStatus accountExport={accountExport} />}
      </QueryBoundary>
      <Card title={t('exports.contentsTitle')}>
        <List>
          {CONTENTS.map(({name, icon}) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`exports.contents.${name}.title`)}
              subtitle={t(`exports.contents.${name}.hint`)}
            />
          ))}
        </List>
      </Card>
    </Screen>
  );
}
