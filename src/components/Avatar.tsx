import {Image, StyleSheet, View} from 'react-native';

import {usePhotoQuery} from '../queries/photos';
import type {ColorName} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';

interface AvatarProps {
  displayName: string;
  photoId?: string | null;
  size?: number;
  background?: ColorName;
  color?: ColorName;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  displayName,
  photoId,
  size = 36,
  background = 'sky',
  color = 'ink',
}: AvatarProps) {
  const {colors} = useTheme();
  const uri = usePhotoQuery(photoId, 'thumbnail').data;
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor: colors[background]}]}>
      <AppText
        variant="bodyStrong"
        color={color}
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.56}}>
        {getInitials(displayName)}
      </AppText>
      {uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
  },
});
