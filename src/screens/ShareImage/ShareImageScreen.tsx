import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type Svg from 'react-native-svg';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {List, SwitchRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CardSkeleton} from '../../components/Skeleton';
import {WorkoutBoundary} from '../../components/workout/WorkoutBoundary';
import {useAdapters} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {buildSharedLine} from '../../domain/sharedLine';
import type {Workout} from '../../domain/workout';
import {useWorkoutPhotoIds} from '../../hooks/usePhotos';
import type {RootScreenProps} from '../../navigation/types';
import {useAsyncAction} from '../../queries/asyncAction';
import {usePhotoQuery} from '../../queries/photos';
import {usePrivacyZonesQuery} from '../../queries/privacyZones';
import {useTrackQuery} from '../../queries/workouts';
import {SIZES} from '../../theme/sizes';
import {type ImageFormat, WorkoutImage} from './WorkoutImage';

const FORMATS = ['square', 'tall'] as const;
const WIDTH_FRACTIONS = {square: 0.9, tall: 0.64};

function ShareImageForm({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const {images} = useAdapters();
  const windowWidth = useWindowDimensions().width;
  const imageRef = useRef<Svg>(null);
  const [format, setFormat] = useState<ImageFormat>('square');
  const [photoId, setPhotoId] = useState<string | null>(null);
  const [isWhole, setIsWhole] = useState(false);
  const photoIds = useWorkoutPhotoIds(workout.id);
  const photoQuery = usePhotoQuery(photoId, 'full');
  const trackQuery = useTrackQuery(workout);
  const track = trackQuery.data;
  const {data: zones, isLoading: areZonesLoading} = usePrivacyZonesQuery();
  const polylines = useMemo(
    () => (track ? buildSharedLine(workout, track, {isWhole, zones}) : []),
    [workout, track, isWhole, zones],
  );
  const sharing = useAsyncAction(() => images.shareDrawing(imageRef.current!), {
    onError: showErrorToast,
  });
  const imageQuery = photoId && track !== undefined ? photoQuery : trackQuery;

  return (
    <Screen
      title={t('shareImage.title')}
      footer={
        <Button
          label={t('shareImage.share')}
          icon="share-variant-outline"
          isDisabled={imageQuery.data === undefined || areZonesLoading}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      }>
      <QueryBoundary<unknown> query={imageQuery} skeleton={<CardSkeleton height={320} />}>
        {() => (
          <View accessible role="img" aria-label={t('shareImage.preview')} style={styles.preview}>
            <WorkoutImage
              ref={imageRef}
              workout={workout}
              polylines={polylines}
              photoUri={photoQuery.data}
              format={format}
              width={windowWidth * WIDTH_FRACTIONS[format]}
            />
          </View>
        )}
      </QueryBoundary>
      <Card>
        <SegmentedControl<ImageFormat>
          label={t('shareImage.format')}
          options={FORMATS.map(value => ({value, label: t(`shareImage.formats.${value}`)}))}
          value={format}
          onChange={setFormat}
        />
        {photoIds.length > 0 && (
          <Row isWrapping gap={8}>
            <Chip
              label={t('shareImage.noPhoto')}
              isSelected={photoId === null}
              onPress={() => setPhotoId(null)}
            />
            {photoIds.map((id, index) => (
              <Chip
                key={id}
                label={t('shareImage.photo', {number: index + 1})}
                isSelected={photoId === id}
                onPress={() => setPhotoId(id)}
              />
            ))}
          </Row>
        )}
        {workout.summaryPolyline && (
          <List>
            <SwitchRow
              icon="map-marker-outline"
              title={t('shareImage.showWhole')}
              subtitle={t('shareImage.showWholeHint')}
              isOn={isWhole}
              onChange={setIsWhole}
            />
          </List>
        )}
      </Card>
    </Screen>
  );
}

export function ShareImageScreen({route}: RootScreenProps<'ShareImage'>) {
  const {t} = useTranslation();
  return (
    <WorkoutBoundary workoutId={route.params.workoutId} title={t('shareImage.title')}>
      {workout => <ShareImageForm workout={workout} />}
    </WorkoutBoundary>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: SIZES.cardRadius,
    boxShadow: '0 0 0 3px #FFFFFF',
  },
});
