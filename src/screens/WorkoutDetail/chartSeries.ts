import {max, min, sortedUniqBy} from 'lodash';

import type {ChartPoint} from '../../components/charts/AreaChart';
import {i18n} from '../../core/i18n';
import {isSwim, usesPace} from '../../domain/activityCatalog';
import type {ChartSample} from '../../domain/analysis/chartSamples';
import {
  METERS_PER_DISTANCE_UNIT,
  METERS_PER_ELEVATION_UNIT,
  SECONDS_PER_HOUR,
  SWIM_PACE_DISTANCE_M,
  type Units,
} from '../../domain/units';
import {calculateAverageSpeedMps, type Workout} from '../../domain/workout';
import type {ColorName} from '../../theme/colors';
import {
  formatDuration,
  formatElevation,
  formatHeartRate,
  formatNumber,
  formatPaceOrSpeed,
  formatSpeed,
  type Measurement,
} from '../../utils/format';

/** A stop has an unbounded pace, so the pace chart ends at this fraction of the average speed. */
const MIN_SPEED_FRACTION = 0.5;

interface SeriesDefinition {
  title: string;
  field: 'altM' | 'speedMps' | 'hr';
  color: ColorName;
  minYSpan: number;
  minValue?: number;
  isInverted?: boolean;
  convertToY(value: number): number;
  formatY(y: number): string;
  formatValue(value: number | null): Measurement;
}

interface ChartSeries extends SeriesDefinition {
  points: ChartPoint[];
  /** For example "110–224 m". */
  rangeText: string;
}

interface ChartAxis {
  unit: string;
  getX(sample: ChartSample): number;
}

/** Distance, or minutes for a track that has none. */
export function selectChartAxis(samples: ChartSample[], units: Units): ChartAxis {
  return samples.at(-1)?.distanceM
    ? {
        unit: i18n.t(`units.distance.${units}`),
        getX: sample => sample.distanceM / METERS_PER_DISTANCE_UNIT[units],
      }
    : {unit: i18n.t('units.minutes'), getX: sample => sample.movingS / 60};
}

function defineSpeedSeries(workout: Workout, units: Units): SeriesDefinition {
  const {activityTypeId} = workout;
  const metersPerUnit = isSwim(activityTypeId)
    ? SWIM_PACE_DISTANCE_M[units]
    : METERS_PER_DISTANCE_UNIT[units];
  return usesPace(activityTypeId)
    ? {
        title: i18n.t('metrics.pace'),
        field: 'speedMps',
        color: 'violet',
        minYSpan: 1,
        minValue: (calculateAverageSpeedMps(workout) ?? 1) * MIN_SPEED_FRACTION,
        isInverted: true,
        convertToY: speedMps => metersPerUnit / speedMps / 60,
        formatY: minutes => formatDuration(minutes * 60),
        formatValue: speedMps => formatPaceOrSpeed(speedMps, activityTypeId, units),
      }
    : {
        title: i18n.t('metrics.speed'),
        field: 'speedMps',
        color: 'violet',
        minYSpan: 5,
        convertToY: speedMps => (speedMps * SECONDS_PER_HOUR) / metersPerUnit,
        formatY: formatNumber,
        formatValue: speedMps => formatSpeed(speedMps, units),
      };
}

function defineAllSeries(workout: Workout, units: Units): SeriesDefinition[] {
  return [
    {
      title: i18n.t('workoutDetail.elevation'),
      field: 'altM',
      color: 'primary',
      minYSpan: 20 / METERS_PER_ELEVATION_UNIT[units],
      convertToY: altM => altM / METERS_PER_ELEVATION_UNIT[units],
      formatY: formatNumber,
      formatValue: altM => formatElevation(altM, units),
    },
    ...(workout.distanceM ? [defineSpeedSeries(workout, units)] : []),
    {
      title: i18n.t('cueStats.heartRate'),
      field: 'hr',
      color: 'danger',
      minYSpan: 20,
      convertToY: hr => hr,
      formatY: formatNumber,
      formatValue: formatHeartRate,
    },
  ];
}

/** The charts for which the samples have values. */
export function buildChartSeries(
  workout: Workout,
  samples: ChartSample[],
  units: Units,
): ChartSeries[] {
  const {getX} = selectChartAxis(samples, units);
  return defineAllSeries(workout, units).flatMap(definition => {
    const {field, minValue = -Infinity, convertToY, formatValue} = definition;
    const axisSamples = sortedUniqBy(samples, getX);
    const valuesWithGaps = axisSamples.map(sample => {
      const value = sample[field];
      return value === null ? null : Math.max(minValue, value);
    });
    const values = valuesWithGaps.filter(value => value !== null);
    if (values.length < 2) {
      return [];
    }
    return {
      ...definition,
      points: valuesWithGaps.map((value, index) => ({
        x: getX(axisSamples[index]!),
        y: value === null ? null : convertToY(value),
      })),
      rangeText: i18n.t('common.range', {
        from: formatValue(min(values)!).value,
        to: formatValue(max(values)!).text,
      }),
    };
  });
}
