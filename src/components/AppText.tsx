import {Text, type TextProps, type TextStyle} from 'react-native';

import type {ColorName} from '../theme/colors';
import {TEXT_STYLES, type TextVariant} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = 2,
  style,
  ...props
}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TEXT_STYLES[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}
