import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardMap, MAP_LIST_PROPS} from '../../components/CardMap';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListScreen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {calculateZoneBounds, type PrivacyZone} from '../../domain/privacyZones';
import type {RootScreenProps} from '../../navigation/types';
import {usePrivacyZonesQuery} from '../../queries/privacyZones';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {buildZoneCircle} from './zoneCircle';

function ZoneCard({zone, zoneNumber}: {zone: PrivacyZone; zoneNumber: number}) {
  const {t} = useTranslation();
  const mapProps = useMemo(
    () => ({circles: [buildZoneCircle(zone)], fitCoordinates: calculateZoneBounds(zone)}),
    [zone],
  );
  return (
    <Card
      title={t('privacyZones.zone', {zoneNumber})}
      caption={t('privacyZones.since', {
        date: moment(zone.createdAt).format(DATE_FORMATS.fullDate),
      })}>
      <CardMap {...mapProps} />
    </Card>
  );
}

export function PrivacyZonesScreen({navigation}: RootScreenProps<'PrivacyZones'>) {
  const {t} = useTranslation();
  const zonesQuery = usePrivacyZonesQuery();
  const zones = zonesQuery.data ?? [];
  return (
    <ListScreen
      title={t('settings.privacyZones')}
      data={zones}
      {...MAP_LIST_PROPS}
      renderItem={({item, index}) => <ZoneCard zone={item} zoneNumber={zones.length - index} />}
      ListHeaderComponent={
        zones.length > 0 ? (
          <Card title={t('privacyZones.heading')}>
            <AppText color="textMuted">{t('privacyZones.explanation')}</AppText>
          </Card>
        ) : null
      }
      ListEmptyComponent={
        <QueryBoundary query={zonesQuery} skeleton={<CardSkeleton />}>
          {() => (
            <EmptyState
              illustration="privacy"
              {...t('privacyZones.empty', {returnObjects: true})}
            />
          )}
        </QueryBoundary>
      }
      footer={
        <Button
          label={t('privacyZones.add')}
          icon="plus"
          onPress={() => navigation.navigate('AddPrivacyZone')}
        />
      }
      onRefresh={zonesQuery.refetch}
    />
  );
}
