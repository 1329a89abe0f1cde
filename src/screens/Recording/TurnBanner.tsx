import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {useServices} from '../../core/contexts';
import type {TurnDirection} from '../../domain/routes/turns';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useVisibleStore} from '../../hooks/useVisibleStore';
import {BRAND_COLORS} from '../../theme/colors';
import {formatGuidanceDistance, formatRouteOffset, formatTurnAction} from '../../utils/routeText';

const TURN_ICONS: Record<TurnDirection, IconName> = {
  slight_left: 'arrow-top-left',
  left: 'arrow-left-top',
  sharp_left: 'arrow-bottom-left',
  slight_right: 'arrow-top-right',
  right: 'arrow-right-top',
  sharp_right: 'arrow-bottom-right',
  u_turn: 'arrow-u-down-left',
};

const OFFSET_ICONS = {
  ahead: 'arrow-up',
  right: 'arrow-right',
  behind: 'arrow-down',
  left: 'arrow-left',
} as const;

/** The next turn and the one that follows, or away from the route where it lies. */
export function TurnBanner(): ReactNode {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const isShortWindow = useIsShortWindow();
  const guidance = useVisibleStore(useServices().routeGuide.store);
  const [turn, laterTurn] = guidance?.turns ?? [];
  if (guidance?.offset) {
    return (
      <Row accessible gap={16} style={[styles.turn, styles.offset]}>
        <Icon name={OFFSET_ICONS[guidance.offset.direction]} size={36} color="ink" />
        <AppText
          variant={isShortWindow ? 'bodyStrong' : 'title'}
          color="ink"
          style={styles.flexibleText}>
          {formatRouteOffset(guidance, units)}
        </AppText>
      </Row>
    );
  }
  if (!turn) {
    return null;
  }
  const {value, unit} = formatGuidanceDistance(turn.aheadM, units);
  return (
    <View>
      <Row accessible gap={16} style={[styles.turn, isShortWindow && styles.shortTurn]}>
        <Icon name={TURN_ICONS[turn.direction]} size={isShortWindow ? 36 : 52} color="white" />
        <Column flex={1}>
          <AppText variant={isShortWindow ? 'metric' : 'liveMetric'} color="white">
            {value}
            <AppText variant="title" color="white">{` ${unit}`}</AppText>
          </AppText>
          <AppText variant={isShortWindow ? 'bodyStrong' : 'title'} color="white" numberOfLines={2}>
            {formatTurnAction(turn)}
          </AppText>
        </Column>
      </Row>
      {laterTurn && !isShortWindow && (
        <Row accessible gap={8} style={styles.laterTurn}>
          <AppText color="white">{t('routeGuide.then')}</AppText>
          <Icon name={TURN_ICONS[laterTurn.direction]} size={18} color="white" />
          <AppText color="white" numberOfLines={1} style={styles.flexibleText}>
            {t('routeGuide.laterTurn', {
              action: t(`routeGuide.spokenTurn.${laterTurn.direction}`),
              distance: formatGuidanceDistance(laterTurn.aheadM - turn.aheadM, units).text,
            })}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: {paddingHorizontal: 16, paddingVertical: 10, backgroundColor: BRAND_COLORS.blue},
  offset: {backgroundColor: BRAND_COLORS.amber},
  shortTurn: {paddingVertical: 4},
  laterTurn: {paddingHorizontal: 16, paddingVertical: 5, backgroundColor: BRAND_COLORS.navy},
  flexibleText: {flex: 1},
});
