import {i18n} from '../../core/i18n';
import type {MeasuredPolyline} from '../../domain/routes/route';
import type {Schemas} from '../../services/api/schemas';

export type LoopOption = MeasuredPolyline | Schemas['LoopAlternative'];

/** "3 laps" or "Out and back", and null for a single loop. */
export function formatAlternativeKind(option: LoopOption): string | null {
  if (!('lapCount' in option)) {
    return null;
  }
  return option.lapCount
    ? i18n.t('makeLoop.laps', {count: option.lapCount})
    : i18n.t('makeLoop.outAndBack');
}
