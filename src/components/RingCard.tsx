import {clamp} from 'lodash';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';

import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {SIZES} from '../theme/sizes';
import {NUMERAL_STYLE} from '../theme/typography';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Column, Row} from './Layout';
import {StatValue, type StatValueProps} from './StatValue';
import {Touchable} from './Touchable';

const RING_OVERLAP = 44;
/** Larger text would not fit beside the ring. */
const MAX_STAT_FONT_SCALE = 1.1;
/** Without progress, the round cap of this arc is a dot that marks the start. */
const MIN_PROGRESS = 0.001;

interface RingCardProps {
  /** From 0 to 1. */
  progress: number;
  value: string;
  caption: string;
  leftStat: StatValueProps;
  rightStat: StatValueProps;
  /** Makes the ring a button. */
  ringAction?: {label: string; onPress(): void};
  /** Without children there is no card. */
  children?: ReactNode;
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
  const statProps = {
    isOnDark: true,
    isCompact: useIsNarrowWindow(),
    align: 'center',
    maxFontSizeMultiplier: MAX_STAT_FONT_SCALE,
    style: [styles.stat, children ? styles.raisedStat : null],
  } satisfies Partial<StatValueProps>;
  const ring = (
    <View style={styles.ring}>
      <AnimatedCircularProgress
        size={132}
        width={11}
        rotation={0}
        lineCap="round"
        fill={clamp(progress, MIN_PROGRESS, 1) * 100}
        duration={isReducedMotion ? 0 : 700}
        tintColor={colors.success}
        backgroundColor={colors.border}>
        {() => (
          <Column align="center" justify="center" style={styles.ringCenter}>
            <AppText
              variant={value.length > 4 ? 'metric' : 'headline'}
              color="white"
              allowFontScaling={false}
              style={styles.value}>
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="mutedOnDark"
              allowFontScaling={false}
              numberOfLines={1}
              adjustsFontSizeToFit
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
      <Row style={[styles.top, children ? styles.overlapping : null]}>
        <StatValue {...leftStat} {...statProps} />
        {ringAction ? (
          <Touchable
            aria-label={`${value} ${caption}. ${ringAction.label}`}
            onPress={ringAction.onPress}>
            {ring}
          </Touchable>
        ) : (
          ring
        )}
        <StatValue {...rightStat} {...statProps} />
      </Row>
      {children ? <Card style={styles.card}>{children}</Card> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  top: {zIndex: 1, marginHorizontal: -SIZES.cardMargin},
  overlapping: {marginBottom: -RING_OVERLAP},
  stat: {flex: 1, paddingHorizontal: 4},
  raisedStat: {marginBottom: RING_OVERLAP + 8},
  ring: {padding: 6, borderRadius: SIZES.pillRadius, backgroundColor: colors.surface},
  ringCenter: {width: 100, height: 100, borderRadius: 50, backgroundColor: colors.header},
  value: {...NUMERAL_STYLE, letterSpacing: 0},
  caption: {maxWidth: 84, marginTop: -4, fontSize: 11},
  card: {paddingTop: RING_OVERLAP + 8},
}));
