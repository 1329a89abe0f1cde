import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useAdapters, useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useVisibleStore} from '../../hooks/useVisibleStore';
import {LIVE_STATUS_STYLES, useLiveStatus} from './useLiveStatus';

function LinkButtons({url}: {url: string}) {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <>
      <Button
        label={t('liveTracking.shareLink')}
        icon="share-variant"
        onPress={() => sharing.shareText(t('liveTracking.invitation', {url})).catch(showErrorToast)}
      />
      <Button
        label={t(isCopied ? 'liveTracking.linkCopied' : 'liveTracking.copyLink')}
        icon={isCopied ? 'check' : 'content-copy'}
        variant="secondary"
        onPress={() => {
          sharing.copyText(url);
          setIsCopied(true);
        }}
      />
    </>
  );
}

export function LiveTrackingSheet(sheetProps: SheetProps) {
  const {t} = useTranslation();
  const {liveTracking} = useServices();
  const {session} = useVisibleStore(liveTracking.store);
  const status = useLiveStatus();
  const requestConfirmation = useConfirmation();
  const isWaitingForLink = status !== 'off' && !session;

  async function confirmStop(): Promise<void> {
    sheetProps.onClose();
    const isConfirmed = await requestConfirmation({
      title: t('liveTracking.stopTitle'),
      message: t(
        status === 'live' || status === 'noSignal'
          ? 'liveTracking.stopMessage'
          : 'liveTracking.stopLaterMessage',
      ),
      confirmLabel: t('liveTracking.stop'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await liveTracking.stopSharing();
    }
  }

  return (
    <BottomSheet title={t('liveTracking.title')} {...sheetProps}>
      <Notice
        {...LIVE_STATUS_STYLES[status]}
        message={t(`liveTracking.message.${isWaitingForLink ? 'noLink' : status}`)}
      />
      {session && <LinkButtons url={session.viewerUrl} />}
      {status === 'off' ? (
        <Button label={t('liveTracking.start')} onPress={() => liveTracking.startSharing()} />
      ) : (
        <Button label={t('liveTracking.stop')} variant="dangerText" onPress={confirmStop} />
      )}
    </BottomSheet>
  );
}
