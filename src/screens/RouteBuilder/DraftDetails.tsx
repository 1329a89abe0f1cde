import {compact, uniq} from 'lodash';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {ElevationProfile} from '../../components/routes/ElevationProfile';
import {describeError} from '../../core/errorText';
import {useCoverageText} from '../../hooks/useCoverage';
import type {RouteDraft} from './useRouteDraft';

/** The next step, a problem with the line, or the elevation profile. */
export function DraftDetails({draft, chartHeight}: {draft: RouteDraft; chartHeight: number}) {
  const {t} = useTranslation();
  const coverageText = useCoverageText();
  const {waypoints, snappedRoute, snapQuery} = draft;
  if (snapQuery.isPaused) {
    return <Notice icon="cloud-off-outline" tone="warning" message={t('routeBuilder.offline')} />;
  }
  if (snapQuery.error) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="warning"
        message={describeError(snapQuery.error)}
        action={{label: t('common.retry'), onPress: snapQuery.refetch}}
      />
    );
  }
  if (!snappedRoute) {
    const message = t(waypoints.length === 0 ? 'routeBuilder.firstHint' : 'routeBuilder.nextHint');
    return <Notice icon="gesture-tap" message={message} />;
  }
  const straightReasons = uniq(compact(snappedRoute.legs.map(leg => leg.straightReason)));
  return (
    <>
      {straightReasons.map(reason => (
        <Notice
          key={reason}
          icon="dots-horizontal"
          tone="warning"
          message={compact([
            t(`routeBuilder.straightLeg.${reason}`),
            reason === 'outside_map' && coverageText,
          ]).join(' ')}
        />
      ))}
      <ElevationProfile route={snappedRoute} height={chartHeight} />
    </>
  );
}
