import {useTranslation} from 'react-i18next';

import {describeError} from '../core/errorText';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState illustration="error" title={t('errors.loadTitle')} message={describeError(error)}>
      <Button label={t('common.retry')} icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
