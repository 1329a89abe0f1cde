import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle} from 'react-native';

import {AppText} from './AppText';
import {Row} from './Layout';

const MIN_THREE_COLUMN_WIDTH = 310;

export interface StatValueProps {
  label: string;
  value: string;
  unit?: string;
  isOnDark?: boolean;
  isCompact?: boolean;
  align?: 'left' | 'center';
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A metric above its label. A `Measurement` can be spread into it. */
export function StatValue({
  label,
  value,
  unit,
  isOnDark,
  isCompact,
  align = 'left',
  maxFontSizeMultiplier,
  style,
}: StatValueProps) {
  const mutedColor = isOnDark ? 'white' : 'textMuted';
  const textProps = {align, maxFontSizeMultiplier};
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={[styles.stat, style]}>
      <AppText
        variant={isCompact ? 'title' : 'metric'}
        color={isOnDark ? 'white' : 'text'}
        {...textProps}>
        {value}
        {unit ? (
          <AppText variant="captionStrong" color={mutedColor} {...textProps}>{` ${unit}`}</AppText>
        ) : null}
      </AppText>
      <AppText variant="caption" color={mutedColor} {...textProps}>
        {label}
      </AppText>
    </View>
  );
}

/** Three columns, or two with large text. A value too wide pushes the next one to a new row. */
export function StatGrid({stats}: {stats: StatValueProps[]}): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const cellStyle = width / fontScale < MIN_THREE_COLUMN_WIDTH ? styles.halfCell : styles.thirdCell;
  return (
    <Row isWrapping align="flex-start" style={styles.grid}>
      {stats.map(stat => (
        <StatValue key={stat.label} {...stat} style={cellStyle} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: {flexShrink: 1},
  grid: {rowGap: 12},
  thirdCell: {minWidth: '33.3%', paddingRight: 4},
  halfCell: {minWidth: '49.9%', paddingRight: 4},
});
