import {useNavigation} from '@react-navigation/native';
import {uniqBy} from 'lodash';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {ListRow, RadioRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PolylineThumbnail} from '../../components/PolylineThumbnail';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListSkeleton} from '../../components/Skeleton';
import {type FollowedRoute, reverseRoute} from '../../domain/routes/followedRoute';
import {useAthlete} from '../../hooks/useAthlete';
import {pickFollowedRoute} from '../../hooks/useFollowRoute';
import {usePosition} from '../../hooks/usePosition';
import {NEARBY_FILTER, useRouteResults} from '../../hooks/useRouteResults';
import {useRouteListQuery} from '../../queries/routes';
import {formatRouteMetrics} from '../../utils/routeText';
import type {RecordingOptionProps} from './optionProps';

/** Lists the chosen route, then the saved ones, the user's own, and those nearby. */
export function RoutePicker({
  options,
  onChange,
  onClose,
}: RecordingOptionProps & {onClose(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const savedQuery = useRouteListQuery('saved');
  const ownRoutes = useRouteListQuery('mine').data;
  const nearbyRoutes = useRouteResults(NEARBY_FILTER, usePosition().likelyPosition).routes;
  const {route: chosenRoute, activityTypeId} = options;
  const routes = uniqBy<FollowedRoute>(
    [chosenRoute ?? [], savedQuery.data ?? [], ownRoutes ?? [], nearbyRoutes].flat(),
    'id',
  );

  function selectRoute(route: FollowedRoute | null): void {
    onChange({route: route && pickFollowedRoute(route)});
    onClose();
  }

  const header = (
    <>
      {chosenRoute && (
        <ListRow
          icon="swap-horizontal"
          title={t('routePicker.reverse')}
          subtitle={chosenRoute.name}
          onPress={() => selectRoute(reverseRoute(chosenRoute))}
        />
      )}
      <ListRow
        icon="auto-fix"
        title={t('makeLoop.title')}
        subtitle={t('routePicker.loopHint')}
        onPress={() => {
          onClose();
          navigation.navigate('MakeLoop', {recordingOptions: {activityTypeId}});
        }}
      />
      <RadioRow
        icon="map-marker-off-outline"
        title={t('routePicker.none')}
        isSelected={chosenRoute === null}
        onPress={() => selectRoute(null)}
      />
    </>
  );
  return (
    <FlatList
      data={routes}
      keyExtractor={route => String(route.id)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary query={savedQuery} skeleton={<ListSkeleton />}>
          {() => <Notice icon="bookmark-outline" message={t('routePicker.empty')} />}
        </QueryBoundary>
      }
      renderItem={({item: route}) => (
        <RadioRow
          leading={<PolylineThumbnail polyline={route.polyline} size={40} />}
          title={route.name}
          subtitle={formatRouteMetrics(route, units)}
          isSelected={route === chosenRoute}
          onPress={() => selectRoute(route)}
        />
      )}
    />
  );
}
