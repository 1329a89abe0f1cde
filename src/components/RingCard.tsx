import {clamp} from 'lodash';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';

import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {SIZES} from '../theme/sizes';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Column, Row} from './Layout';
import {StatValue, type StatValueProps} from './StatValue';
import {Touchable} from './Touchable';

const RING_OVERLAP = 44;

interface RingCardProps {
  /** From 0 to 1. */
  progress: number;
  value: string;
  caption: string;
  leftStat: StatValueProps;
  rightStat: StatValueProps;
  /** Makes the ring a button. */
  ringAction?: {label: string; onPress(): void};
  children: ReactNode;
}

/** The first card of a screen, overlapped by a progress ring with a metric on each side. */
export function RingCard({
  progress,
  value,
  caption,
  leftStat,
  rightStat,
  ringAction,
  children,
}: RingCardProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const isNarrowWindow = useIsNarrowWindow();
  const ring = (
    <View style={styles.ring}>
      <AnimatedCircularProgress
        size={132}
        width={11}
        rotation={0}
        lineCap="round"
        fill={clamp(progress, 0, 1) * 100}
        duration={isReducedMotion ? 0 : 700}
        tintColor={colors.success}
        backgroundColor={colors.border}>
        {() => (
          <Column align="center" justify="center" style={styles.ringCenter}>
            <AppText
              variant={value.length > 4 ? 'metric' : 'headline'}
              color="white"
              allowFontScaling={false}>
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="mutedOnDark"
              allowFontScaling={false}
              style={styles.caption}>
              {caption}
            </AppText>
          </Column>
        )}
      </AnimatedCircularProgress>
    </View>
  );
  return (
    <View>
      <Row style={styles.top}>
        <StatValue
          {...leftStat}
          isOnDark
          isCompact={isNarrowWindow}
          align="center"
          style={styles.stat}
        />
        {ringAction ? (
          <Touchable
            aria-label={`${value} ${caption}. ${ringAction.label}`}
            onPress={ringAction.onPress}>
            {ring}
          </Touchable>
        ) : (
          ring
        )}
        <StatValue
          {...rightStat}
          isOnDark
          isCompact={isNarrowWindow}
          align="center"
          style={styles.stat}
        />
      </Row>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  top: {zIndex: 1, marginBottom: -RING_OVERLAP, marginHorizontal: -SIZES.cardMargin},
  stat: {flex: 1, marginBottom: RING_OVERLAP + 8},
  ring: {padding: 6, borderRadius: SIZES.pillRadius, backgroundColor: colors.surface},
  ringCenter: {width: 100, height: 100, borderRadius: 50, backgroundColor: colors.header},
  caption: {marginTop: -4, fontSize: 11},
  card: {paddingTop: RING_OVERLAP + 8},
}));
