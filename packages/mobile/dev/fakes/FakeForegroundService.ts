// Android's foreground service, with its refusal to start in the background.

import type {
  ForegroundService,
  LocalNotification,
} from '../../src/services/device/notificationTypes';
import type { AppLifecycle } from '../../src/services/device/types';

interface RunningService {
  notification: LocalNotification;
  usesLocation: boolean;
}

export class FakeForegroundService implements ForegroundService {
  runningService: RunningService | null = null;

  constructor(
    private readonly appLifecycle: AppLifecycle,
    readonly isSupported: boolean
  ) {}

  async startService(
    notification: LocalNotification,
    { usesLocation }: { usesLocation: boolean }
  ): Promise<void> {
    if (!this.isSupported) {
      return;
    }
    if (!this.runningService && !this.appLifecycle.isForeground()) {
      throw new Error('A foreground service cannot start in the background');
    }
    this.runningService = { notification, usesLocation };
  }

  async stopService(): Promise<void> {
    this.runningService = null;
  }
}
