import {createContext, type ReactNode, useCallback, useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import Modal from 'react-native-modal';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Column} from './Layout';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & {onResult(isConfirmed: boolean): void};

const ConfirmationContext = createContext<RequestConfirmation>(async () => false);

/** Returns a function that asks the user, and resolves with true if they confirm. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}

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
      backdropOpacity={0.6}
      onBackdropPress={() => onResult(false)}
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
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => {
        setPending({
          ...confirmation,
          onResult: isConfirmed => {
            setPending(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );
  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={pending !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {pending && <ConfirmDialog {...pending} />}
    </ConfirmationContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {flex: 1},
  dialog: {padding: 24, borderRadius: SIZES.cardRadius, backgroundColor: colors.surface},
  message: {marginBottom: 12},
}));
