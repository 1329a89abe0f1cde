import type {PrivacyZone} from '../../domain/privacyZones';
import type {MapCircle} from '../../platform/mapView';
import {BRAND_COLORS} from '../../theme/colors';

export function buildZoneCircle({id, lat, lng, radiusM}: PrivacyZone): MapCircle {
  return {id, center: {lat, lng}, radiusM, color: BRAND_COLORS.violet};
}
