import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from './AppText';
import {Row} from './Layout';

export interface StatValueProps {
  label: string;
  value: string;
  unit?: string;
  isOnDark?: boolean;
  isCompact?: boolean;
  align?: 'left' | 'center';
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
  style,
}: StatValueProps) {
  const mutedColor = isOnDark ? 'white' : 'textMuted';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={[styles.stat, style]}>
      <AppText
        variant={isCompact ? 'title' : 'metric'}
        color={isOnDark ? 'white' : 'text'}
        align={align}>
        {value}
        {unit ? <AppText variant="captionStrong" color={mutedColor}>{` ${unit}`}</AppText> : null}
      </AppText>
      <AppText variant="caption" color={mutedColor} align={align}>
        {label}
      </AppText>
    </View>
  );
}

/** Three columns of stats; a value too wide for its column pushes the next one to a new row. */
export function StatGrid({stats}: {stats: StatValueProps[]}): ReactNode {
  return (
    <Row isWrapping align="flex-start" style={styles.grid}>
      {stats.map(stat => (
        <StatValue key={stat.label} {...stat} style={styles.cell} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: {flexShrink: 1},
  grid: {rowGap: 12},
  cell: {minWidth: '33.3%', paddingRight: 4},
});
