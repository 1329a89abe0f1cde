import {findLastIndex} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {StepProfile} from '../../components/steps/StepProfile';
import {TickingNumber} from '../../components/TickingNumber';
import {measureMarkedLap} from '../../domain/laps/lap';
import type {CoachedSession} from '../../domain/plans/coachedSession';
import {measuresDistance, type RecordingSnapshot} from '../../domain/recording/recording';
import {isRepeatStep} from '../../domain/steps/step';
import {measureStep, type StepProgress} from '../../domain/steps/stepProgress';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useRecording} from '../../hooks/useRecording';
import {formatDistance, formatDuration, formatNumber, formatPace} from '../../utils/format';
import {formatStepRemainder, formatStepSize, formatStepTitle} from '../../utils/stepText';
import {CurrentZoneLabel} from './CurrentZoneLabel';
import {LiveMetric, SCREEN_GUTTER, usePrimaryFontSize} from './LiveMetrics';
import {TargetGauge} from './TargetGauge';

interface RemainderProps {
  progress: StepProgress;
  isMoving: boolean;
  isCompact: boolean;
}

function Remainder({progress, isMoving, isCompact}: RemainderProps) {
  const {units} = useAthlete();
  const {width} = useWindowDimensions();
  const fontSize = usePrimaryFontSize(isCompact);
  const {value, unit, text} = formatStepRemainder(progress, units);
  return (
    <Column accessible role="group" aria-label={text} align="center">
      <TickingNumber
        variant="heroMetric"
        value={value}
        color={isMoving ? 'text' : 'amber'}
        maxWidth={width - SCREEN_GUTTER}
        maxFontSize={fontSize}
      />
      <AppText color="textMuted" style={styles.unit}>
        {unit}
      </AppText>
    </Column>
  );
}

function LastRepeatMetric({snapshot}: {snapshot: RecordingSnapshot}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const marks = snapshot.options.lapMarks ?? [];
  const index = findLastIndex(marks, ({step}) => step !== null && isRepeatStep(step));
  if (index < 0) {
    const time = formatDuration(Math.floor(snapshot.timerS));
    return <LiveMetric variant="metric" label={t('stepProgress.totalTime')} value={time} />;
  }
  const {timerS, distanceM, step} = measureMarkedLap(marks, index);
  const pace = formatPace(distanceM / timerS, units);
  return step?.durationS && distanceM > 0 ? (
    <LiveMetric variant="metric" label={t('stepProgress.lastPace')} value={pace.value} />
  ) : (
    <LiveMetric
      variant="metric"
      label={t('stepProgress.lastTime')}
      value={formatDuration(timerS)}
    />
  );
}

function NextStep({session}: {session: CoachedSession}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const step = session.steps[session.stepIndex + 1];
  return (
    <AppText color="textMuted" align="center">
      {step
        ? t('stepProgress.next', {
            title: formatStepTitle(session, session.stepIndex + 1),
            size: formatStepSize(step, units),
          })
        : t('stepProgress.lastStep')}
    </AppText>
  );
}

/** Replaces the whole-run metrics during a step. `isCompact` leaves room for a route. */
export function StepView({isCompact}: {isCompact: boolean}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const isShortWindow = useIsShortWindow();
  const snapshot = useRecording(current => current);
  const session = snapshot?.options.planSession;
  const progress = session && measureStep(session, snapshot);
  if (!progress) {
    return null;
  }
  const {hr, avgHr} = snapshot;
  const distance = formatDistance(snapshot.distanceM, units);
  return (
    <>
      {!isCompact && (
        <StepProfile
          steps={session.steps}
          currentIndex={session.stepIndex}
          height={isShortWindow ? 16 : 32}
        />
      )}
      <Column>
        <AppText role="heading" variant={isShortWindow ? 'title' : 'metric'} align="center">
          {formatStepTitle(session, session.stepIndex)}
        </AppText>
        <Remainder
          progress={progress}
          isCompact={isCompact}
          isMoving={snapshot.status === 'recording' && !snapshot.isAutoPaused}
        />
      </Column>
      <TargetGauge progress={progress} hr={hr} />
      <Row align="flex-start">
        <LastRepeatMetric snapshot={snapshot} />
        {(hr ?? avgHr) !== null && (
          <LiveMetric variant="metric" label={t('units.heartRate')} value={formatNumber(hr)}>
            <CurrentZoneLabel hr={hr} />
          </LiveMetric>
        )}
        {measuresDistance(snapshot) && (
          <LiveMetric
            variant="metric"
            label={t('stepProgress.totalDistance', {unit: distance.unit})}
            value={distance.value}
          />
        )}
      </Row>
      {!isCompact && <NextStep session={session} />}
    </>
  );
}

const styles = StyleSheet.create({
  unit: {marginTop: -10},
});
