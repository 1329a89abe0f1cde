import type {ReactNode} from 'react';
import {ErrorBoundary as ReactErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Column} from './Layout';

interface RecoveryScreenProps {
  message: string;
  onRetry(): void;
  /** The way out when the account's data does not open. It stays on the phone. */
  onSignOut?(): void;
}

export function RecoveryScreen({message, onRetry, onSignOut}: RecoveryScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column flex={1} justify="center" style={styles.screen}>
      <EmptyState illustration="error" title={t('errors.recoveryTitle')} message={message}>
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        {onSignOut && <Button label={t('signOut.action')} variant="muted" onPress={onSignOut} />}
      </EmptyState>
    </Column>
  );
}

/** A recording runs outside React, so it continues while the recovery screen is shown. */
export function ErrorBoundary({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  return (
    <ReactErrorBoundary
      fallbackRender={({resetErrorBoundary}) => (
        <RecoveryScreen message={t('errors.renderFailed')} onRetry={resetErrorBoundary} />
      )}>
      {children}
    </ReactErrorBoundary>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {padding: SIZES.cardMargin, backgroundColor: colors.ink},
}));
