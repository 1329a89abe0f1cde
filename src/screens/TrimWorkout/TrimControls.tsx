import {clamp} from 'lodash';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {Row} from '../../components/Layout';
import {StatValue} from '../../components/StatValue';
import type {TrimRange} from '../../domain/trim';
import {formatDuration} from '../../utils/format';
import {RangeSlider} from './RangeSlider';

const STEP_S = 5;
const MIN_KEPT_DURATION_S = 10;

interface CutStepperProps {
  edge: 'start' | 'end';
  cutS: number;
  onChange(cutS: number): void;
}

interface TrimControlsProps {
  range: TrimRange;
  /** The untrimmed duration. */
  durationS: number;
  onChange(range: TrimRange): void;
}

function CutStepper({edge, cutS, onChange}: CutStepperProps) {
  const {t} = useTranslation();
  return (
    <Row justify="space-between">
      <StatValue label={t(`trim.${edge}.label`)} value={formatDuration(cutS)} />
      <Row gap={8}>
        <IconButton
          icon="minus"
          label={t(`trim.${edge}.less`)}
          variant="secondary"
          isDisabled={cutS === 0}
          onPress={() => onChange(cutS - STEP_S)}
        />
        <IconButton
          icon="plus"
          label={t(`trim.${edge}.more`)}
          variant="secondary"
          onPress={() => onChange(cutS + STEP_S)}
        />
      </Row>
    </Row>
  );
}

export function TrimControls({range, durationS, onChange}: TrimControlsProps) {
  const {startOffsetS, endOffsetS} = range;
  const minKeptS = Math.min(MIN_KEPT_DURATION_S, durationS);

  function moveStart(offsetS: number): void {
    onChange({startOffsetS: clamp(Math.round(offsetS), 0, endOffsetS - minKeptS), endOffsetS});
  }

  function moveEnd(offsetS: number): void {
    onChange({
      startOffsetS,
      endOffsetS: clamp(Math.round(offsetS), startOffsetS + minKeptS, durationS),
    });
  }

  return (
    <>
      <RangeSlider
        start={startOffsetS}
        end={endOffsetS}
        max={durationS}
        onStartChange={moveStart}
        onEndChange={moveEnd}
      />
      <CutStepper edge="start" cutS={startOffsetS} onChange={moveStart} />
      <CutStepper
        edge="end"
        cutS={durationS - endOffsetS}
        onChange={cutS => moveEnd(durationS - cutS)}
      />
    </>
  );
}
