// Maps the app's permissions to each platform's, through react-native-permissions.

import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from './types';

interface NativePermission {
  checkStatus(): Promise<NativeStatus>;
  requestStatus(): Promise<NativeStatus>;
}

/** The native permissions that each name needs, in the order of their prompts. */
type Requirements = Record<PermissionName, NativePermission[]>;

const { ANDROID, IOS } = PERMISSIONS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'TripAccuracy';
const BACKGROUND_LOCATION_API_LEVEL = 29;

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

const notifications: NativePermission = {
  checkStatus: async () => (await checkNotifications()).status,
  requestStatus: async () =>
    (await requestNotifications(['alert', 'sound', 'criticalAlert'])).status,
};

const iosFullAccuracy: NativePermission = {
  async checkStatus() {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? RESULTS.GRANTED : RESULTS.DENIED;
  },
  async requestStatus() {
    await requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY });
    return iosFullAccuracy.checkStatus();
  },
};

function wrapPermission(permission: Permission): NativePermission {
  return {
    checkStatus: () => check(permission),
    requestStatus: () => request(permission),
  };
}

// Android 12 ignores a request for fine location that omits coarse location.
function wrapAndroidLocation(permission: Permission): NativePermission {
  return {
    checkStatus: () => check(permission),
    async requestStatus() {
      const statuses = await requestMultiple<Permission[]>([
        ANDROID.ACCESS_COARSE_LOCATION,
        ANDROID.ACCESS_FINE_LOCATION,
      ]);
      return statuses[permission];
    },
  };
}

function buildAndroidRequirements(): Requirements {
  const location = wrapAndroidLocation(ANDROID.ACCESS_COARSE_LOCATION);
  return {
    location: [location],
    preciseLocation: [wrapAndroidLocation(ANDROID.ACCESS_FINE_LOCATION)],
    backgroundLocation:
      Number(Platform.Version) < BACKGROUND_LOCATION_API_LEVEL
        ? [location]
        : [location, wrapPermission(ANDROID.ACCESS_BACKGROUND_LOCATION)],
    notifications: [notifications],
    microphone: [wrapPermission(ANDROID.RECORD_AUDIO)],
  };
}

function buildIosRequirements(): Requirements {
  const location = wrapPermission(IOS.LOCATION_WHEN_IN_USE);
  return {
    location: [location],
    preciseLocation: [location, iosFullAccuracy],
    backgroundLocation: [location, wrapPermission(IOS.LOCATION_ALWAYS)],
    notifications: [notifications],
    microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION].map(wrapPermission),
  };
}

/** Stops at the first permission that is not granted. */
async function resolveStatus(
  permissions: NativePermission[],
  method: keyof NativePermission
): Promise<PermissionStatus> {
  for (const permission of permissions) {
    const status = STATUSES[await permission[method]()];
    if (status !== 'granted') {
      return status;
    }
  }
  return 'granted';
}

export function createPermissions(): Permissions {
  const requirements =
    Platform.OS === 'ios' ? buildIosRequirements() : buildAndroidRequirements();
  // Android reveals a permanent denial only in the result of a request.
  const androidRequestResults = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status = await resolveStatus(requirements[name], 'checkStatus');
      if (status === 'granted') {
        androidRequestResults.delete(name);
      }
      return androidRequestResults.get(name) === 'denied' ? 'denied' : status;
    },

    async requestPermission(name) {
      const status = await resolveStatus(requirements[name], 'requestStatus');
      if (Platform.OS === 'android') {
        androidRequestResults.set(name, status);
      }
      return status;
    },

    openAppSettings: () => openSettings(),
  };
}
