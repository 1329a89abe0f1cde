import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';

import {MEDAL_GRADIENTS} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../Icon';

interface MedalProps {
  icon: IconName;
  /** Null for one that is not earned yet. */
  gradient: keyof typeof MEDAL_GRADIENTS | null;
  size?: number;
}

export function Medal({icon, gradient, size = 56}: MedalProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = gradient
    ? MEDAL_GRADIENTS[gradient]
    : [colors.border, colors.border];
  const earnedIconColor = gradient === 'gold' ? 'ink' : 'white';
  return (
    <View aria-hidden style={[styles.medal, {width: size, height: size}]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <Icon name={icon} size={size / 2} color={gradient ? earnedIconColor : 'controlOff'} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {alignItems: 'center', justifyContent: 'center'},
});
