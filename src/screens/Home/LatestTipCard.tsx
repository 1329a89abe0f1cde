import {RunTipCard, TipCard} from '../../components/workout/TipCard';
import {findLoadSpike, findOngoingBreak} from '../../domain/plans/coachingTips';
import {useRecentLoad} from '../../hooks/useLoadHistory';
import {useRunHistory} from '../../hooks/useRunTip';
import {useToday} from '../../hooks/useToday';

/** The tip about a spike in load, about the latest run, or about the break since. */
export function LatestTipCard() {
  const today = useToday();
  const latestRun = useRunHistory(today)?.[0];
  const recentLoad = useRecentLoad();
  if (!recentLoad) {
    return null;
  }
  const tip = findLoadSpike({recentLoad}) ?? (latestRun && findOngoingBreak(latestRun, today));
  if (tip) {
    return <TipCard tip={tip} />;
  }
  return latestRun ? <RunTipCard run={latestRun} /> : null;
}
