import type {PlanAdjustment} from '../../domain/plans/plan';
import type {IconName} from '../Icon';

export function getAdjustmentIcon({volumeM, baselineVolumeM}: PlanAdjustment): IconName {
  if (volumeM === baselineVolumeM) {
    return 'trending-neutral';
  }
  return volumeM > baselineVolumeM ? 'trending-up' : 'trending-down';
}
