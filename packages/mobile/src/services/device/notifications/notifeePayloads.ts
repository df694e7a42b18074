// Converts the app's channels and notifications to Notifee's.

import {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightPalette } from '../../../theme/palettes';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationLabels,
} from '../notificationTypes';

/** The strings that a notification carries back to its press event. */
export type NotificationData = { url: string; resourceId?: string };

interface ChannelSettings {
  android: Omit<AndroidChannel, 'id' | 'name'>;
  ios: NotificationIOS;
}

const ALERT_VIBRATION_PATTERN_MS = [100, 700, 300, 700, 300, 700];

const STANDARD_SETTINGS: ChannelSettings = {
  android: {
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    // Notifee creates a silent channel when no sound is named.
    sound: 'default',
  },
  ios: { sound: 'default' },
};

const ALERT_SETTINGS: ChannelSettings = {
  android: {
    ...STANDARD_SETTINGS.android,
    visibility: AndroidVisibility.PUBLIC,
    vibrationPattern: ALERT_VIBRATION_PATTERN_MS,
  },
  ios: { ...STANDARD_SETTINGS.ios, interruptionLevel: 'timeSensitive' },
};

const CHANNEL_SETTINGS: Record<NotificationChannel, ChannelSettings> = {
  updates: STANDARD_SETTINGS,
  messages: STANDARD_SETTINGS,
  ongoing: {
    android: {
      // The lock screen hides LOW importance by default.
      importance: AndroidImportance.DEFAULT,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      badge: false,
    },
    // iOS presents a replacement as a new notification unless it is passive.
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, list: true },
    },
  },
  stopAlerts: ALERT_SETTINGS,
  sos: {
    ...ALERT_SETTINGS,
    android: { ...ALERT_SETTINGS.android, bypassDnd: true },
  },
};

// Notifee parses every Android title, body and button label as HTML.
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function buildAndroidOptions(
  { channel, body, action, progress }: LocalNotification,
  labels: NotificationLabels
): NotificationAndroid {
  const isOngoing = channel === 'ongoing';
  return {
    channelId: channel,
    smallIcon: 'ic_notification',
    color: lightPalette.accentFill,
    visibility: CHANNEL_SETTINGS[channel].android.visibility,
    pressAction: { id: 'default' },
    ongoing: isOngoing,
    onlyAlertOnce: isOngoing,
    autoCancel: !isOngoing,
    style: body
      ? { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) }
      : undefined,
    progress,
    actions: action && [
      {
        title: escapeHtml(labels.actions[action.name]),
        pressAction: { id: action.name },
      },
    ],
  };
}

export function buildAndroidChannels(
  labels: NotificationLabels
): AndroidChannel[] {
  const channels = Object.keys(CHANNEL_SETTINGS) as NotificationChannel[];
  return channels.map(channel => ({
    id: channel,
    name: labels.channels[channel],
    ...CHANNEL_SETTINGS[channel].android,
  }));
}

export function buildNotifeePayload(
  notification: LocalNotification,
  labels: NotificationLabels
): Notification {
  const { id, channel, title, body, url, action } = notification;
  const data: NotificationData = action
    ? { url, resourceId: action.resourceId }
    : { url };
  if (Platform.OS === 'android') {
    return {
      id,
      title: escapeHtml(title),
      body: escapeHtml(body),
      data,
      android: buildAndroidOptions(notification, labels),
    };
  }
  return {
    id,
    title,
    body,
    data,
    ios: {
      ...CHANNEL_SETTINGS[channel].ios,
      threadId: channel,
      ...(action && { categoryId: action.name }),
    },
  };
}
