// Assembles the native adapters that the production entry injects.

import { Platform } from 'react-native';
import { appLifecycle } from './appLifecycle';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { readDeviceInfo } from './deviceInfo';
import { geolocation } from './geolocation';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { layoutDirection } from './layoutDirection';
import { links } from './links';
import { NativeMapMarker } from './map/NativeMapMarker';
import { NativeMapPolyline } from './map/NativeMapPolyline';
import { NativeMapView } from './map/NativeMapView';
import { createAwaitableValue } from './notifications/awaitableValue';
import { createForegroundService } from './notifications/foregroundService';
import { createLocalNotifications } from './notifications/localNotifications';
import type { NotificationLabels } from './notificationTypes';
import { createPermissions } from './permissions';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { openSocket } from './socket';
import { createSpeech } from './speech';
import { tokenStorage } from './tokenStorage';
import type { DeviceServices } from './types';
import { createVoiceRecognition } from './voiceRecognition';

/** Call once, at module scope: it registers Android's headless tasks. */
export function createNativeDeviceServices(): DeviceServices {
  const crashReporter = createCrashReporter();
  const notificationLabels = createAwaitableValue<NotificationLabels>();
  const permissions = createPermissions();
  return {
    appLifecycle,
    connectivity: createConnectivity(),
    crashReporter,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    deviceInfo: readDeviceInfo(),
    foregroundService: createForegroundService({
      appLifecycle,
      notificationLabels,
      permissions,
    }),
    geolocation,
    keepAwake,
    keyValueStorage,
    layoutDirection,
    links,
    localNotifications: createLocalNotifications(notificationLabels),
    map: {
      View: NativeMapView,
      Marker: NativeMapMarker,
      Polyline: NativeMapPolyline,
    },
    openSocket,
    permissions,
    photoPicker,
    shareSheet,
    speech: createSpeech(crashReporter),
    tokenStorage,
    voiceRecognition: createVoiceRecognition(),
  };
}
