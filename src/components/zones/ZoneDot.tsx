import type {Zone} from '../../domain/heartRateZones';
import {Icon} from '../Icon';
import {ZONE_COLORS} from './zoneColors';

export function ZoneDot({zone, size = 10}: {zone: Zone; size?: number}) {
  return <Icon name="circle" size={size} color={ZONE_COLORS[zone]} />;
}
