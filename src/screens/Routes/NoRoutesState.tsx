import {isEmpty} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge, type IconName} from '../../components/Icon';
import type {IllustrationName} from '../../components/illustrations/Illustration';
import {Column, Row} from '../../components/Layout';
import {ListSkeleton} from '../../components/Skeleton';
import {describeError} from '../../core/errorText';
import type {Coordinate} from '../../domain/geo';
import {useCoverage, useCoverageText} from '../../hooks/useCoverage';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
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
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

const PICTURES = {
  locationOff: {icon: 'crosshairs-off', illustration: 'map'},
  locating: {icon: 'crosshairs-gps', illustration: 'map'},
  offline: {icon: 'cloud-off-outline', illustration: 'offline'},
  noMatch: {icon: 'magnify', illustration: 'search'},
  nearby: {icon: 'map-marker-path', illustration: 'map'},
  saved: {icon: 'bookmark-outline', illustration: 'map'},
  mine: {icon: 'draw', illustration: 'map'},
} satisfies Record<string, Pick<Explanation, 'icon' | 'illustration'>>;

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
    reason: keyof typeof PICTURES,
    action?: Explanation['action'],
  ): Explanation {
    return {...PICTURES[reason], ...t(`routes.empty.${reason}`, {returnObjects: true}), action};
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
      illustration: 'map',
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
      illustration: 'error',
      title: t('errors.loadTitle'),
      message: describeError(query.error),
      action: {label: t('common.retry'), onPress: query.refetch},
    }
  );
}

/** Says why there are no routes to show, and what to do next. */
export function NoRoutesState(props: NoRoutesStateProps) {
  const explanation = useExplanation(props);
  const isShortWindow = useIsShortWindow();
  if (!explanation) {
    return <ListSkeleton rowCount={props.isCompact ? 1 : 4} />;
  }
  const {action, icon, ...content} = explanation;
  const button = action && <Button {...action} variant="secondary" isCompact={props.isCompact} />;
  if (!props.isCompact) {
    return <EmptyState {...content}>{button}</EmptyState>;
  }
  return (
    <Card>
      <Row gap={12}>
        {!isShortWindow && <IconBadge name={icon} size={48} />}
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
