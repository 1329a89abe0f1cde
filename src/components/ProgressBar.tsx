import {clamp} from 'lodash';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {useTheme} from '../theme/useTheme';

/** Decorative: the text beside it states the progress. */
export function ProgressBar({fraction, color = 'primary'}: {fraction: number; color?: ColorName}) {
  const {colors} = useTheme();
  const width = `${100 * clamp(fraction, 0, 1)}%` as const;
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors.border}]}>
      <View style={[styles.bar, {width, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, overflow: 'hidden', borderRadius: SIZES.pillRadius},
});
