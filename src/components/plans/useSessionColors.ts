import type {SessionKind} from '../../domain/plans/plan';
import {useTheme} from '../../theme/useTheme';

export function useSessionColors(): Record<SessionKind, string> {
  const {colors, isDark} = useTheme();
  return {
    easy: colors.sky,
    run_walk: colors.sky,
    // Navy does not show on a dark card.
    long: isDark ? colors.blue : colors.navy,
    interval: colors.violet,
    cross: colors.amber,
    race: colors.green,
  };
}
