import {useNavigation} from '@react-navigation/native';
import {max} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import type {CatalogPlan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {BRAND_COLORS} from '../../theme/colors';
import {PLAN_GRADIENTS} from '../../theme/planGradients';
import {SIZES} from '../../theme/sizes';
import {formatShortDistance} from '../../utils/format';

const CHART_HEIGHT = 62;
const BAR_PITCH = 8;
/** The race, the last bar, is taller than the biggest week. */
const WEEK_HEIGHT_SHARE = 0.88;
const MAX_SHORT_RACE_M = 10_000;

function CardBackground({id}: Pick<CatalogPlan, 'id'>) {
  const [from, to] = PLAN_GRADIENTS[id];
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`plan-${id}`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={from} />
          <Stop offset="1" stopColor={to} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#plan-${id})`} />
    </Svg>
  );
}

function WeekBars({weekVolumesM, raceDistanceM}: CatalogPlan) {
  const peakM = max(weekVolumesM) ?? 1;
  return (
    <Row
      aria-hidden
      align="flex-end"
      style={[styles.bars, {width: weekVolumesM.length * BAR_PITCH}]}>
      {weekVolumesM.map((volumeM, index) => {
        const isRace = raceDistanceM !== null && index === weekVolumesM.length - 1;
        const share = isRace ? 1 : (WEEK_HEIGHT_SHARE * volumeM) / peakM;
        return (
          <View
            key={index}
            style={[styles.bar, !isRace && styles.weekBar, {height: share * CHART_HEIGHT}]}
          />
        );
      })}
    </Row>
  );
}

function RaceDistance({distanceM}: {distanceM: number | null}) {
  const {units} = useAthlete();
  if (distanceM === null) {
    return <Icon name="scale-bathroom" size={48} color="white" />;
  }
  return (
    <AppText variant="liveMetric" color="white" maxFontSizeMultiplier={1.1} style={styles.distance}>
      {distanceM <= MAX_SHORT_RACE_M
        ? `${distanceM / 1000}K`
        : formatShortDistance(distanceM, units).value}
    </AppText>
  );
}

export function CatalogCard({plan, isSuggested}: {plan: CatalogPlan; isSuggested: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = t(`planCatalog.plans.${plan.id}.title`);
  const summary = t(`planCatalog.plans.${plan.id}.summary`);
  const schedule = t('planCatalog.schedule', {
    weekCount: plan.weekVolumesM.length,
    dayCount: plan.weekdays.length,
  });
  const labelParts = [title, summary, schedule, ...(isSuggested ? [t('planCatalog.suits')] : [])];
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('PlanSetup', {catalogPlan: plan})}
      style={styles.card}>
      <CardBackground id={plan.id} />
      <Column style={styles.content}>
        <Row justify="space-between" align="flex-start">
          <RaceDistance distanceM={plan.raceDistanceM} />
          {isSuggested && (
            <AppText variant="captionStrong" color="blue" style={styles.badge}>
              {t('planCatalog.suits')}
            </AppText>
          )}
        </Row>
        <Row gap={12} align="flex-end">
          <Column flex={1} gap={2}>
            <AppText variant="title" color="white">
              {title}
            </AppText>
            <AppText color="white">{summary}</AppText>
            <AppText variant="captionStrong" color="white">
              {schedule}
            </AppText>
          </Column>
          <WeekBars {...plan} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', borderRadius: SIZES.cardRadius},
  content: {padding: SIZES.cardPadding, paddingTop: 14},
  distance: {fontSize: 48, lineHeight: 54, letterSpacing: -1},
  badge: {
    overflow: 'hidden',
    marginTop: 2,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 13,
    backgroundColor: BRAND_COLORS.white,
  },
  bars: {maxWidth: '42%', columnGap: 2},
  bar: {flex: 1, borderRadius: 3, backgroundColor: BRAND_COLORS.white},
  weekBar: {opacity: 0.45},
});
