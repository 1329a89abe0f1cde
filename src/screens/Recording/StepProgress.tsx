import {clamp} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {Tag} from '../../components/Tag';
import {TickingNumber} from '../../components/TickingNumber';
import {useServices} from '../../core/contexts';
import {
  calculateStepProgress,
  type CoachedSession,
  getStepSize,
} from '../../domain/plans/coachedSession';
import type {WorkoutStep} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import {useRecording} from '../../hooks/useRecording';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {buildMeasurement, formatDistance, formatDuration} from '../../utils/format';
import {formatIntensity} from '../../utils/sessionText';
import {formatStepSize, formatStepTitle} from '../../utils/stepText';

function CurrentStep({session, step}: {session: CoachedSession; step: WorkoutStep}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {units} = useAthlete();
  const {stepCoach} = useServices();
  const progress = clamp(useRecording(totals => calculateStepProgress(session, totals)) ?? 0, 0, 1);
  const remainingSize = getStepSize(step) * (1 - progress);
  const remaining = step.distanceM
    ? formatDistance(remainingSize, units)
    : buildMeasurement(formatDuration(remainingSize));
  const remainingLabel = t('stepProgress.remaining', {unit: remaining.unit}).trim();
  return (
    <Column gap={4} style={styles.card}>
      <Row gap={8}>
        <Column flex={1}>
          <AppText variant="title">{formatStepTitle(session, session.stepIndex)}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatStepSize(step, units)}{' '}
            {formatIntensity(session.kind, step, session.speeds, units)}
          </AppText>
        </Column>
        <Column
          accessible
          role="group"
          aria-label={`${remaining.value} ${remainingLabel}`}
          align="center">
          <TickingNumber variant="metric" value={remaining.value} />
          <AppText variant="caption" color="textMuted">
            {remainingLabel}
          </AppText>
        </Column>
        {session.steps.length > 1 && (
          <IconButton
            icon="skip-next"
            label={t('stepProgress.skip')}
            variant="muted"
            onPress={() => stepCoach.skipStep()}
          />
        )}
      </Row>
      <ProgressBar fraction={progress} />
    </Column>
  );
}

export function StepProgress() {
  const {t} = useTranslation();
  const session = useRecording(snapshot => snapshot.options.planSession);
  if (!session) {
    return null;
  }
  const step = session.steps[session.stepIndex];
  return step ? (
    <CurrentStep session={session} step={step} />
  ) : (
    <Row justify="center">
      <Tag label={t('stepProgress.complete')} icon="check-circle" tone="success" />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 12,
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
}));
