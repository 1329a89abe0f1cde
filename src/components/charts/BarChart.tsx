import {max} from 'lodash';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Column, Row} from '../Layout';

const EMPTY_BAR_HEIGHT = 5;
/** Wider than a narrow bar, so that a month's name is centred under it without being cut. */
const LABEL_WIDTH = 56;

export interface Bar {
  value: number;
  color: ColorName;
  /** Shown under the bar. */
  label?: string;
  /** Shown above the bar. */
  valueLabel?: string;
  isCurrent?: boolean;
}

interface BarChartProps {
  /** Says in words what the bars show. */
  accessibilityLabel: string;
  bars: Bar[];
  height: number;
}

function BarLabel({text, isStrong}: {text: string; isStrong?: boolean}) {
  return (
    <AppText
      variant={isStrong ? 'bodyStrong' : 'caption'}
      color={isStrong ? 'text' : 'textMuted'}
      align="center"
      maxFontSizeMultiplier={1.2}
      style={styles.label}>
      {text}
    </AppText>
  );
}

export function BarChart({accessibilityLabel, bars, height}: BarChartProps) {
  const {colors} = useTheme();
  const maxValue = max(bars.map(bar => bar.value)) || 1;
  const hasLabels = bars.some(bar => bar.label);
  return (
    <Row accessible role="img" aria-label={accessibilityLabel} align="flex-end">
      {bars.map((bar, index) => (
        <Column key={index} flex={1} gap={2} align="center">
          {bar.valueLabel ? <BarLabel text={bar.valueLabel} /> : null}
          <View
            style={[
              styles.bar,
              {
                height: Math.max(EMPTY_BAR_HEIGHT, (height * bar.value) / maxValue),
                backgroundColor: colors[bar.value > 0 ? bar.color : 'border'],
              },
            ]}
          />
          {hasLabels && <BarLabel text={bar.label || ' '} isStrong={bar.isCurrent} />}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {width: '78%', maxWidth: 26, marginBottom: 2, borderRadius: 5},
  label: {width: LABEL_WIDTH, fontSize: 12, lineHeight: 18},
});
