import {isEmpty} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {ListSkeleton} from '../../components/Skeleton';
import {describeError} from '../../core/errorText';
import type {Coordinate} from '../../domain/geo';
import {useCoverage, useCoverageText} from '../../hooks/useCoverage';
import type {PositionState} from '../../hooks/usePosition';
import type {RouteFilter, RouteResults} from '../../hooks/useRouteResults';

interface NoRoutesStateProps {
  query: RouteResults['query'];
  filter: RouteFilter;
  location: PositionState;
  /** A low card without the illustration, for use above the map. */
  isCompact: boolean;
  searchCenter: Coordinate | null;
  onFilterChange(changes: Partial<RouteFilter>): void;
  onShowPlace(center: Coordinate): void;
}

interface Explanation {
  icon: IconName;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

const ICONS = {
  locationOff: 'crosshairs-off',
  locating: 'crosshairs-gps',
  offline: 'cloud-off-outline',
  noMatch: 'magnify',
  nearby: 'map-marker-path',
  saved: 'bookmark-outline',
  mine: 'draw',
} satisfies Record<string, IconName>;

/** Null while the routes are loading. */
function useExplanation({
  query,
  filter,
  location,
  searchCenter,
  onFilterChange,
  onShowPlace,
}: NoRoutesStateProps): Explanation | null {
  const {t} = useTranslation();
  const coverageText = useCoverageText();
  const {isOutsideRegions, nearestRegion} = useCoverage(searchCenter);

  function buildExplanation(
    reason: keyof typeof ICONS,
    action?: Explanation['action'],
  ): Explanation {
    return {icon: ICONS[reason], ...t(`routes.empty.${reason}`, {returnObjects: true}), action};
  }

  if (!query.isEnabled) {
    const action = {label: t('routes.allowLocation'), onPress: location.refreshPosition};
    return location.isLocationOff
      ? buildExplanation('locationOff', action)
      : buildExplanation('locating');
  }
  if (query.data && isOutsideRegions && filter.listName === 'nearby' && filter.text === '') {
    return {
      icon: 'map-search-outline',
      title: t('places.outsideTitle'),
      message: coverageText,
      action: nearestRegion && {
        label: t('places.showRegion', {name: nearestRegion.name}),
        onPress: () => onShowPlace(nearestRegion.center),
      },
    };
  }
  if (query.data) {
    const onPress = (): void => onFilterChange({text: '', distanceRange: {}});
    return filter.text === '' && isEmpty(filter.distanceRange)
      ? buildExplanation(filter.listName)
      : buildExplanation('noMatch', {label: t('routes.clearSearch'), onPress});
  }
  if (query.isPaused) {
    return buildExplanation('offline');
  }
  return (
    query.error && {
      icon: 'alert-circle-outline',
      title: t('errors.loadTitle'),
      message: describeError(query.error),
      action: {label: t('common.retry'), onPress: query.refetch},
    }
  );
}

/** Says why there are no routes to show, and what to do next. */
export function NoRoutesState(props: NoRoutesStateProps) {
  const explanation = useExplanation(props);
  if (!explanation) {
    return <ListSkeleton rowCount={props.isCompact ? 1 : 4} />;
  }
  const {action, ...content} = explanation;
  const button = action && <Button {...action} variant="secondary" isCompact={props.isCompact} />;
  if (!props.isCompact) {
    return <EmptyState {...content}>{button}</EmptyState>;
  }
  return (
    <Card>
      <Row gap={12}>
        <IconBadge name={content.icon} size={48} />
        <Column flex={1}>
          <AppText role="heading" variant="bodyStrong">
            {content.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {content.message}
          </AppText>
        </Column>
      </Row>
      {button}
    </Card>
  );
}
