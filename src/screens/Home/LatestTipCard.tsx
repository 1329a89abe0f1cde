import {RunTipCard, TipCard} from '../../components/workout/TipCard';
import {findOngoingBreak} from '../../domain/plans/coachingTips';
import {useRunHistory} from '../../hooks/useRunTip';
import {useToday} from '../../hooks/useToday';

/** The tip about the latest run, or about the break since. */
export function LatestTipCard() {
  const today = useToday();
  const latestRun = useRunHistory(today)?.[0];
  if (!latestRun) {
    return null;
  }
  const breakTip = findOngoingBreak(latestRun, today);
  return breakTip ? <TipCard tip={breakTip} /> : <RunTipCard run={latestRun} />;
}
