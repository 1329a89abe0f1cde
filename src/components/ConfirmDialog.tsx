import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, View} from 'react-native';
import Modal from 'react-native-modal';

import {ConfirmationContext, type PendingConfirmation} from '../hooks/useConfirmation';
import {SIZES} from '../theme/sizes';
import {createThemedStyles, DarkThemeContext, useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Column} from './Layout';

/** Not a native modal, so it would open behind a `BottomSheet`: close the sheet first. */
function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: PendingConfirmation) {
  const {t} = useTranslation();
  const styles = useStyles();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      isVisible
      coverScreen={false}
      animationIn="fadeIn"
      animationInTiming={150}
      backdropOpacity={1}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={() => onResult(false)} style={styles.scrim} />
      }
      onBackButtonPress={() => onResult(false)}>
      <Column role="alertdialog" aria-label={title} gap={8} style={styles.dialog}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onResult(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="muted"
          onPress={() => onResult(false)}
        />
      </Column>
    </Modal>
  );
}

export function ConfirmationProvider({children}: {children: ReactNode}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  return (
    <ConfirmationContext value={setPending}>
      <View aria-hidden={pending !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {pending && (
        <DarkThemeContext value={isDark || pending.isDark}>
          <ConfirmDialog {...pending} />
        </DarkThemeContext>
      )}
    </ConfirmationContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {flex: 1},
  scrim: {flex: 1, backgroundColor: colors.scrim},
  dialog: {padding: 24, borderRadius: SIZES.cardRadius, backgroundColor: colors.surface},
  message: {marginBottom: 12},
}));
