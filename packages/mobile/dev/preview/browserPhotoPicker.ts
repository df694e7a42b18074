// The browser's file chooser as the photo picker.

import type { PhotoPicker } from '../../src/services/device/types';

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? { uri: URL.createObjectURL(file), formValue: file } : null;
  },
};
