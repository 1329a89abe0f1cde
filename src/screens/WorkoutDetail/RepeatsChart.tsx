import {scaleLinear} from 'd3-scale';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import type {AnalyzedLap} from '../../domain/laps/lapAnalysis';
import {calculatePaceS, type RepeatResult} from '../../domain/laps/repeats';
import {useAthlete} from '../../hooks/useAthlete';
import type {ColorName} from '../../theme/colors';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {formatDuration, formatPace} from '../../utils/format';

const HEIGHT = 120;
const AXIS_WIDTH = 38;
const LABEL_HEIGHT = 18;
const MAX_LABEL_COUNT = 12;
const TICK_INTERVALS_S = [10, 20, 30, 60, 120, 300, 600, 3600];
const MAX_TICK_COUNT = 4;
/** Below any axis, for a repeat without a distance. */
const MIN_SPEED_MPS = 0.01;

function getBarColor({kind}: RepeatResult): ColorName {
  if (kind === 'cutShort') {
    return 'controlOff';
  }
  return kind === 'onTarget' || kind === 'unrated' ? 'violet' : 'amber';
}

/** Round paces that enclose `pacesS`, with room for the slowest bar. */
function listTicksS(pacesS: number[]): number[] {
  const [fastestS, slowestS] = [Math.min(...pacesS), Math.max(...pacesS)];
  const intervalS =
    TICK_INTERVALS_S.find(value => (slowestS - fastestS) / value <= MAX_TICK_COUNT - 2) ?? 3600;
  const firstIndex = Math.floor((fastestS - 1) / intervalS);
  const tickCount = Math.ceil(slowestS / intervalS + 0.5) - firstIndex + 1;
  return Array.from({length: tickCount}, (_, index) => (firstIndex + index) * intervalS);
}

/** A faster repeat has a taller bar. The band behind it is its target. */
export function RepeatsChart({
  repeats,
  results,
}: {
  repeats: AnalyzedLap[];
  results: RepeatResult[];
}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {colors} = useTheme();
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const speedsMps = repeats.flatMap(({speedMps, step, isComplete}) => [
    isComplete && speedMps,
    step?.speedRange?.minMps,
    step?.speedRange?.maxMps,
  ]);
  const pacesS = speedsMps.flatMap(speedMps => (speedMps ? calculatePaceS(speedMps, units) : []));
  if (pacesS.length === 0 || repeats.length < 2) {
    return null;
  }
  const ticksS = listTicksS(pacesS);
  const scale = scaleLinear([ticksS.at(-1)!, ticksS[0]!], [0, HEIGHT]).clamp(true);
  const getHeight = (speedMps: number): number => scale(calculatePaceS(speedMps, units));
  const labelInterval = Math.ceil(repeats.length / MAX_LABEL_COUNT);
  return (
    <View style={styles.chart}>
      {ticksS.map(tickS => (
        <Row key={tickS} aria-hidden style={[styles.tick, {top: HEIGHT - scale(tickS)}]}>
          <AppText variant="caption" color="textMuted" allowFontScaling={false} style={styles.axis}>
            {formatDuration(tickS)}
          </AppText>
          <View style={styles.gridLine} />
        </Row>
      ))}
      <Row style={styles.bars}>
        {repeats.map(({speedMps, step}, index) => {
          const pace = formatPace(speedMps, units);
          const range = step?.speedRange;
          return (
            <Touchable
              key={index}
              aria-label={t('laps.bar', {repeatNumber: index + 1, pace: pace.text})}
              onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
              style={styles.column}>
              <Column align="center" justify="flex-end" style={styles.plot}>
                {range && (
                  <View
                    style={[
                      styles.band,
                      {top: HEIGHT - getHeight(range.maxMps), bottom: getHeight(range.minMps)},
                    ]}
                  />
                )}
                {index === selectedIndex && (
                  <AppText variant="captionStrong" align="center" style={styles.label}>
                    {pace.value}
                  </AppText>
                )}
                <View
                  style={[
                    styles.bar,
                    {
                      height: getHeight(speedMps ?? MIN_SPEED_MPS),
                      backgroundColor: colors[getBarColor(results[index]!)],
                    },
                  ]}
                />
              </Column>
              <AppText variant="caption" color="textMuted" align="center" style={styles.label}>
                {index % labelInterval === 0 ? index + 1 : ' '}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {marginTop: 8},
  tick: {position: 'absolute', left: 0, right: 0, marginTop: -LABEL_HEIGHT / 2},
  axis: {width: AXIS_WIDTH},
  gridLine: {flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border},
  bars: {marginLeft: AXIS_WIDTH},
  column: {flex: 1, alignItems: 'center', gap: 4},
  plot: {alignSelf: 'stretch', height: HEIGHT},
  band: {position: 'absolute', left: 0, right: 0, backgroundColor: colors.success, opacity: 0.3},
  bar: {width: '70%', maxWidth: 40, minHeight: 4, borderRadius: 5},
  label: {width: 48},
}));
