import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {ChartHeading} from '../../components/progress/ChartHeading';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {isEarned, type Trophy} from '../../domain/progress/trophies';
import {useAthlete} from '../../hooks/useAthlete';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {ChallengeTrophiesCard} from './ChallengeTrophiesCard';
import {formatAmount, TrophyGrid} from './TrophyGrid';
import {useTrophies} from './useTrophies';

const SECTION_KINDS = ['runDistance', 'streak', 'totalDistance', 'elevationGain'] as const;

function TrophySection({
  kind,
  trophies,
}: {
  kind: (typeof SECTION_KINDS)[number];
  trophies: Trophy[];
}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const lastTrophy = trophies.at(-1)!;
  const earnedCount = trophies.filter(isEarned).length;
  return (
    <Card>
      <ChartHeading
        title={t(`trophies.sections.${kind}.title`)}
        sentence={t(`trophies.sections.${kind}.${lastTrophy.value > 0 ? 'sentence' : 'empty'}`, {
          amount: formatAmount(lastTrophy, lastTrophy.value, units),
        })}
        tag={{
          label: t('trophies.count', {earnedCount, trophyCount: trophies.length}),
          tone: earnedCount > 0 ? 'success' : 'neutral',
        }}
      />
      <TrophyGrid trophies={trophies} />
    </Card>
  );
}

export function TrophiesScreen() {
  const {t} = useTranslation();
  const trophies = useTrophies();
  return (
    <Screen title={t('trophies.title')} onRefresh={useRefreshAll()}>
      {trophies ? (
        SECTION_KINDS.map(kind => (
          <TrophySection
            key={kind}
            kind={kind}
            trophies={trophies.filter(
              trophy => (trophy.kind === 'firstRun' ? 'runDistance' : trophy.kind) === kind,
            )}
          />
        ))
      ) : (
        <CardSkeleton height={320} />
      )}
      <ChallengeTrophiesCard />
    </Screen>
  );
}
