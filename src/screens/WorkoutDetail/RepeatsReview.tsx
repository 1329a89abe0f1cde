import {uniq} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Column} from '../../components/Layout';
import {Tag, type Tone} from '../../components/Tag';
import type {AnalyzedLap} from '../../domain/laps/lapAnalysis';
import {rateRepeat, type RepeatResult, summarizeRepeats} from '../../domain/laps/repeats';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useZoneBounds} from '../../hooks/useZoneBounds';
import {formatDistance, formatDuration, formatPace} from '../../utils/format';
import {formatPaceRange, formatStepSize} from '../../utils/stepText';
import {LapTable, useEffortColumns} from './LapTable';
import {RepeatsChart} from './RepeatsChart';
import {describeRepeats, formatRepeatHeadline, formatRepeatResult} from './repeatText';

const RESULT_TONES: Partial<Record<RepeatResult['kind'], Tone>> = {
  onTarget: 'success',
  cutShort: 'neutral',
};

function RepeatsTable({repeats, results}: {repeats: AnalyzedLap[]; results: RepeatResult[]}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {heartRate} = useEffortColumns(repeats);
  const steps = repeats.map(repeat => repeat.step!);
  const sizes = repeats.map(({step, distanceM}) =>
    step!.distanceM || step!.durationS
      ? formatStepSize(step!, units)
      : formatDistance(distanceM ?? 0, units).text,
  );
  const targets = uniq(
    steps.map(({speedRange, hrZone}) =>
      speedRange
        ? formatPaceRange(speedRange, units).value
        : hrZone && t('zones.zone', {zone: hrZone}),
    ),
  );
  const hasOneSize = uniq(sizes).length === 1;
  const hasDistance = repeats.some(repeat => repeat.distanceM);
  const isTimed = hasDistance && steps.every(step => step.durationS);
  const isPaceEqualToTime = repeats.every(
    ({distanceM}) => Math.abs((distanceM ?? 0) - METERS_PER_DISTANCE_UNIT[units]) < 1,
  );
  return (
    <LapTable
      label={t('laps.views.repeats')}
      items={repeats}
      columns={[
        {
          title: hasOneSize ? sizes[0]! : t('steps.names.fast'),
          flex: 1.25,
          renderCell: (_, index) => (hasOneSize ? String(index + 1) : sizes[index]!),
        },
        {
          title: isTimed ? t(`units.distance.${units}`) : t('metrics.time'),
          flex: 1.1,
          isStrong: true,
          renderCell: ({distanceM, movingS}) =>
            isTimed ? formatDistance(distanceM ?? 0, units).value : formatDuration(movingS),
        },
        hasDistance &&
          !isPaceEqualToTime && {
            title: t('metrics.pace'),
            renderCell: ({speedMps}) => formatPace(speedMps, units).value,
          },
        heartRate,
        results.some(result => result.kind !== 'unrated') && {
          title: t('laps.columns.target', {target: (targets.length === 1 && targets[0]) || ''}),
          flex: 2.6,
          isRightAligned: true,
          renderCell: (_, index) => {
            const result = results[index]!;
            return (
              result.kind !== 'unrated' && (
                <Tag
                  label={formatRepeatResult(result)}
                  tone={RESULT_TONES[result.kind] ?? 'warning'}
                />
              )
            );
          },
        },
      ]}
    />
  );
}

export function RepeatsReview({repeats}: {repeats: AnalyzedLap[]}) {
  const {units} = useAthlete();
  const {bounds} = useZoneBounds();
  const summary = summarizeRepeats(repeats, units, bounds);
  const results = repeats.map(repeat => rateRepeat(repeat, units, bounds));
  const description = describeRepeats(summary, units);
  return (
    <>
      <Column>
        <AppText role="heading" variant="title">
          {formatRepeatHeadline(summary)}
        </AppText>
        {description && <AppText color="textMuted">{description}</AppText>}
      </Column>
      <RepeatsChart repeats={repeats} results={results} />
      <RepeatsTable repeats={repeats} results={results} />
    </>
  );
}
