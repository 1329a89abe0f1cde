import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {ColorName} from '../theme/colors';
import {FLOATING_SHADOW, SIZES} from '../theme/sizes';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export const BUTTON_VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryTint', foreground: 'primary'},
  muted: {background: 'surfaceMuted', foreground: 'text'},
  inverse: {background: 'text', foreground: 'surface'},
  floating: {background: 'surface', foreground: 'text'},
  danger: {background: 'danger', foreground: 'onPrimary'},
  text: {background: null, foreground: 'primary'},
  dangerText: {background: null, foreground: 'danger'},
  plain: {background: null, foreground: 'textMuted'},
  onDark: {background: null, foreground: 'white'},
} satisfies Record<string, {background: ColorName | null; foreground: ColorName}>;

type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface BaseButtonProps {
  label: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
}

function useVariant(variant: ButtonVariant): {foreground: ColorName; variantStyle: ViewStyle} {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_VARIANTS[variant];
  const backgroundColor = background ? colors[background] : undefined;
  return {
    foreground,
    variantStyle: {backgroundColor, ...(variant === 'floating' && FLOATING_SHADOW)},
  };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  accessibilityLabel = label,
  isCompact,
  isLoading,
  isDisabled,
  style,
  onPress,
}: ButtonProps) {
  const {colors} = useTheme();
  const {foreground, variantStyle} = useVariant(variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.base,
        isCompact ? styles.compact : styles.regular,
        variantStyle,
        isLoading && styles.loading,
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A round button. `label` is for screen readers. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  size = SIZES.minTouchTarget,
  isDisabled,
  style,
  onPress,
}: BaseButtonProps & {icon: IconName; size?: number}) {
  const {foreground, variantStyle} = useVariant(variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, {width: size, height: size}, variantStyle, style]}>
      <Icon name={icon} size={Math.max(24, size * 0.45)} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: SIZES.pillRadius,
  },
  regular: {minHeight: SIZES.controlHeight, paddingHorizontal: 20, paddingVertical: 4},
  compact: {minHeight: SIZES.minTouchTarget, paddingHorizontal: 16},
  loading: {opacity: 1},
  label: {flexShrink: 1},
});
