// A layout direction that, as on a phone, takes a restart to change.

import type {
  AppLifecycle,
  LayoutDirection,
} from '../../src/services/device/types';

export class FakeLayoutDirection implements LayoutDirection {
  constructor(
    private readonly appLifecycle: AppLifecycle,
    public isRightToLeft = false
  ) {}

  applyDirection(isRightToLeft: boolean): void {
    if (isRightToLeft !== this.isRightToLeft) {
      this.isRightToLeft = isRightToLeft;
      this.appLifecycle.restartApp();
    }
  }
}
