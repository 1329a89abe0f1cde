import type {ScaleLinear} from 'd3-scale';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Text} from 'react-native-svg';

import {FONTS} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {Column} from '../Layout';
import {type AxisLabel, estimateLabelWidth, layOutLabels} from './axisLabels';
import {ChartCaption} from './ChartCaption';
import {useCursorGesture} from './useCursorGesture';

export const CHART_MARGIN = {top: 10, right: 6, bottom: 22};
const MIN_THREE_TICK_HEIGHT = 110;
const TICK_GAP = 6;

export interface ChartProps {
  /** Says in words what the chart shows. */
  caption: string;
  /** `caption` by default. */
  accessibilityLabel?: string;
  height?: number;
  formatTick(value: number): string;
}

interface ChartFrameProps extends ChartProps {
  height: number;
  yScale: ScaleLinear<number, number>;
  xLabels: AxisLabel[];
  /** The selected value in words. */
  selection: string | undefined;
  onSelect(position: number): void;
  children(getX: (position: number) => number): ReactNode;
}

export function getTickCount(height: number): number {
  return height < MIN_THREE_TICK_HEIGHT ? 2 : 3;
}

/** The axes, the tap gesture and the caption that charts over time share. */
export function ChartFrame({
  caption,
  accessibilityLabel = caption,
  height,
  yScale,
  xLabels,
  selection,
  formatTick,
  onSelect,
  children,
}: ChartFrameProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = yScale.ticks(getTickCount(height));
  const left = Math.max(...ticks.map(tick => estimateLabelWidth(formatTick(tick)))) + 2 * TICK_GAP;
  const plotWidth = width - left - CHART_MARGIN.right;
  const getX = (position: number): number => left + position * plotWidth;
  const cursorHandlers = useCursorGesture(x => onSelect((x - left) / plotWidth));
  const labelProps = {fill: colors.textMuted, fontFamily: FONTS.regular, fontSize: 11};
  return (
    <Column gap={2}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        {...cursorHandlers}
        style={[styles.chart, {height}]}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {ticks.map(tick => (
              <G key={tick} y={yScale(tick)}>
                <Line x1={left} x2={width} stroke={colors.border} />
                <Text {...labelProps} x={left - TICK_GAP} y={4} textAnchor="end">
                  {formatTick(tick)}
                </Text>
              </G>
            ))}
            {children(getX)}
            {layOutLabels(xLabels, getX, width).map(({position, centerX, text, isStrong}) => (
              <Text
                {...labelProps}
                {...(isStrong && {fill: colors.text, fontFamily: FONTS.semiBold})}
                key={position}
                x={centerX}
                y={height - 4}
                textAnchor="middle">
                {text}
              </Text>
            ))}
          </Svg>
        )}
      </View>
      <ChartCaption caption={caption} selection={selection} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: {pointerEvents: 'box-only'},
});
