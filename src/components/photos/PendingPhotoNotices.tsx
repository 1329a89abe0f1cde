import {useTranslation} from 'react-i18next';

import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {usePendingPhotos} from '../../queries/photos';
import {Notice} from '../Notice';
import {Tag} from '../Tag';

/** Says how many photos wait for their upload, and why the server refused any. */
export function PendingPhotoNotices({workoutId}: {workoutId: string | null}) {
  const {t} = useTranslation();
  const {photos} = useServices();
  const pendingPhotos = usePendingPhotos(workoutId);
  const refusedPhotos = pendingPhotos.filter(photo => photo.errorCode !== null);
  const waitingCount = pendingPhotos.length - refusedPhotos.length;
  return (
    <>
      {waitingCount > 0 && (
        <Tag
          icon="cloud-upload-outline"
          tone="warning"
          label={t('photos.waiting', {count: waitingCount})}
        />
      )}
      {refusedPhotos.map(({id, errorCode}) => (
        <Notice
          key={id}
          icon="image-off-outline"
          tone="warning"
          message={t(`photos.refusals.${errorCode}`, {defaultValue: t('photos.refusals.other')})}
          action={
            errorCode === 'storage_quota_exceeded' || errorCode === 'too_many_photos'
              ? {
                  label: t('common.retry'),
                  onPress: () => photos.retryUpload(id).catch(showErrorToast),
                }
              : {
                  label: t('photos.remove'),
                  onPress: () => photos.removePendingPhoto(id).catch(showErrorToast),
                }
          }
        />
      ))}
    </>
  );
}
