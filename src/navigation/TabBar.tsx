import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Row} from '../components/Layout';
import {CORNER_OVERLAP} from '../components/Screen';
import {Touchable} from '../components/Touchable';
import {FLOATING_SHADOW, SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import type {TabParamList} from './types';

const TAB_ICONS = {
  HomeTab: 'home-variant',
  HistoryTab: 'chart-box',
  RoutesTab: 'map',
  PlansTab: 'calendar-check',
  CommunityTab: 'account-group',
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, 8)}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
              navigation.navigate(name);
            }}
            style={styles.tab}>
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={24}
                color={color}
              />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              allowFontScaling={false}
              style={styles.label}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    ...FLOATING_SHADOW,
    marginTop: -CORNER_OVERLAP,
    paddingTop: 10,
    paddingHorizontal: 8,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  tab: {flexGrow: 1, alignItems: 'center'},
  icon: {
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: SIZES.insetRadius,
    overflow: 'hidden',
  },
  selectedIcon: {backgroundColor: colors.primaryTint},
  label: {fontSize: 11},
}));
