import type {ScaleLinear} from 'd3-scale';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Text} from 'react-native-svg';

import {FONTS} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {Column} from '../Layout';
import {ChartCaption} from './ChartCaption';
import {useCursorGesture} from './useCursorGesture';

export const CHART_MARGIN = {top: 10, right: 6, bottom: 22, left: 40};
export const Y_TICK_COUNT = 3;
/** A label nearer than this to an edge is aligned with it, so that it is not cut. */
const EDGE_LABEL_WIDTH = 26;

export interface AxisLabel {
  /** From 0 at the left of the plot to 1 at its right. */
  position: number;
  text: string;
  isStrong?: boolean;
}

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
  const plotWidth = width - CHART_MARGIN.left - CHART_MARGIN.right;
  const getX = (position: number): number => CHART_MARGIN.left + position * plotWidth;
  const cursorHandlers = useCursorGesture(x => onSelect((x - CHART_MARGIN.left) / plotWidth));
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
            {yScale.ticks(Y_TICK_COUNT).map(tick => (
              <G key={tick} y={yScale(tick)}>
                <Line x1={CHART_MARGIN.left} x2={width} stroke={colors.border} />
                <Text {...labelProps} x={CHART_MARGIN.left - 6} y={4} textAnchor="end">
                  {formatTick(tick)}
                </Text>
              </G>
            ))}
            {children(getX)}
            {xLabels.map(({position, text, isStrong}) => {
              const isAtEdge = text.length > 3 && getX(position) > width - EDGE_LABEL_WIDTH;
              return (
                <Text
                  {...labelProps}
                  {...(isStrong && {fill: colors.text, fontFamily: FONTS.semiBold})}
                  key={position}
                  x={isAtEdge ? width : getX(position)}
                  y={height - 4}
                  textAnchor={isAtEdge ? 'end' : 'middle'}>
                  {text}
                </Text>
              );
            })}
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
