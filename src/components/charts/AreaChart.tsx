import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX} from 'd3-shape';
import {clamp, max, min} from 'lodash';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Path, Text} from 'react-native-svg';

import type {ColorName} from '../../theme/colors';
import {FONTS} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {useCursorGesture} from './useCursorGesture';

const MARGIN = {top: 8, right: 4, bottom: 22, left: 40};
/** A tick label nearer than this to the right edge is right-aligned, so that it is not cut. */
const EDGE_LABEL_WIDTH = 24;

/** In display units, so that axis ticks fall on round numbers. */
export interface ChartPoint {
  x: number;
  /** Null is a gap. */
  y: number | null;
}

interface AreaChartProps {
  accessibilityLabel: string;
  /** In ascending order of `x`. */
  points: ChartPoint[];
  xUnit: string;
  /** Keeps a small variation from filling the whole height. */
  minYSpan: number;
  height?: number;
  color?: ColorName;
  /** For pace, where a lower value is drawn higher. */
  isInverted?: boolean;
  cursorX?: number | null;
  formatY(y: number): string;
  onCursorChange?(x: number): void;
}

export function AreaChart({
  accessibilityLabel,
  points,
  xUnit,
  minYSpan,
  height = 130,
  color = 'primary',
  isInverted = false,
  cursorX = null,
  formatY,
  onCursorChange,
}: AreaChartProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const baseline = height - MARGIN.bottom;
  const maxX = points.at(-1)?.x ?? 0;

  const {xScale, yScale, areaPath, linePath} = useMemo(() => {
    const minY = min(points.map(point => point.y)) ?? 0;
    const maxY = Math.max(max(points.map(point => point.y)) ?? 0, minY + minYSpan);
    const x = scaleLinear([0, maxX], [MARGIN.left, width - MARGIN.right]);
    const y = scaleLinear(isInverted ? [maxY, minY] : [minY, maxY], [baseline - 8, MARGIN.top]);
    const shape = area<ChartPoint>(
      point => x(point.x),
      baseline,
      point => y(point.y!),
    )
      .defined(point => point.y !== null)
      .curve(curveMonotoneX);
    return {
      xScale: x,
      yScale: y,
      areaPath: shape(points) ?? '',
      linePath: shape.lineY1()(points) ?? '',
    };
  }, [points, minYSpan, maxX, width, baseline, isInverted]);

  const xTicks = xScale.ticks(4);
  const labelProps = {fill: colors.textMuted, fontFamily: FONTS.regular, fontSize: 11};

  const cursorHandlers = useCursorGesture(locationX =>
    onCursorChange?.(clamp(xScale.invert(locationX), 0, maxX)),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      {...(onCursorChange && cursorHandlers)}
      style={[styles.chart, {height}]}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {yScale.ticks(3).map(tick => (
            <G key={tick}>
              <Line
                x1={MARGIN.left}
                x2={width}
                y1={yScale(tick)}
                y2={yScale(tick)}
                stroke={colors.border}
              />
              <Text {...labelProps} x={MARGIN.left - 6} y={yScale(tick) + 4} textAnchor="end">
                {formatY(tick)}
              </Text>
            </G>
          ))}
          <Path d={areaPath} fill={colors[color]} fillOpacity={0.14} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {xTicks.map(tick => (
            <Text
              {...labelProps}
              key={tick}
              x={xScale(tick)}
              y={height - 4}
              textAnchor={xScale(tick) > width - EDGE_LABEL_WIDTH ? 'end' : 'middle'}>
              {tick === xTicks.at(-1) ? `${tick} ${xUnit}` : String(tick)}
            </Text>
          ))}
          {cursorX !== null && (
            <Line
              x1={xScale(cursorX)}
              x2={xScale(cursorX)}
              y1={0}
              y2={baseline}
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {pointerEvents: 'box-only'},
});
