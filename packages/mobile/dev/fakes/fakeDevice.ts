// Assembles one fake for each device service, for Jest and the browser preview.

import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPress,
} from '../../src/services/device/notificationTypes';
import type {
  DeviceInfo,
  DeviceServices,
  SocketFactory,
} from '../../src/services/device/types';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeForegroundService } from './FakeForegroundService';
import { FakeGeolocation, type FakeLocation } from './FakeGeolocation';
import { FakeLayoutDirection } from './FakeLayoutDirection';
import { FakeLinks } from './FakeLinks';
import {
  FakeLocalNotifications,
  type ScheduledNotification,
} from './FakeLocalNotifications';
import {
  FakeCrashReporter,
  FakeKeepAwake,
  FakeShareSheet,
  FakeSpeech,
} from './fakeOutputs';
import { FakePermissions, type PermissionStatuses } from './FakePermissions';
import { FakeKeyValueStorage, FakeTokenStorage } from './fakeStorage';
import { FakeDateTimePicker, fakeMap } from './fakeViews';
import { FakeVoiceRecognition } from './FakeVoiceRecognition';

/** The phone when the app starts. Every value survives JSON serialisation. */
export interface FakeDeviceState {
  deviceInfo?: Partial<DeviceInfo>;
  displayedNotifications?: LocalNotification[];
  isKeychainReadable?: boolean;
  isOnline?: boolean;
  isRightToLeft?: boolean;
  launchPress?: NotificationPress;
  launchUrl?: string;
  location?: FakeLocation | null;
  /** A permission that is not listed is granted. */
  permissions?: Partial<PermissionStatuses>;
  scheduledNotifications?: ScheduledNotification[];
  storedItems?: Record<string, string>;
  token?: string | null;
}

export interface FakeDevice extends DeviceServices {
  appLifecycle: FakeAppLifecycle;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  foregroundService: FakeForegroundService;
  geolocation: FakeGeolocation;
  keepAwake: FakeKeepAwake;
  keyValueStorage: FakeKeyValueStorage;
  layoutDirection: FakeLayoutDirection;
  links: FakeLinks;
  localNotifications: FakeLocalNotifications;
  permissions: FakePermissions;
  shareSheet: FakeShareSheet;
  speech: FakeSpeech;
  tokenStorage: FakeTokenStorage;
  voiceRecognition: FakeVoiceRecognition;
}

const DEFAULT_DEVICE_INFO: DeviceInfo = {
  deviceName: 'Simulated phone',
  locale: 'en',
  countryCode: 'GB',
  uses24HourClock: true,
};

export function createFakeDevice(
  openSocket: SocketFactory,
  state: FakeDeviceState = {}
): FakeDevice {
  const appLifecycle = new FakeAppLifecycle();
  const connectivity = new FakeConnectivity(state.isOnline);
  const permissions = new FakePermissions(state.permissions);
  return {
    appLifecycle,
    connectivity,
    crashReporter: new FakeCrashReporter(),
    DateTimePicker: FakeDateTimePicker,
    deviceInfo: { ...DEFAULT_DEVICE_INFO, ...state.deviceInfo },
    foregroundService: new FakeForegroundService(
      appLifecycle,
      Platform.OS !== 'ios'
    ),
    geolocation: new FakeGeolocation(permissions, state.location),
    keepAwake: new FakeKeepAwake(),
    keyValueStorage: new FakeKeyValueStorage(state.storedItems),
    layoutDirection: new FakeLayoutDirection(appLifecycle, state.isRightToLeft),
    links: new FakeLinks(state.launchUrl),
    localNotifications: new FakeLocalNotifications(
      permissions,
      state.displayedNotifications,
      state.scheduledNotifications,
      state.launchPress && [state.launchPress]
    ),
    map: fakeMap,
    openSocket: connectivity.wrapSocketFactory(openSocket),
    permissions,
    photoPicker: { pickPhoto: async () => null },
    shareSheet: new FakeShareSheet(),
    speech: new FakeSpeech(),
    tokenStorage: new FakeTokenStorage(state.token, state.isKeychainReadable),
    voiceRecognition: new FakeVoiceRecognition(),
  };
}

/** What outlives the app's process: pass it to `createFakeDevice` to restart. */
export function readDeviceState(device: FakeDevice): FakeDeviceState {
  return {
    deviceInfo: device.deviceInfo,
    displayedNotifications: device.localNotifications.displayed,
    isKeychainReadable: device.tokenStorage.isReadable,
    isOnline: device.connectivity.isOnline,
    isRightToLeft: device.layoutDirection.isRightToLeft,
    location: device.geolocation.location,
    permissions: device.permissions.statuses,
    scheduledNotifications: device.localNotifications.scheduled,
    storedItems: device.keyValueStorage.items,
    token: device.tokenStorage.token,
  };
}
