import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useRecording} from '../../hooks/useRecording';
import {BRAND_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';

export function RecordingStatusBanner() {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isPaused = useRecording(snapshot => snapshot.status === 'paused');
  const isAutoPaused = useRecording(snapshot => snapshot.isAutoPaused);
  const hasStorageError = useRecording(snapshot => snapshot.hasStorageError);
  const isShoeSignalLost = useRecording(snapshot => snapshot.isShoeSignalLost);
  return (
    <Column gap={8}>
      {(isPaused || isAutoPaused) && (
        <Row
          role="status"
          gap={8}
          justify="center"
          style={[styles.banner, isShortWindow && styles.shortBanner]}>
          <Icon name="pause" color="ink" />
          <AppText variant="title" color="ink">
            {t(isPaused ? 'recording.status.paused' : 'recording.autoPaused')}
          </AppText>
        </Row>
      )}
      {isShoeSignalLost && (
        <Notice icon="shoe-sneaker" tone="warning" message={t('recording.shoeSignalLost')} />
      )}
      {hasStorageError && (
        <Notice icon="database-alert-outline" tone="warning" message={t('recording.storageFull')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {minHeight: 44, borderRadius: SIZES.pillRadius, backgroundColor: BRAND_COLORS.amber},
  shortBanner: {minHeight: 28},
});
