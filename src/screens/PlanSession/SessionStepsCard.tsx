import {groupBy, upperFirst} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {List, ListRow} from '../../components/ListRow';
import {getIntensity, type Intensity} from '../../domain/plans/coachedSession';
import type {PlanSession, TrainingSpeeds} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {formatIntensity, formatRepeats} from '../../utils/sessionText';

const INTENSITY_ICONS: Record<Intensity, IconName> = {
  easy: 'run',
  gentleRun: 'run',
  threshold: 'run-fast',
  fast: 'run-fast',
  stride: 'run-fast',
  hill: 'slope-uphill',
  race: 'flag-checkered',
  jog: 'walk',
  walk: 'walk',
  cross: 'bike',
};

interface SessionStepsCardProps {
  session: PlanSession;
  speeds: TrainingSpeeds | null;
}

/** One row for each kind of step, since the repeats of a session are all alike. */
export function SessionStepsCard({session, speeds}: SessionStepsCardProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <Card title={t('planSession.stepsTitle')}>
      <List>
        {Object.values(groupBy(session.steps, 'kind')).map(steps => {
          const step = steps[0]!;
          return (
            <ListRow
              key={step.kind}
              icon={INTENSITY_ICONS[getIntensity(session.kind, step)]}
              title={t(`planSession.steps.${step.kind}`)}
              subtitle={upperFirst(formatIntensity(session.kind, step, speeds, units))}
              trailing={<AppText variant="bodyStrong">{formatRepeats(steps, units)}</AppText>}
            />
          );
        })}
      </List>
      {session.targetDistanceM !== null && (
        <AppText variant="caption" color="textMuted">
          {t(speeds ? 'planSession.paceSource' : 'planSession.noPaces')}
        </AppText>
      )}
    </Card>
  );
}
