// A notification tray that a test reads and presses.

import type {
  LocalNotification,
  LocalNotifications,
  NotificationLabels,
  NotificationPress,
} from '../../src/services/device/notificationTypes';
import type { Unsubscribe } from '../../src/services/device/types';
import type { FakePermissions } from './FakePermissions';
import { ObservableValue } from './ObservableValue';

export interface ScheduledNotification {
  notification: LocalNotification;
  timeMs: number;
}

type PressListener = (press: NotificationPress) => Promise<void>;

export class FakeLocalNotifications implements LocalNotifications {
  labels: NotificationLabels | null = null;
  readonly tray: ObservableValue<LocalNotification[]>;
  /** Every notification displayed, including replaced and cancelled ones. */
  readonly history: LocalNotification[] = [];
  areExactAlarmsAllowed = true;
  isQuietModeBypassAllowed = true;
  quietModeSettingsOpenCount = 0;
  private pressListener: PressListener | null = null;

  constructor(
    private readonly permissions: FakePermissions,
    displayed: LocalNotification[] = [],
    public scheduled: ScheduledNotification[] = [],
    private readonly unreportedPresses: NotificationPress[] = []
  ) {
    this.tray = new ObservableValue(displayed);
  }

  /** What the tray holds now, oldest first. */
  get displayed(): LocalNotification[] {
    return this.tray.getValue();
  }

  async configureNotifications(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    if (this.permissions.isGranted('notifications')) {
      this.history.push(notification);
      const others = this.displayed.filter(({ id }) => id !== notification.id);
      this.tray.setValue([...others, notification]);
    }
  }

  async scheduleNotification(
    notification: LocalNotification,
    time: Date
  ): Promise<void> {
    this.unscheduleNotification(notification.id);
    this.scheduled.push({ notification, timeMs: time.getTime() });
  }

  async cancelNotification(notificationId: string): Promise<void> {
    this.unscheduleNotification(notificationId);
    this.tray.setValue(
      this.displayed.filter(({ id }) => id !== notificationId)
    );
  }

  async cancelAllNotifications(): Promise<void> {
    this.scheduled = [];
    this.tray.setValue([]);
  }

  watchPresses(listener: PressListener): Unsubscribe {
    this.pressListener = listener;
    this.unreportedPresses.splice(0).forEach(press => listener(press));
    return () => {
      this.pressListener = null;
    };
  }

  async canUseExactAlarms(): Promise<boolean> {
    return this.areExactAlarmsAllowed;
  }

  /** Acts as a user who allows them. */
  async openExactAlarmSettings(): Promise<void> {
    this.areExactAlarmsAllowed = true;
  }

  async canBypassQuietMode(): Promise<boolean> {
    return this.isQuietModeBypassAllowed;
  }

  readonly openQuietModeSettings = async (): Promise<void> => {
    this.quietModeSettingsOpenCount += 1;
  };

  /** Moves the scheduled notifications whose time has passed into the tray. */
  displayDueNotifications(): void {
    for (const { notification, timeMs } of this.scheduled) {
      if (timeMs <= Date.now()) {
        this.unscheduleNotification(notification.id);
        this.displayNotification(notification);
      }
    }
  }

  pressNotification(notification: LocalNotification): Promise<void> {
    return this.reportPress(notification, { url: notification.url });
  }

  pressAction(notification: LocalNotification): Promise<void> {
    const { id, url, action } = notification;
    if (!action) {
      throw new Error(`Notification ${id} has no action`);
    }
    return this.reportPress(notification, { url, action });
  }

  private async reportPress(
    notification: LocalNotification,
    press: NotificationPress
  ): Promise<void> {
    if (notification.channel !== 'ongoing') {
      this.cancelNotification(notification.id);
    }
    if (this.pressListener) {
      await this.pressListener(press);
    } else {
      this.unreportedPresses.push(press);
    }
  }

  private unscheduleNotification(notificationId: string): void {
    this.scheduled = this.scheduled.filter(
      ({ notification }) => notification.id !== notificationId
    );
  }
}
