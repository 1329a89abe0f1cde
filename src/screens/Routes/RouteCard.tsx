import {useNavigation} from '@react-navigation/native';
import {compact} from 'lodash';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {PolylineThumbnail} from '../../components/PolylineThumbnail';
import {RouteButtons} from '../../components/routes/RouteButtons';
import {Touchable} from '../../components/Touchable';
import {calculateHaversineM, type Coordinate} from '../../domain/geo';
import {getRouteStart, type Route} from '../../domain/routes/route';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useRunningSpeed} from '../../hooks/useRunningSpeed';
import {formatDistance, formatRoundedDuration} from '../../utils/format';
import {formatRouteAscent} from '../../utils/routeText';

interface RouteCardProps {
  route: Route;
  position: Coordinate | null;
  /** One row, to keep the map visible. Save is then on the route's own screen. */
  isCompact?: boolean;
}

export const RouteCard = memo(function RouteSummaryCard({
  route,
  position,
  isCompact,
}: RouteCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const thumbnailSize = useIsNarrowWindow() ? 40 : 62;
  const duration = formatRoundedDuration(route.distanceM / useRunningSpeed().speedMps).text;
  const metrics = compact([
    formatRouteAscent(route.elevGainM, units),
    !isCompact && t('routes.estimatedDuration', {duration}),
  ]);
  const startDetails = compact([
    position &&
      t('routes.startDistance', {
        distance: formatDistance(calculateHaversineM(position, getRouteStart(route)), units, 1)
          .text,
      }),
    route.startPlaceName,
  ]);
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <Touchable
        onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
        style={isCompact && styles.compactSummary}>
        <Row gap={12}>
          {!isCompact && <PolylineThumbnail polyline={route.polyline} size={thumbnailSize} />}
          <Column flex={1}>
            <AppText variant={isCompact ? 'bodyStrong' : 'title'} numberOfLines={1}>
              {route.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              <AppText variant="bodyStrong">
                {formatDistance(route.distanceM, units, 1).text}
              </AppText>
              {` · ${metrics.join(' · ')}`}
            </AppText>
            {!isCompact && (
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {startDetails.join(' · ')}
              </AppText>
            )}
          </Column>
        </Row>
      </Touchable>
      <RouteButtons route={route} isCompact isSaveHidden={isCompact} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: 16},
  compactCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 10,
  },
  compactSummary: {flex: 1},
});
