import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {ColorName} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';

export const TONES = {
  info: {background: 'primaryTint', foreground: 'primary'},
  success: {background: 'successTint', foreground: 'successText'},
  warning: {background: 'warningTint', foreground: 'warningText'},
  neutral: {background: 'surfaceMuted', foreground: 'textMuted'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof TONES;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A small pill that states a fact. It cannot be pressed; `Chip` can. */
export function Tag({label, icon, tone = 'info', style}: TagProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <Row gap={6} style={[styles.tag, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: SIZES.insetRadius,
  },
  label: {flexShrink: 1},
});
