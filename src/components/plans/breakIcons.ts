import type {PlanBreak} from '../../domain/plans/plan';
import type {IconName} from '../Icon';

export const BREAK_ICONS: Record<PlanBreak['reason'], IconName> = {
  ill: 'thermometer',
  injured: 'bandage',
  away: 'airplane',
  unplanned: 'sprout-outline',
};
