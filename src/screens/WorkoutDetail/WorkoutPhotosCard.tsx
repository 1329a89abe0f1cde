import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {PendingPhotoNotices} from '../../components/photos/PendingPhotoNotices';
import {PhotoGrid} from '../../components/photos/PhotoGrid';
import {MAX_PHOTOS_PER_WORKOUT} from '../../domain/photos';
import type {Workout} from '../../domain/workout';
import {usePickPhotos, useWorkoutPhotoIds} from '../../hooks/usePhotos';

export function WorkoutPhotosCard({workout: {id: workoutId, privacy}}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const photoIds = useWorkoutPhotoIds(workoutId);
  const pickPhotos = usePickPhotos(workoutId);
  const freeCount = MAX_PHOTOS_PER_WORKOUT - photoIds.length;
  return (
    <Card title={t('photos.title')}>
      {photoIds.length > 0 && <PhotoGrid photoIds={photoIds} workoutId={workoutId} isOwn />}
      <PendingPhotoNotices workoutId={workoutId} />
      <List>
        {freeCount > 0 && (
          <ListRow
            icon="image-plus-outline"
            title={t('photos.add')}
            onPress={() => pickPhotos(freeCount)}
          />
        )}
        <ListRow
          icon="share-variant-outline"
          title={t('shareImage.title')}
          onPress={() => navigation.navigate('ShareImage', {workoutId})}
        />
      </List>
      <AppText variant="caption" color="textMuted">
        {t(`photos.visibility.${privacy}`)}
      </AppText>
    </Card>
  );
}
