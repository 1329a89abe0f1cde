import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {useServices} from '../../core/contexts';
import {useDiscardRecording} from '../../hooks/useDiscardRecording';
import {useRecording} from '../../hooks/useRecording';

/** Offered at the first launch after the app was killed during a recording. */
export function RecoveryControls() {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const discardRecording = useDiscardRecording();
  const canResume = useRecording(snapshot => snapshot.canResume);
  return (
    <Card title={t('recovery.title')}>
      <AppText color="textMuted">
        {t(canResume ? 'recovery.resumable' : 'recovery.expired')}
      </AppText>
      {canResume && (
        <Button
          label={t('recording.resume')}
          icon="play"
          onPress={() => recorder.resumeRecording()}
        />
      )}
      <Row gap={12}>
        <Button
          label={t('common.save')}
          variant={canResume ? 'secondary' : 'primary'}
          onPress={() => recorder.finishRecording()}
          style={styles.half}
        />
        <Button
          label={t('saveWorkout.discard')}
          variant="dangerText"
          onPress={discardRecording}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
