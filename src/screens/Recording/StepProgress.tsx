import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {Tag} from '../../components/Tag';
import {TickingNumber} from '../../components/TickingNumber';
import {measureStep} from '../../domain/steps/stepProgress';
import {useAthlete} from '../../hooks/useAthlete';
import {useRecording} from '../../hooks/useRecording';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {formatIntensity} from '../../utils/sessionText';
import {formatStepRemainder, formatStepSize, formatStepTitle} from '../../utils/stepText';

/** Beside the whole-run metrics: a plan's steady run, or the end of any session. */
export function StepProgress() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {units} = useAthlete();
  const snapshot = useRecording(current => (current.options.planSession ? current : null));
  const session = snapshot?.options.planSession;
  if (!session) {
    return null;
  }
  const progress = measureStep(session, snapshot);
  if (!progress) {
    return (
      <Row justify="center">
        <Tag label={t('stepProgress.complete')} icon="check-circle" tone="success" />
      </Row>
    );
  }
  const {step, remaining} = progress;
  const remainder = formatStepRemainder(progress, units);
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
        <Column accessible role="group" aria-label={remainder.text} align="center">
          <TickingNumber variant="metric" value={remainder.value} />
          <AppText variant="caption" color="textMuted">
            {remainder.unit}
          </AppText>
        </Column>
      </Row>
      <ProgressBar fraction={1 - (remaining ?? 1) / (step.distanceM ?? step.durationS ?? 1)} />
    </Column>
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
