import {scaleLinear} from 'd3-scale';
import {clamp, max} from 'lodash';
import {useState} from 'react';
import {G, Rect} from 'react-native-svg';

import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {CHART_MARGIN, ChartFrame, type ChartProps} from './ChartFrame';

const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 26;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 3;

export interface AxisBar {
  /** In display units, so that ticks fall on round numbers. */
  value: number;
  color: ColorName;
  /** Shown under the bar. */
  label?: string;
  /** Emphasizes the label. */
  isCurrent?: boolean;
  /** Shown after a tap. */
  description: string;
  /** A range drawn behind the bar. */
  band?: {min: number; max: number};
}

interface AxisBarChartProps extends ChartProps {
  bars: AxisBar[];
  /** The axis reaches at least this value. The default keeps its ticks whole numbers. */
  minAxisMaximum?: number;
}

/** Bars with a value axis. A tap shows a bar's value. */
export function AxisBarChart({
  bars,
  height = 124,
  minAxisMaximum = 3,
  ...chartProps
}: AxisBarChartProps) {
  const {colors} = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const maxValue = max(bars.flatMap(bar => [bar.value, bar.band?.max ?? 0, minAxisMaximum]))!;
  const baseline = height - CHART_MARGIN.bottom;
  const yScale = scaleLinear([0, maxValue], [baseline, CHART_MARGIN.top]);
  return (
    <ChartFrame
      {...chartProps}
      height={height}
      yScale={yScale}
      xLabels={bars.flatMap(({label, isCurrent}, index) =>
        label ? [{position: (index + 0.5) / bars.length, text: label, isStrong: isCurrent}] : [],
      )}
      selection={bars[selectedIndex]?.description}
      onSelect={position =>
        setSelectedIndex(clamp(Math.floor(position * bars.length), 0, bars.length - 1))
      }>
      {getX => {
        const slotWidth = getX(1 / bars.length) - getX(0);
        const barWidth = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
        return bars.map(({value, color, band}, index) => {
          const barHeight = Math.max(baseline - yScale(value), MIN_BAR_HEIGHT);
          const barColor = index === selectedIndex ? 'text' : color;
          return (
            <G key={index} x={getX(index / bars.length)}>
              {band && (
                <Rect
                  y={yScale(band.max)}
                  width={slotWidth}
                  height={yScale(band.min) - yScale(band.max)}
                  fill={colors.success}
                  fillOpacity={0.22}
                />
              )}
              <Rect
                x={(slotWidth - barWidth) / 2}
                y={baseline - barHeight}
                width={barWidth}
                height={barHeight}
                rx={Math.min(BAR_RADIUS, barHeight / 2)}
                fill={colors[value > 0 ? barColor : 'border']}
              />
            </G>
          );
        });
      }}
    </ChartFrame>
  );
}
