import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {useAdapters} from '../../core/contexts';

export function LocationDeniedSheet({
  onManualEntry,
  ...sheetProps
}: SheetProps & {onManualEntry(): void}) {
  const {t} = useTranslation();
  const {permissions} = useAdapters();

  function openSettings(): void {
    sheetProps.onClose();
    permissions.openSettings();
  }

  return (
    <BottomSheet title={t('preRecord.locationDenied.title')} {...sheetProps}>
      <AppText color="textMuted">{t('preRecord.locationDenied.message')}</AppText>
      <Button
        label={t('preRecord.locationDenied.manualEntry')}
        icon="pencil-outline"
        onPress={onManualEntry}
      />
      <Button label={t('common.openSettings')} variant="secondary" onPress={openSettings} />
    </BottomSheet>
  );
}
