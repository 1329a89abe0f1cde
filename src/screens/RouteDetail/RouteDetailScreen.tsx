import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {RouteButtons} from '../../components/routes/RouteButtons';
import {RouteMapCard} from '../../components/routes/RouteMapCard';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {Touchable} from '../../components/Touchable';
import type {RootScreenProps} from '../../navigation/types';
import {useRouteQuery} from '../../queries/routes';
import {RouteActions} from './RouteActions';
import {ElevationCard, RouteSummaryCard} from './RouteCards';

export function RouteDetailScreen({
  route: screenRoute,
  navigation,
}: RootScreenProps<'RouteDetail'> | RootScreenProps<'SharedRoute'>) {
  const {t} = useTranslation();
  // A link's query string also arrives as params, and must not choose the request's path.
  const reference =
    screenRoute.name === 'SharedRoute'
      ? {shareToken: screenRoute.params.shareToken}
      : screenRoute.params;
  const routeQuery = useRouteQuery(reference);
  const route = routeQuery.data;
  const content = route ? (
    <>
      <Touchable
        aria-label={t('routeDetail.openMap')}
        onPress={() => navigation.navigate('RouteMap', {route})}>
        <RouteMapCard polyline={route.polyline} />
      </Touchable>
      <RouteSummaryCard route={route} />
      <ElevationCard route={route} />
    </>
  ) : (
    <EmptyState illustration="missing" {...t('routeDetail.missing', {returnObjects: true})}>
      <Button
        label={t('routeDetail.findRoutes')}
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', {screen: 'RoutesTab'})}
      />
    </EmptyState>
  );
  return (
    <Screen
      title={t('routeDetail.title')}
      actions={route && <RouteActions route={route} reference={reference} />}
      footer={route && <RouteButtons route={route} reference={reference} />}
      onRefresh={routeQuery.refetch}>
      <QueryBoundary query={routeQuery} skeleton={<CardSkeleton height={320} />}>
        {() => content}
      </QueryBoundary>
    </Screen>
  );
}
