// The system photo picker, which needs no permission.

import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from './types';

const MAX_PHOTO_SIZE_PX = 1024;
const JPEG_QUALITY = 0.8;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_SIZE_PX,
      maxHeight: MAX_PHOTO_SIZE_PX,
      quality: JPEG_QUALITY,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    const { uri, type, fileName } = assets?.[0] ?? {};
    return uri ? { uri, formValue: { uri, type, name: fileName } } : null;
  },
};
