import {compact, uniq} from 'lodash';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {PendingPhotoNotices} from '../../components/photos/PendingPhotoNotices';
import {showErrorToast} from '../../core/toast';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useOwnPhotoId, usePickPhotos} from '../../hooks/usePhotos';
import {useDeletePhoto} from '../../queries/photos';

export function ProfilePhotoCard() {
  const {t} = useTranslation();
  const athlete = useAthlete();
  const photoId = useOwnPhotoId();
  const pickPhotos = usePickPhotos(null);
  const deletePhoto = useDeletePhoto();
  const requestConfirmation = useConfirmation();

  /** A photo that waits for its upload hides the uploaded one, which must go too. */
  async function confirmDeletion(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('photos.deletion', {returnObjects: true}),
        isDestructive: true,
      })
    ) {
      const photoIds = uniq(compact([photoId, athlete.photoId]));
      await Promise.all(photoIds.map(id => deletePhoto({id, workoutId: null}))).catch(
        showErrorToast,
      );
    }
  }

  return (
    <Card>
      <Row gap={14}>
        <Avatar displayName={athlete.displayName} photoId={photoId} size={72} />
        <Column flex={1} gap={4}>
          <Row isWrapping gap={4}>
            <Button
              label={t(photoId ? 'photos.changeProfilePhoto' : 'photos.addProfilePhoto')}
              variant="secondary"
              isCompact
              onPress={() => pickPhotos(1)}
            />
            {photoId && (
              <Button
                label={t('photos.remove')}
                variant="text"
                isCompact
                onPress={confirmDeletion}
              />
            )}
          </Row>
          <AppText variant="caption" color="textMuted">
            {t('photos.profileHint')}
          </AppText>
        </Column>
      </Row>
      <PendingPhotoNotices workoutId={null} />
    </Card>
  );
}
