// What the app needs from the phone. The production entry injects native
// adapters for these interfaces; the preview and the tests inject fakes.

import type { ComponentType } from 'react';
import type { Locale } from '../../config/locales';
import type { LocationFix } from '../../helpers/geo';
import type { MapComponents } from './mapTypes';
import type {
  ForegroundService,
  LocalNotifications,
} from './notificationTypes';

export type Unsubscribe = () => void;

export type LocationFailure = 'permissionDenied' | 'unavailable';

export interface Geolocation {
  /**
   * Reports about one fix a second while moving, on a locked phone too. iOS
   * may report nothing while stationary. The store keeps the only watcher.
   */
  watchLocation(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void
  ): Unsubscribe;
  /** Resolves to null when no fix arrives in time. Never prompts. */
  readDevicePosition(): Promise<LocationFix | null>;
}

export type PermissionName =
  | 'location'
  | 'preciseLocation'
  | 'backgroundLocation'
  | 'notifications'
  | 'microphone';

/** Only the phone's settings can change `denied`. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
}

export interface TokenStorage {
  /** Resolves to null when no token is stored; rejects on a keychain error. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Speech {
  /** Queues `text` after what is being spoken. Never rejects. */
  speakText(text: string, locale: Locale): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export interface VoiceRecognition {
  /**
   * Listens for one phrase. Resolves to its transcriptions, best first, or to
   * none after silence or cancellation. Rejects when recognition is unavailable.
   */
  recognizePhrase(locale: Locale): Promise<string[]>;
  cancelRecognition(): Promise<void>;
}

/** Neither method throws. Arguments hold no coordinates, text, codes or tokens. */
export interface CrashReporter {
  recordError(error: Error): void;
  logBreadcrumb(message: string): void;
}

export interface AppLifecycle {
  isForeground(): boolean;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  restartApp(): void;
}

export interface LayoutDirection {
  /** Restarts the app if the direction changes, so persist state first. */
  applyDirection(isRightToLeft: boolean): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Both reject on a device that cannot call or send an SMS. */
  openDialer(phoneNumber: string): Promise<void>;
  openSmsComposer(phoneNumbers: string[], body: string): Promise<void>;
  /** Rejects on a device whose browser is disabled. */
  openWebPage(url: string): Promise<void>;
  /** Reports the link that launched the app, then each later one. */
  watchLinks(listener: (url: string) => void): Unsubscribe;
}

export interface PickedPhoto {
  uri: string;
  /** The value to append to a `FormData`. */
  formValue: unknown;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

export interface DeviceInfo {
  deviceName: string;
  locale: Locale;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  uses24HourClock: boolean;
}

export interface SocketHandlers {
  onFrame(frame: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  sendFrame(frame: string): void;
  close(): void;
}

export type SocketFactory = (
  url: string,
  token: string,
  handlers: SocketHandlers
) => Socket;

/** Shown while mounted; calls exactly one of the two callbacks. */
export interface DateTimePickerProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  value: Date;
  minimumDate: Date;
  locale: Locale;
  colorScheme: 'light' | 'dark';
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface DeviceServices {
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceInfo: DeviceInfo;
  foregroundService: ForegroundService;
  geolocation: Geolocation;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  layoutDirection: LayoutDirection;
  links: Links;
  localNotifications: LocalNotifications;
  map: MapComponents;
  openSocket: SocketFactory;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  speech: Speech;
  tokenStorage: TokenStorage;
  voiceRecognition: VoiceRecognition;
}
