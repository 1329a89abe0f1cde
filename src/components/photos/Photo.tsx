import {Image, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {PhotoSize} from '../../domain/photos';
import {usePhotoQuery} from '../../queries/photos';
import {Icon} from '../Icon';
import {Column} from '../Layout';

interface PhotoProps {
  photoId: string;
  size: PhotoSize;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail fills its frame, and a full photo fits inside it. */
export function Photo({photoId, size, style}: PhotoProps) {
  const {data: uri, isError, isPaused} = usePhotoQuery(photoId, size);
  return (
    <Column align="center" justify="center" style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{uri}}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isError || isPaused ? 'image-off-outline' : 'image-outline'}
          color="textMuted"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
