import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {IconButton} from '../../components/Button';
import {Photo} from '../../components/photos/Photo';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {showErrorToast} from '../../core/toast';
import {useConfirmation} from '../../hooks/useConfirmation';
import type {RootScreenProps} from '../../navigation/types';
import {useDeletePhoto, usePhotoQuery} from '../../queries/photos';
import {BRAND_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';

const HEIGHT_FRACTION = 0.72;

export function PhotoScreen({route, navigation}: RootScreenProps<'Photo'>) {
  const {t} = useTranslation();
  const {photoId, workoutId, isOwn} = route.params;
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const photoQuery = usePhotoQuery(photoId, 'full');
  const deletePhoto = useDeletePhoto();
  const requestConfirmation = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('photos.deletion', {returnObjects: true}),
        isDestructive: true,
      })
    ) {
      await deletePhoto({id: photoId, workoutId}).then(navigation.goBack, showErrorToast);
    }
  }

  const action = isOwn ? (
    <IconButton
      icon="trash-can-outline"
      label={t('photos.remove')}
      variant="onDark"
      onPress={confirmDeletion}
    />
  ) : (
    <IconButton
      icon="flag-outline"
      label={t('report.title.photo')}
      variant="onDark"
      onPress={() => navigation.navigate('Report', {contentKind: 'photo', contentId: photoId})}
    />
  );
  return (
    <Screen title={t('photos.photo')} actions={action}>
      <QueryBoundary query={photoQuery} skeleton={<CardSkeleton height={height} />}>
        {() => <Photo photoId={photoId} size="full" style={[styles.photo, {height}]} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: {borderRadius: SIZES.cardRadius, backgroundColor: BRAND_COLORS.ink},
});
