import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {useFocusRefresh} from '../../hooks/useFocusRefresh';
import {useUnreadCount} from '../../queries/notifications';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';

const MAX_BADGE_COUNT = 9;
const REFRESH_INTERVAL_MS = 60_000;

export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {unreadCount, refreshCount} = useUnreadCount();
  useFocusRefresh(refreshCount, REFRESH_INTERVAL_MS);
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? t('notifications.bell', {unreadCount}) : t('notifications.title')}
        variant="onDark"
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="onPrimary"
            align="center"
            allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 3,
    left: 22,
    minWidth: 18,
    paddingHorizontal: 3,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
