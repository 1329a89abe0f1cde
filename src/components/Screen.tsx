import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, type Ref, useContext} from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAdapters} from '../core/contexts';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {DARK_GRADIENT, LIGHT_GRADIENT} from '../theme/colors';
import {FLOATING_SHADOW, SIZES} from '../theme/sizes';
import {createThemedStyles, useTheme} from '../theme/useTheme';
import {Header, type HeaderProps} from './Header';
import {StatusBars} from './StatusBars';

/** Content extends this far under the rounded corners of the header, the footer and the tab bar. */
export const CORNER_OVERLAP = SIZES.cardRadius;

interface ScreenFrameProps extends HeaderProps {
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False for content that has strong colours of its own. */
  hasGradient?: boolean;
}

interface ScreenProps extends ScreenFrameProps {
  onRefresh?(): Promise<unknown>;
}

/** Header, gradient and status bars around a body that does its own scrolling, such as a map. */
export function ScreenFrame({
  footer,
  hasCards,
  hasGradient = true,
  children,
  ...headerProps
}: ScreenFrameProps & {hasCards?: boolean; children: ReactNode}) {
  const {Gradient} = useAdapters();
  const {isDark} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTabs ? CORNER_OVERLAP : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hasGradient && (
        <Gradient {...(isDark ? DARK_GRADIENT : LIGHT_GRADIENT)} style={styles.gradient} />
      )}
      <Header {...headerProps} />
      <View style={styles.body}>{children}</View>
      <StatusBars bottomInset={footer ? CORNER_OVERLAP : bottomInset} isOverlapping={hasCards} />
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottomInset + 12}]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function useScrollProps(onRefresh: ScreenProps['onRefresh']): ScrollViewProps {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    refreshControl,
  };
}

/** A scrolling column of cards. */
export function Screen({
  ref,
  onRefresh,
  children,
  ...frameProps
}: ScreenProps & {ref?: Ref<ScrollView>; children: ReactNode}) {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScreenFrame {...frameProps} hasCards>
      <ScrollView ref={ref} {...scrollProps}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/** A virtualized list. Items are spaced like cards unless `contentContainerStyle` sets `gap`. */
export function ListScreen<Item>({
  title,
  kind,
  actions,
  footer,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ScreenProps & Omit<FlatListProps<Item>, 'onRefresh'> & {ref?: Ref<FlatList<Item>>}) {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScreenFrame title={title} kind={kind} actions={actions} footer={footer} hasCards>
      <FlatList
        {...scrollProps}
        {...listProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, contentContainerStyle]}
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: 520},
  body: {flex: 1, marginTop: -CORNER_OVERLAP},
  content: {
    gap: SIZES.cardMargin,
    paddingHorizontal: SIZES.cardMargin,
    paddingTop: CORNER_OVERLAP + SIZES.cardMargin,
    paddingBottom: 56,
  },
  footer: {
    ...FLOATING_SHADOW,
    gap: 4,
    marginTop: -CORNER_OVERLAP,
    paddingTop: 12,
    paddingHorizontal: SIZES.cardPadding,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
}));
