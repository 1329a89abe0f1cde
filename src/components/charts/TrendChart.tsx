import {extent} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX} from 'd3-shape';
import {clamp, findLastIndex} from 'lodash';
import {useState} from 'react';
import {Circle, Line, Path} from 'react-native-svg';

import {useTheme} from '../../theme/useTheme';
import type {AxisLabel} from './axisLabels';
import {CHART_MARGIN, ChartFrame, type ChartProps, getTickCount} from './ChartFrame';

/** Evenly spaced, in display units. Null is a gap. */
type Values = (number | null)[];

interface TrendChartProps extends ChartProps {
  values: Values;
  /** A grey line behind `values`, which may be longer. */
  comparedValues?: Values;
  xLabels: AxisLabel[];
  /** Keeps a small variation from filling the whole height. */
  minYSpan: number;
  /** For pace, where a lower value is drawn higher. */
  isInverted?: boolean;
  describeValue(index: number): string;
}

/** A line over time with a dot at its latest value. A tap shows a value. */
export function TrendChart({
  values,
  comparedValues = [],
  minYSpan,
  isInverted,
  height = 132,
  describeValue,
  ...frameProps
}: TrendChartProps) {
  const {colors} = useTheme();
  const [selectedPosition, setSelectedPosition] = useState<number | null>(null);
  const lastIndex = Math.max(values.length, comparedValues.length, 2) - 1;
  const selectedIndex = selectedPosition === null ? null : Math.round(selectedPosition * lastIndex);
  const dotIndex = selectedIndex ?? findLastIndex(values, value => value !== null);
  const dotValue = values[dotIndex] ?? null;

  const [minValue = 0, maxValue = 0] = extent([...values, ...comparedValues], value => value);
  const minY = Math.max(Math.min(minValue, (minValue + maxValue - minYSpan) / 2), 0);
  const domain = [minY, Math.max(maxValue, minY + minYSpan)];
  const baseline = height - CHART_MARGIN.bottom;
  const yRange = isInverted ? [CHART_MARGIN.top, baseline] : [baseline, CHART_MARGIN.top];
  const yScale = scaleLinear(domain, yRange).nice(getTickCount(height));

  return (
    <ChartFrame
      {...frameProps}
      height={height}
      yScale={yScale}
      selection={selectedIndex === null ? undefined : describeValue(selectedIndex)}
      onSelect={position => setSelectedPosition(clamp(position, 0, 1))}>
      {getX => {
        const shape = area<number | null>(
          (_, index) => getX(index / lastIndex),
          baseline,
          value => yScale(value!),
        )
          .defined(value => value !== null)
          .curve(curveMonotoneX);
        const lineProps = {fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'} as const;
        const dotX = getX(dotIndex / lastIndex);
        return (
          <>
            <Path
              {...lineProps}
              d={shape.lineY1()(comparedValues) ?? ''}
              stroke={colors.controlOff}
              strokeWidth={2}
              strokeDasharray="1 4"
            />
            <Path d={shape(values) ?? ''} fill={colors.primary} fillOpacity={0.12} />
            <Path
              {...lineProps}
              d={shape.lineY1()(values) ?? ''}
              stroke={colors.primary}
              strokeWidth={2.5}
            />
            {selectedIndex !== null && (
              <Line x1={dotX} x2={dotX} y1={0} y2={baseline} stroke={colors.text} />
            )}
            {dotValue !== null && (
              <Circle
                cx={dotX}
                cy={yScale(dotValue)}
                r={5}
                fill={colors.primary}
                stroke={colors.surface}
                strokeWidth={2}
              />
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}
