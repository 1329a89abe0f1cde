import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {castArray, get} from 'lodash';
import ImagePicker from 'react-native-image-crop-picker';
import Share from 'react-native-share';

import type {Images} from '../images';

/** The server keeps no more. */
const MAX_SIDE_PX = 2048;

export const nativeImages: Images = {
  async pickPhotos(maxCount) {
    try {
      const images = await ImagePicker.openPicker({
        mediaType: 'photo',
        multiple: maxCount > 1,
        maxFiles: maxCount,
        includeBase64: true,
        // iPhones store HEIC.
        forceJpg: true,
        compressImageMaxWidth: MAX_SIDE_PX,
        compressImageMaxHeight: MAX_SIDE_PX,
        compressImageQuality: 0.85,
      });
      // Without the system photo picker, Android ignores `maxFiles`.
      return castArray(images)
        .slice(0, maxCount)
        .map(image => image.data!);
    } catch (error) {
      if (get(error, 'code') === 'E_PICKER_CANCELLED') {
        return [];
      }
      throw error;
    }
  },

  async shareDrawing(drawing) {
    const path = `${CachesDirectoryPath}/waypace-workout.png`;
    await writeFile(
      path,
      await new Promise<string>(resolve => drawing.toDataURL(resolve)),
      'base64',
    );
    await Share.open({url: `file://${encodeURI(path)}`, type: 'image/png', failOnCancel: false});
  },
};
