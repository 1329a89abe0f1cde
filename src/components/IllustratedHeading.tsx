import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';

import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';

export interface IllustratedHeadingProps {
  /** Drawn at the end of the illustration's trail. */
  icon: IconName;
  title: string;
  message: string;
}

function TrailIllustration({icon}: {icon: IconName}) {
  const {colors, isDark} = useTheme();
  // On a small phone the full size would push the action out of view.
  const scale = useIsShortWindow() ? 0.6 : 1;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={220 * scale} height={112 * scale} viewBox="0 0 220 112">
        <Ellipse cx={110} cy={56} rx={110} ry={56} fill={colors.primaryTint} />
        <Path
          d="M34 80c26 4 34-38 60-36s34 36 62 28c8-2 14-6 18-10"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
        <Circle
          cx={32}
          cy={78}
          r={10}
          fill={colors.success}
          stroke={colors.white}
          strokeWidth={3}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={44 * scale} color={isDark ? 'white' : 'navy'} />
      </View>
    </View>
  );
}

export function IllustratedHeading({icon, title, message}: IllustratedHeadingProps) {
  return (
    <>
      <TrailIllustration icon={icon} />
      <Column gap={4} style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {alignSelf: 'center', marginTop: 8},
  icon: {position: 'absolute', top: '12%', right: '5%'},
  text: {marginBottom: 4},
});
