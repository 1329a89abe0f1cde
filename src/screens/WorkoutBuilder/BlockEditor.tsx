import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {showErrorMessage} from '../../core/toast';
import {
  addBlock,
  isWithinLimits,
  MAX_REPEAT_COUNT,
  MAX_STEP_COUNT,
  moveStep,
  replaceStep,
  type StepPosition,
  updateBlock,
} from '../../domain/steps/blocks';
import {NEW_REPEAT_BLOCK} from '../../domain/steps/classics';
import type {StepBlock, WorkoutStep} from '../../domain/steps/step';
import {BlockCard} from './BlockCard';
import {StepSheet} from './StepSheet';

const NEW_STEP: WorkoutStep = {kind: 'fast', durationS: 300};

interface BlockEditorProps {
  blocks: StepBlock[];
  onChange(blocks: StepBlock[]): void;
}

export function BlockEditor({blocks, onChange}: BlockEditorProps) {
  const {t} = useTranslation();
  const [position, setPosition] = useState<StepPosition | 'newBlock' | null>(null);

  function applyBlocks(nextBlocks: StepBlock[]): void {
    setPosition(null);
    if (isWithinLimits(nextBlocks)) {
      onChange(nextBlocks);
    } else {
      showErrorMessage(t('builder.tooLarge', {steps: MAX_STEP_COUNT, repeats: MAX_REPEAT_COUNT}));
    }
  }

  function buildHandler(nextBlocks: StepBlock[] | null): (() => void) | undefined {
    return nextBlocks?.length ? () => applyBlocks(nextBlocks) : undefined;
  }

  const blockPosition = position === 'newBlock' ? null : position;
  const step = blockPosition && blocks[blockPosition.blockIndex]?.steps[blockPosition.stepIndex];
  return (
    <>
      {blocks.map((block, blockIndex) => (
        <BlockCard
          key={blockIndex}
          block={block}
          onRepeatCountChange={repeatCount =>
            applyBlocks(updateBlock(blocks, blockIndex, {repeatCount}))
          }
          onEditStep={stepIndex => setPosition({blockIndex, stepIndex})}
        />
      ))}
      <Row gap={8}>
        <Button
          label={t('builder.step')}
          accessibilityLabel={t('builder.addStep')}
          icon="plus"
          variant="secondary"
          onPress={() => setPosition('newBlock')}
          style={styles.half}
        />
        <Button
          label={t('builder.repeat')}
          accessibilityLabel={t('builder.addRepeat')}
          icon="repeat"
          variant="secondary"
          onPress={() => applyBlocks(addBlock(blocks, NEW_REPEAT_BLOCK))}
          style={styles.half}
        />
      </Row>
      {position && (
        <StepSheet
          step={step ?? NEW_STEP}
          arrangement={
            step
              ? {
                  onMoveUp: buildHandler(moveStep(blocks, blockPosition, -1)),
                  onMoveDown: buildHandler(moveStep(blocks, blockPosition, 1)),
                  onRemove: buildHandler(replaceStep(blocks, blockPosition, null)),
                }
              : undefined
          }
          onSubmit={editedStep =>
            applyBlocks(
              blockPosition
                ? replaceStep(blocks, blockPosition, editedStep)
                : addBlock(blocks, {repeatCount: 1, steps: [editedStep]}),
            )
          }
          onClose={() => setPosition(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
