import {useTranslation} from 'react-i18next';

import {decodePolyline} from '../../domain/polyline';
import {hasEndInZone} from '../../domain/privacyZones';
import type {RouteOrigin} from '../../domain/routes/route';
import {usePrivacyZonesQuery} from '../../queries/privacyZones';
import {List, SwitchRow} from '../ListRow';
import {Notice} from '../Notice';

export interface RouteSharingProps extends RouteOrigin {
  polyline: string;
  isSharedWhole?: boolean;
  /** Without it, the choice for a drawn route is only stated. */
  onSharedWholeChange?(isSharedWhole: boolean): void;
}

/** Says how much of a shared route others get, and asks about a drawn route's ends in a zone. */
export function RouteSharing({
  polyline,
  isFromWorkout,
  isGeneratedLoop,
  isSharedWhole,
  onSharedWholeChange,
}: RouteSharingProps) {
  const {t} = useTranslation();
  const zones = usePrivacyZonesQuery().data;
  const icon = 'shield-home-outline';
  if (isFromWorkout || isGeneratedLoop) {
    return <Notice icon={icon} message={t(`routeSharing.${isFromWorkout ? 'workout' : 'loop'}`)} />;
  }
  if (!zones) {
    return null;
  }
  if (!hasEndInZone(decodePolyline(polyline), zones)) {
    return <Notice icon={icon} message={t('routeSharing.drawn')} />;
  }
  const message = t(isSharedWhole ? 'routeSharing.endsShown' : 'routeSharing.endsLeftOut');
  return onSharedWholeChange ? (
    <List>
      <SwitchRow
        title={t('routeSharing.leaveOutEnds')}
        subtitle={message}
        isOn={!isSharedWhole}
        onChange={isOn => onSharedWholeChange(!isOn)}
      />
    </List>
  ) : (
    <Notice icon={icon} message={message} tone={isSharedWhole ? 'warning' : 'info'} />
  );
}
