import {sortBy} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import type {PremiumFeature} from '../../hooks/usePremium';
import {SIZES} from '../../theme/sizes';

const FEATURE_ROWS = [
  {feature: 'liveTracking', icon: 'access-point'},
  {feature: 'adaptivePlans', icon: 'trending-up'},
  {feature: 'goals', icon: 'flag-checkered'},
  {feature: 'zones', icon: 'heart-pulse'},
] as const;

export function FeatureList({leadingFeature}: {leadingFeature?: PremiumFeature}) {
  const {t} = useTranslation();
  // The full rows would push the purchase button out of a short window.
  const isCompact = useIsShortWindow();
  // Shoe data shares the row of zones.
  const firstFeature = leadingFeature === 'shoes' ? 'zones' : leadingFeature;
  return (
    <Column role="list" gap={isCompact ? 4 : 12}>
      {sortBy(FEATURE_ROWS, row => row.feature !== firstFeature).map(({feature, icon}) => (
        <Row key={feature} role="listitem" gap={12}>
          <View style={!isCompact && styles.badge}>
            <Icon name={icon} size={20} color="white" />
          </View>
          <Column flex={1}>
            <AppText variant="bodyStrong" color="white">
              {t(`premium.features.${feature}.title`)}
            </AppText>
            {!isCompact && (
              <AppText variant="caption" color="white">
                {t(`premium.features.${feature}.description`)}
              </AppText>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
});
