import {groupBy, upperFirst} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {List, ListRow} from '../../components/ListRow';
import {getIntensity, type Intensity} from '../../domain/plans/coachedSession';
import type {PlanSession, TrainingSpeeds} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {formatIntensity, formatRepeats, formatSingleStepSize} from '../../utils/sessionText';
import {formatStepName} from '../../utils/stepText';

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

/** Steps with the same kind and target share a row. */
export function SessionStepsCard({session, speeds}: SessionStepsCardProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const groups = groupBy(
    session.steps,
    step => `${step.kind} ${formatIntensity(session.kind, step, speeds, units)}`,
  );
  return (
    <Card title={t('planSession.stepsTitle')}>
      <List>
        {Object.entries(groups).map(([key, steps]) => {
          const step = steps[0]!;
          return (
            <ListRow
              key={key}
              icon={INTENSITY_ICONS[getIntensity(session.kind, step)]}
              title={formatStepName(step)}
              subtitle={upperFirst(formatIntensity(session.kind, step, speeds, units))}
              trailing={
                <AppText variant="bodyStrong">
                  {formatSingleStepSize(session, units) ?? formatRepeats(steps, units)}
                </AppText>
              }
            />
          );
        })}
      </List>
      {session.targetDistanceM !== null && session.focus !== 'custom' && (
        <AppText variant="caption" color="textMuted">
          {t(speeds ? 'planSession.paceSource' : 'planSession.noPaces')}
        </AppText>
      )}
    </Card>
  );
}
