import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {Column, Row} from '../../components/Layout';
import {StatusBars} from '../../components/StatusBars';
import {Tag} from '../../components/Tag';
import {useAdapters} from '../../core/contexts';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {usePremium} from '../../hooks/usePremium';
import type {RootScreenProps} from '../../navigation/types';
import {BRAND_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {FeatureList} from './FeatureList';
import {SubscriptionPanel} from './SubscriptionPanel';

export function PremiumScreen({route, navigation}: RootScreenProps<'Premium'>) {
  const {t} = useTranslation();
  const {Gradient} = useAdapters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const {isPremium} = usePremium();
  const [wasPremium] = useState(isPremium);
  const feature = route.params?.feature;
  const shouldReturnToFeature = useIsFocused() && feature && isPremium && !wasPremium;

  useEffect(() => {
    if (shouldReturnToFeature) {
      navigation.goBack();
    }
  }, [navigation, shouldReturnToFeature]);

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <FocusedStatusBar isOnDark />
      <Row justify="space-between" style={styles.toolbar}>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="onDark"
          onPress={navigation.goBack}
        />
        <Tag label={t('premium.name')} icon="crown" tone="warning" />
      </Row>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Column gap={isShortWindow ? 12 : 24} justify="center" style={styles.introduction}>
          <Gradient
            colors={[BRAND_COLORS.ink, BRAND_COLORS.navy, BRAND_COLORS.blue]}
            locations={[0, 0.42, 1]}
            style={StyleSheet.absoluteFill}
          />
          <AppText
            role="heading"
            variant={isShortWindow ? 'metric' : 'headline'}
            color="white"
            maxFontSizeMultiplier={1.2}>
            {t(`premium.headline.${isPremium ? 'member' : (feature ?? 'general')}`)}
          </AppText>
          <FeatureList leadingFeature={feature} />
        </Column>
        <Column gap={12} style={styles.panel}>
          <SubscriptionPanel />
        </Column>
      </ScrollView>
      <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
        <StatusBars bottomInset={0} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.ink},
  toolbar: {paddingLeft: 12, paddingRight: 20},
  content: {flexGrow: 1},
  introduction: {flexGrow: 1, paddingHorizontal: 24, paddingBottom: SIZES.cardRadius + 16},
  panel: {
    marginTop: -SIZES.cardRadius,
    padding: 20,
    paddingBottom: 4,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  footer: {backgroundColor: colors.surface},
}));
