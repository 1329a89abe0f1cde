import {minBy} from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {AreaChart} from '../../components/charts/AreaChart';
import type {ChartSample} from '../../domain/analysis/chartSamples';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {buildChartSeries, selectChartAxis} from './chartSeries';

interface ChartCardsProps {
  workout: Workout;
  samples: ChartSample[];
  cursor?: ChartSample;
  onCursorChange(sampleIndex: number): void;
}

/** Elevation, pace and heart rate, with one cursor for all of them. */
export function ChartCards({workout, samples, cursor, onCursorChange}: ChartCardsProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const axis = selectChartAxis(samples, units);
  const allSeries = useMemo(
    () => buildChartSeries(workout, samples, units),
    [workout, samples, units],
  );

  function moveCursor(x: number): void {
    const nearestSample = minBy(samples, sample => Math.abs(axis.getX(sample) - x))!;
    onCursorChange(samples.indexOf(nearestSample));
  }

  return allSeries.map(({title, field, rangeText, formatValue, ...chartProps}) => (
    <Card key={field} title={title} caption={cursor ? formatValue(cursor[field]).text : rangeText}>
      <AreaChart
        {...chartProps}
        accessibilityLabel={t('workoutDetail.chart', {title, range: rangeText})}
        xUnit={axis.unit}
        cursorX={cursor && axis.getX(cursor)}
        onCursorChange={moveCursor}
      />
    </Card>
  ));
}
