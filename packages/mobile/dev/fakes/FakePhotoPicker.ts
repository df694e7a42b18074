// A photo picker that returns the photo that a test sets.

import type { PhotoPicker, PickedPhoto } from '../../src/services/device/types';

export class FakePhotoPicker implements PhotoPicker {
  /** Null means that the user cancels. */
  photo: PickedPhoto | null = null;
  openCount = 0;

  async pickPhoto(): Promise<PickedPhoto | null> {
    this.openCount += 1;
    return this.photo;
  }
}
