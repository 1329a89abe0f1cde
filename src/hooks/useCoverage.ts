import {inRange, minBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import {calculateHaversineM, type Coordinate} from '../domain/geo';
import {useCoveredRegionsQuery} from '../queries/routing';

const MAX_NAMED_REGION_COUNT = 5;

interface Coverage {
  /** False until the regions have loaded. */
  isOutsideRegions: boolean;
  nearestRegion?: {name: string; center: Coordinate};
}

/** Whether the server has paths and places at `position`. */
export function useCoverage(position: Coordinate | null): Coverage {
  const regions = useCoveredRegionsQuery().data;
  if (!regions || !position) {
    return {isOutsideRegions: false};
  }
  const regionCenters = regions.map(({name, southWest, northEast}) => ({
    name,
    center: {lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2},
  }));
  return {
    isOutsideRegions: !regions.some(
      ({southWest, northEast}) =>
        inRange(position.lat, southWest.lat, northEast.lat) &&
        inRange(position.lng, southWest.lng, northEast.lng),
    ),
    nearestRegion: minBy(regionCenters, ({center}) => calculateHaversineM(position, center)),
  };
}

/** A sentence that names the covered regions. It is empty until they have loaded. */
export function useCoverageText(): string {
  const {t} = useTranslation();
  const regions = useCoveredRegionsQuery().data;
  if (!regions?.length) {
    return regions ? t('places.noneCovered') : '';
  }
  const names = regions
    .slice(0, MAX_NAMED_REGION_COUNT)
    .map(region => region.name)
    .join(', ');
  const count = regions.length - MAX_NAMED_REGION_COUNT;
  return t('places.covered', {names: count > 0 ? t('places.coveredMore', {names, count}) : names});
}
