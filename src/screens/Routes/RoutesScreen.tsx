import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {ScreenFrame} from '../../components/Screen';
import type {Coordinate} from '../../domain/geo';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {usePosition} from '../../hooks/usePosition';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {NEARBY_FILTER, type RouteFilter, useRouteResults} from '../../hooks/useRouteResults';
import {NoRoutesState} from './NoRoutesState';
import {RouteFilters} from './RouteFilters';
import {RouteListView} from './RouteListView';
import {RouteMapView} from './RouteMapView';

export function RoutesScreen() {
  const {t} = useTranslation();
  const location = usePosition();
  const refreshAll = useRefreshAll();
  const [isMapShown, setIsMapShown] = useState(true);
  const [filter, setFilter] = useState(NEARBY_FILTER);
  const [searchedArea, setSearchedArea] = useState<Coordinate | null>(null);
  const searchCenter = searchedArea ?? location.likelyPosition;
  const appliedFilter = {...filter, text: useDebouncedValue(filter.text.trim())};
  const {routes, query} = useRouteResults(appliedFilter, searchCenter);

  function updateFilter(changes: Partial<RouteFilter>): void {
    setFilter({...filter, ...changes});
  }

  const emptyState = (
    <NoRoutesState
      query={query}
      filter={appliedFilter}
      location={location}
      isCompact={isMapShown}
      onFilterChange={updateFilter}
    />
  );
  const viewProps = {routes, position: location.position, searchCenter, emptyState};
  return (
    <ScreenFrame
      kind="tab"
      title={t('tabs.RoutesTab')}
      actions={
        <IconButton
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          label={t(isMapShown ? 'routes.showList' : 'routes.showMap')}
          variant="onDark"
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }>
      <RouteFilters filter={filter} onChange={updateFilter} />
      {isMapShown ? (
        <RouteMapView
          {...viewProps}
          onSearchArea={center => {
            setSearchedArea(center);
            updateFilter({listName: 'nearby', text: ''});
          }}
          onLocate={() => {
            setSearchedArea(null);
            location.refreshPosition();
          }}
        />
      ) : (
        <RouteListView {...viewProps} onRefresh={refreshAll} />
      )}
    </ScreenFrame>
  );
}
