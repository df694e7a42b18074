// Local notifications and the Android foreground service.

import type { Unsubscribe } from './types';

export type NotificationChannel =
  /** Invitations, approvals, errands and reminders. */
  | 'updates'
  | 'messages'
  /** Silent, updated in place and readable on the lock screen. */
  | 'ongoing'
  /** Loud and vibrating, readable on the lock screen. */
  | 'stopAlerts'
  /** Loud, and bypasses quiet mode where the user allows it. */
  | 'sos';

export type NotificationAction =
  | 'acceptInvitation'
  | 'acknowledgeSos'
  | 'endGuidance'
  | 'endTransitTrip'
  | 'extendShare'
  | 'stopSharing'
  | 'takeErrand';

export interface NotificationLabels {
  channels: Record<NotificationChannel, string>;
  actions: Record<NotificationAction, string>;
}

export interface LocalNotification {
  /** Displaying an id again replaces that notification. */
  id: string;
  channel: NotificationChannel;
  /** Plain text, never markup. */
  title: string;
  body: string;
  /** The `sawa://` link that a tap opens. */
  url: string;
  action?: { name: NotificationAction; resourceId: string };
  progress?: { current: number; max: number };
}

/** `action` is present when its button was pressed, not the notification. */
export type NotificationPress = Pick<LocalNotification, 'url' | 'action'>;

export interface LocalNotifications {
  /** Creates or renames the channels and action buttons. Call it first. */
  configureNotifications(labels: NotificationLabels): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /**
   * Displays `notification` at `time`, even if the app is not running. Android
   * delays it by up to an hour unless the user allows exact alarms.
   */
  scheduleNotification(
    notification: LocalNotification,
    time: Date
  ): Promise<void>;
  /** Both remove displayed and scheduled notifications. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports each press once, including the one that launched the app. */
  watchPresses(
    listener: (press: NotificationPress) => Promise<void>
  ): Unsubscribe;
  /** Always true on iOS. Android 14 and later deny them by default. */
  canUseExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  canBypassQuietMode(): Promise<boolean>;
  openQuietModeSettings(): Promise<void>;
}

export interface ForegroundService {
  /** False on iOS, where both methods do nothing and background modes apply. */
  isSupported: boolean;
  /**
   * Starts the one service, or updates its notification and type. Ignores
   * `notification.id`. Android 12 and later reject a start in the background.
   */
  startService(
    notification: LocalNotification,
    options: { usesLocation: boolean }
  ): Promise<void>;
  stopService(): Promise<void>;
}
