import {useTranslation} from 'react-i18next';

import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {measureMarkedLap, subtractTotals} from '../../domain/laps/lap';
import {useRecording} from '../../hooks/useRecording';
import {formatDuration} from '../../utils/format';

/** The running lap's time and the previous one's, once Lap has been pressed. */
export function LapProgress() {
  const {t} = useTranslation();
  const marks = useRecording(snapshot => snapshot.options.lapMarks) ?? [];
  const lastMark = marks.at(-1);
  const lapS = useRecording(
    snapshot => lastMark && Math.floor(subtractTotals(snapshot, lastMark).timerS),
  );
  if (!lastMark || lastMark.step) {
    return null;
  }
  const previousS = measureMarkedLap(marks, marks.length - 1).timerS;
  return (
    <Row gap={8} justify="center" isWrapping>
      <Tag
        icon="timer-refresh-outline"
        label={t('laps.current', {lapNumber: marks.length + 1, time: formatDuration(lapS ?? 0)})}
      />
      <Tag tone="neutral" label={t('laps.previous', {time: formatDuration(previousS)})} />
    </Row>
  );
}
