import {useNavigation} from '@react-navigation/native';
import {chunk} from 'lodash';
import {useTranslation} from 'react-i18next';

import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {Column, Row} from '../Layout';
import {Touchable} from '../Touchable';
import {Photo} from './Photo';

interface PhotoGridProps {
  photoIds: string[];
  workoutId: string;
  isOwn: boolean;
}

/** Thumbnails, each of which opens its photo. */
export function PhotoGrid({photoIds, workoutId, isOwn}: PhotoGridProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const rows = chunk(photoIds, photoIds.length === 3 ? 3 : 2);
  return (
    <Column gap={4} style={styles.grid}>
      {rows.map(row => (
        <Row key={row[0]} gap={4}>
          {row.map(photoId => (
            <Touchable
              key={photoId}
              aria-label={t('photos.open', {
                number: photoIds.indexOf(photoId) + 1,
                total: photoIds.length,
              })}
              onPress={() => navigation.navigate('Photo', {photoId, workoutId, isOwn})}
              style={styles.cell}>
              <Photo
                photoId={photoId}
                size="thumbnail"
                style={[styles.photo, row.length === 3 && styles.squarePhoto]}
              />
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {overflow: 'hidden', borderRadius: SIZES.insetRadius},
  cell: {flex: 1},
  photo: {aspectRatio: 3 / 2, backgroundColor: colors.surfaceMuted},
  squarePhoto: {aspectRatio: 1},
}));
