import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {CORNER_OVERLAP} from '../../components/Screen';
import type {Coordinate} from '../../domain/geo';
import type {Route} from '../../domain/routes/route';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {SIZES} from '../../theme/sizes';
import {NewRouteButtons} from './NewRouteButtons';
import {RouteCard} from './RouteCard';

interface RouteListViewProps {
  routes: Route[];
  position: Coordinate | null;
  searchCenter: Coordinate | null;
  emptyState: ReactElement;
  onRefresh(): Promise<unknown>;
}

export function RouteListView({
  routes,
  position,
  searchCenter,
  emptyState,
  onRefresh,
}: RouteListViewProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <>
      <FlatList
        data={routes}
        renderItem={({item}) => <RouteCard route={item} position={position} />}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
      <View style={styles.buttons}>
        <NewRouteButtons center={searchCenter} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: SIZES.cardMargin, padding: SIZES.cardMargin, paddingTop: 4, paddingBottom: 96},
  buttons: {position: 'absolute', right: SIZES.cardMargin, bottom: CORNER_OVERLAP + 12},
});
