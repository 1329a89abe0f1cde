import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {ElevationProfile} from '../../components/routes/ElevationProfile';
import {RouteSharing} from '../../components/routes/RouteSharing';
import {RouteStats} from '../../components/routes/RouteStats';
import {Tag} from '../../components/Tag';
import type {Route} from '../../domain/routes/route';
import {useAthlete} from '../../hooks/useAthlete';
import {formatElevation} from '../../utils/format';

const PRIVACY_ICONS = {
  private: 'lock-outline',
  friends: 'account-multiple-outline',
  public: 'earth',
} as const;

export function RouteSummaryCard({route}: {route: Route}) {
  const {t} = useTranslation();
  const {ownerDetails, ownerName, privacy, startPlaceName} = route;
  const hasLink = Boolean(ownerDetails?.shareUrl);
  const subtitle = compact([
    startPlaceName && t('routeDetail.startPlace', {placeName: startPlaceName}),
    !ownerDetails && ownerName && t('routeDetail.owner', {name: ownerName}),
  ]).join(' · ');
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="metric">
          {route.name}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      <RouteStats {...route} />
      {ownerDetails && (
        <Row gap={8} isWrapping>
          <Tag icon={PRIVACY_ICONS[privacy]} label={t(`privacy.${privacy}`)} tone="neutral" />
          {hasLink && <Tag icon="link-variant" label={t('routeDetail.hasLink')} />}
        </Row>
      )}
      {ownerDetails && (hasLink || privacy !== 'private') && (
        <RouteSharing {...ownerDetails} polyline={route.polyline} />
      )}
    </Card>
  );
}

export function ElevationCard({route}: {route: Route}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const profile = route.elevationProfileM;
  const caption = profile
    ? t('routes.range.between', {
        min: formatElevation(Math.min(...profile), units).value,
        max: formatElevation(Math.max(...profile), units).text,
      })
    : undefined;
  return (
    <Card title={t('routeDetail.elevation')} caption={caption}>
      <ElevationProfile route={route} />
    </Card>
  );
}
