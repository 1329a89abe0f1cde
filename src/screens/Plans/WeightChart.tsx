import {scaleLinear} from 'd3-scale';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Text} from 'react-native-svg';

import type {Plan} from '../../domain/plans/plan';
import {KILOGRAMS_PER_WEIGHT_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {FONTS} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {DATE_FORMATS} from '../../utils/dateFormats';

const HEIGHT = 140;
const MARGIN = {top: 8, right: 6, bottom: 28, left: 52};

/** The logged weights, against a dashed line from the starting weight to the target. */
export function WeightChart({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {units} = useAthlete();
  const [width, setWidth] = useState(0);

  const target = {date: plan.targetDate, weightKg: plan.targetValue};
  const values = [target, ...plan.weightEntries].map(({date, weightKg}) => ({
    day: moment(date).diff(plan.startDate, 'days'),
    weight: weightKg / KILOGRAMS_PER_WEIGHT_UNIT[units],
  }));
  const weights = values.map(({weight}) => weight);
  const xScale = scaleLinear([0, values[0]!.day], [MARGIN.left, width - MARGIN.right]).clamp(true);
  const yScale = scaleLinear(
    [Math.min(...weights), Math.max(...weights)],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(3);
  const [targetPoint, ...points] = values.map(({day, weight}) => [xScale(day), yScale(weight)]);
  const labelProps = {fill: colors.textMuted, fontFamily: FONTS.regular, fontSize: 11};
  const formatDate = (date: string): string => moment(date).format(DATE_FORMATS.dayAndMonth);

  return (
    <View
      accessible
      role="img"
      aria-label={t('weightLog.chart')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {yScale.ticks(3).map(tick => (
            <G key={tick} y={yScale(tick)}>
              <Line x1={MARGIN.left} x2={width} stroke={colors.border} />
              <Text {...labelProps} y={4}>{`${tick} ${t(`units.weight.${units}`)}`}</Text>
            </G>
          ))}
          <Polyline
            points={[points[0], targetPoint].join(' ')}
            stroke={colors.success}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
          <Polyline points={points.join(' ')} fill="none" stroke={colors.primary} strokeWidth={2} />
          {points.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.primary} />
          ))}
          <Text {...labelProps} x={MARGIN.left} y={HEIGHT - 4}>
            {formatDate(plan.startDate)}
          </Text>
          <Text {...labelProps} x={width} y={HEIGHT - 4} textAnchor="end">
            {t('weightLog.targetDate', {date: formatDate(plan.targetDate)})}
          </Text>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT},
});
