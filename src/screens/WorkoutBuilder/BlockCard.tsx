import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {StepMarker} from '../../components/steps/StepMarker';
import {Touchable} from '../../components/Touchable';
import {isRepeatBlock} from '../../domain/steps/blocks';
import type {StepBlock, WorkoutStep} from '../../domain/steps/step';
import {useAthlete} from '../../hooks/useAthlete';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {formatStepName, formatStepSize, formatStepTarget} from '../../utils/stepText';

function StepRow({step, onPress}: {step: WorkoutStep; onPress(): void}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const styles = useStyles();
  const isPlainRun = step.kind === 'fast' && step.intensity !== 'hill';
  const name = isPlainRun ? t('builder.kinds.fast') : formatStepName(step);
  const [size, target] = [formatStepSize(step, units), formatStepTarget(step, units)];
  return (
    <Touchable aria-label={`${name}, ${size}, ${target}`} onPress={onPress} style={styles.step}>
      <StepMarker step={step} />
      <Column flex={1}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {target}
        </AppText>
      </Column>
      <AppText variant="title">{size}</AppText>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

interface BlockCardProps {
  block: StepBlock;
  onRepeatCountChange(repeatCount: number): void;
  /** An index past the end asks for a new step. */
  onEditStep(stepIndex: number): void;
}

export function BlockCard({block, onRepeatCountChange, onEditStep}: BlockCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {repeatCount, steps} = block;
  const rows = steps.map((step, index) => (
    <StepRow key={index} step={step} onPress={() => onEditStep(index)} />
  ));
  if (!isRepeatBlock(block)) {
    return <Card style={styles.singleCard}>{rows}</Card>;
  }
  return (
    <Card style={styles.repeatCard}>
      <Row gap={8}>
        <Icon name="repeat" color="violet" />
        <AppText variant="title" style={styles.title}>
          {t('builder.repeat')}
        </AppText>
        <IconButton
          icon="minus"
          label={t('builder.fewerRepeats')}
          variant="secondary"
          isDisabled={repeatCount === 1}
          onPress={() => onRepeatCountChange(repeatCount - 1)}
        />
        <AppText variant="title" align="center" aria-live="polite" style={styles.count}>
          {t('builder.repeatCount', {repeatCount})}
        </AppText>
        <IconButton
          icon="plus"
          label={t('builder.moreRepeats')}
          variant="secondary"
          onPress={() => onRepeatCountChange(repeatCount + 1)}
        />
      </Row>
      <Column gap={8} style={styles.inset}>
        {rows}
      </Column>
      <Button
        label={t('builder.addRepeatStep')}
        variant="text"
        isCompact
        onPress={() => onEditStep(steps.length)}
        style={styles.addButton}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  singleCard: {paddingVertical: 12},
  repeatCard: {gap: 8, paddingTop: 12, paddingBottom: 4},
  step: {flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: SIZES.minTouchTarget},
  title: {flex: 1},
  count: {minWidth: 40},
  inset: {padding: 12, borderRadius: SIZES.insetRadius, backgroundColor: colors.surfaceMuted},
  addButton: {marginTop: -6},
}));
