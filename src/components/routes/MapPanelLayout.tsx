import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {MapPadding} from '../../platform/mapView';
import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {IconButton} from '../Button';
import {FocusedStatusBar} from '../FocusedStatusBar';
import {Row} from '../Layout';
import {StatusBars} from '../StatusBars';

interface MapPanelLayoutProps {
  renderMap(padding: MapPadding): ReactNode;
  /** Floating buttons opposite Close. */
  toolbar?: ReactNode;
  /** Floating chips above the panel. */
  chips?: ReactNode;
  /** The primary action, which stays visible while the panel scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** A map that covers the screen, above a panel. */
export function MapPanelLayout({renderMap, toolbar, chips, footer, children}: MapPanelLayoutProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDark} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar isOnDark={isDark} />
      <View style={styles.mapArea}>
        {renderMap({top: insets.top + 64, right: 32, bottom: SIZES.cardRadius + 64, left: 32})}
        <Row justify="space-between" style={[styles.overlay, {top: insets.top + 12}]}>
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="floating"
            onPress={navigation.goBack}
          />
          <Row gap={8}>{toolbar}</Row>
        </Row>
        <Row isWrapping style={[styles.overlay, styles.chips]}>
          {chips}
        </Row>
      </View>
      <View style={[styles.panel, {paddingBottom: insets.bottom + 12}]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <StatusBars bottomInset={0} />
        <View style={styles.footer}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.surface},
  mapArea: {flex: 1, marginBottom: -SIZES.cardRadius},
  overlay: {position: 'absolute', left: 12, right: 12, pointerEvents: 'box-none'},
  chips: {bottom: SIZES.cardRadius + 12, columnGap: 8},
  panel: {
    ...FLOATING_SHADOW,
    maxHeight: '56%',
    paddingTop: 8,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  content: {gap: 8, paddingVertical: 8, paddingHorizontal: SIZES.cardPadding},
  footer: {paddingTop: 4, paddingHorizontal: SIZES.cardPadding},
}));
