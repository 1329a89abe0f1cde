import {range} from 'lodash';
import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Medal} from '../../components/progress/Medal';
import type {Workout} from '../../domain/workout';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {BRAND_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';
import {type Milestone, useMilestone} from './useMilestone';

const ANIMATION_DURATION_MS = 900;
const CONFETTI_COLORS = (['sky', 'green', 'amber', 'violet'] as const).map(
  name => BRAND_COLORS[name],
);
const GOLDEN_RATIO = 0.618;
/** Where each piece lands, relative to the medal. They alternate between its two sides. */
const CONFETTI = range(18).map(index => ({
  x: (index % 2 === 0 ? -1 : 1) * (46 + 6.5 * index),
  y: -40 + 72 * ((index * GOLDEN_RATIO) % 1),
  angle: 40 + 47 * index,
  color: CONFETTI_COLORS[Math.floor(index / 2) % CONFETTI_COLORS.length],
}));

function Celebration({title, message}: Milestone) {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isReducedMotion ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.back(1.4)),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress, isReducedMotion]);

  return (
    <View aria-live="polite" style={styles.card}>
      <View aria-hidden style={styles.medal}>
        {CONFETTI.map(({x, y, angle, color}) => (
          <Animated.View
            key={angle}
            style={[
              styles.confetti,
              {
                backgroundColor: color,
                transform: [
                  {translateX: Animated.multiply(progress, x)},
                  {translateY: Animated.multiply(progress, y)},
                  {rotate: `${angle}deg`},
                ],
              },
            ]}
          />
        ))}
        <Animated.View style={{transform: [{scale: progress}]}}>
          <Medal icon="trophy" gradient="gold" size={64} />
        </Animated.View>
      </View>
      <AppText role="heading" variant="metric" color="white" align="center">
        {title}
      </AppText>
      <AppText color="mutedOnDark" align="center">
        {message}
      </AppText>
    </View>
  );
}

export function MilestoneCard({workout}: {workout: Workout}) {
  const milestone = useMilestone(workout);
  return milestone && <Celebration {...milestone} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: SIZES.cardPadding,
    borderRadius: SIZES.cardRadius,
    backgroundColor: BRAND_COLORS.navy,
  },
  medal: {alignItems: 'center', justifyContent: 'center', marginBottom: 8},
  confetti: {position: 'absolute', width: 10, height: 5, borderRadius: 2},
});
