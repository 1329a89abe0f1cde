import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';

import {FLOATING_SHADOW, SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

function ToastMessage({type, text1, isVisible}: ToastConfigParams<unknown>) {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" gap={12} style={styles.toast}>
      {type === 'error' ? (
        <Icon name="alert-circle" color="danger" />
      ) : (
        <Icon name="check-circle" color="successText" />
      )}
      <AppText style={styles.text}>{text1}</AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: params => <ToastMessage {...params} />,
  error: params => <ToastMessage {...params} />,
};

/** Toasts appear under the header, so that they never cover its buttons. */
export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 68} />;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    ...FLOATING_SHADOW,
    maxWidth: '92%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: SIZES.cardRadius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: {flexShrink: 1},
}));
