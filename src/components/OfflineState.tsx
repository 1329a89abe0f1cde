import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

export function OfflineState() {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration="offline"
      title={t('errors.offlineTitle')}
      message={t('errors.offlineMessage')}
    />
  );
}
