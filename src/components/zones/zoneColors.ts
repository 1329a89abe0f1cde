import type {Zone} from '../../domain/heartRateZones';
import type {ColorName} from '../../theme/colors';

export const ZONE_COLORS: Record<Zone, ColorName> = {
  1: 'mutedOnDark',
  2: 'sky',
  3: 'green',
  4: 'amber',
  5: 'danger',
};
