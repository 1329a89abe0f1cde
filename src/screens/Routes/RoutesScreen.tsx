import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {IconButton} from '../../components/Button';
import {ScreenFrame} from '../../components/Screen';
import type {Coordinate} from '../../domain/geo';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {usePosition} from '../../hooks/usePosition';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {NEARBY_FILTER, type RouteFilter, useRouteResults} from '../../hooks/useRouteResults';
import {NoRoutesState} from './NoRoutesState';
import {PlaceResults} from './PlaceResults';
import {RouteFilters} from './RouteFilters';
import {RouteListView} from './RouteListView';
import {RouteMapView} from './RouteMapView';
import {usePlaceSuggestions} from './usePlaceSuggestions';

export function RoutesScreen() {
  const {t} = useTranslation();
  const location = usePosition();
  const refreshAll = useRefreshAll();
  const [isMapShown, setIsMapShown] = useState(true);
  const [filter, setFilter] = useState(NEARBY_FILTER);
  const [searchedArea, setSearchedArea] = useState<Coordinate | null>(null);
  const [shownPlace, setShownPlace] = useState<Coordinate | null>(null);
  const hidePlace = useCallback(() => setShownPlace(null), []);
  const searchCenter = searchedArea ?? location.likelyPosition;
  const debouncedText = useDebouncedValue(filter.text.trim());
  const appliedFilter = {...filter, text: filter.text && debouncedText};
  const {routes, query} = useRouteResults(appliedFilter, searchCenter);
  const placeText = filter.listName === 'nearby' ? appliedFilter.text : '';
  const suggestions = usePlaceSuggestions(placeText, searchCenter);
  const hasSuggestions = suggestions.places.length > 0;
  // In a short window the search field would cover much of the map, so a button opens it.
  const [isSearchOpened, setIsSearchOpened] = useState(false);
  const idleSearchField = useIsShortWindow() && filter.text === '' ? 'hidden' : 'shown';
  const searchField = isSearchOpened ? 'opened' : idleSearchField;

  function updateFilter(changes: Partial<RouteFilter>): void {
    setFilter({...filter, ...changes});
    hidePlace();
  }

  function searchArea(center: Coordinate): void {
    setSearchedArea(center);
    updateFilter({listName: 'nearby', text: ''});
  }

  function showPlace({lat, lng}: Coordinate): void {
    const center = {lat, lng};
    Keyboard.dismiss();
    searchArea(center);
    setShownPlace(center);
  }

  const emptyState = (
    <NoRoutesState
      query={query}
      filter={appliedFilter}
      location={location}
      isCompact={isMapShown}
      searchCenter={searchCenter}
      onFilterChange={updateFilter}
      onShowPlace={showPlace}
    />
  );
  const viewProps = {routes, position: location.position, searchCenter, emptyState};
  return (
    <ScreenFrame
      kind="tab"
      title={t('tabs.RoutesTab')}
      actions={
        <>
          {searchField === 'hidden' && (
            <IconButton
              icon="magnify"
              label={t('routes.searchLabel')}
              variant="onDark"
              onPress={() => setIsSearchOpened(true)}
            />
          )}
          <IconButton
            icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
            label={t(isMapShown ? 'routes.showList' : 'routes.showMap')}
            variant="onDark"
            onPress={() => setIsMapShown(!isMapShown)}
          />
        </>
      }>
      <RouteFilters
        filter={filter}
        onChange={updateFilter}
        searchField={searchField}
        onSearchBlur={() => setIsSearchOpened(false)}
        suggestions={
          hasSuggestions && (
            <PlaceResults
              {...suggestions}
              hasMatchingRoutes={routes.length > 0}
              onSelect={showPlace}
            />
          )
        }
      />
      {isMapShown ? (
        <RouteMapView
          {...viewProps}
          place={shownPlace}
          areControlsHidden={hasSuggestions}
          onPlaceLeave={hidePlace}
          onSearchArea={searchArea}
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
