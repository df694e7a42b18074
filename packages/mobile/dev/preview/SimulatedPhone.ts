// The phone around the previewed app. The dev panel and the e2e tests control
// it through `window.simulatedPhone`.

import type { LocalNotification } from '../../src/services/device/notificationTypes';
import { DEFAULT_POINT } from '../factories/locations';
import {
  createFakeDevice,
  readDeviceState,
  type FakeDevice,
  type FakeDeviceState,
} from '../fakes/fakeDevice';
import type { PermissionStatuses } from '../fakes/FakePermissions';
import { FakePushService } from '../fakes/FakePushService';
import { openBrowserSocket } from './browserNetwork';
import { DEVICE_STATE_KEY } from './deviceStateKey';
import { LocationSimulator } from './LocationSimulator';
import { mapSettings } from './map/mapSettings';
import { createPreviewApplication } from './previewApplication';

declare global {
  interface Window {
    simulatedPhone: SimulatedPhone;
  }
}

const TICK_INTERVAL_MS = 1000;

function loadDeviceState(): FakeDeviceState {
  const storedState = sessionStorage.getItem(DEVICE_STATE_KEY);
  return storedState ? JSON.parse(storedState) : { location: DEFAULT_POINT };
}

export class SimulatedPhone {
  readonly device: FakeDevice = createFakeDevice(
    openBrowserSocket,
    loadDeviceState()
  );
  readonly locationSimulator = new LocationSimulator(this.device.geolocation);
  readonly mapSettings = mapSettings;
  readonly push = new FakePushService();
  readonly application = createPreviewApplication(this.device, this.push);
  private stateOverrides: FakeDeviceState = {};

  constructor() {
    const { appLifecycle, crashReporter, localNotifications } = this.device;
    appLifecycle.restartCount.subscribe(() => this.restartApp());
    crashReporter.errorEvents.subscribe(error => reportError(error));
    window.addEventListener('pagehide', () => this.saveDeviceState());
    setInterval(() => {
      this.locationSimulator.reportFix();
      localNotifications.displayDueNotifications();
    }, TICK_INTERVAL_MS);
  }

  /** What the tray holds, oldest first, then the foreground service's notification. */
  listNotifications(): LocalNotification[] {
    const { displayed } = this.device.localNotifications;
    const { runningService } = this.device.foregroundService;
    return runningService
      ? [...displayed, runningService.notification]
      : displayed;
  }

  /** As in the phone's settings, the app is in the background during the change. */
  setPermissions(statuses: Partial<PermissionStatuses>): void {
    this.device.appLifecycle.setForeground(false);
    this.device.permissions.setStatuses(statuses);
    this.device.appLifecycle.setForeground(true);
  }

  restartApp(stateOverrides: FakeDeviceState = {}): void {
    this.stateOverrides = stateOverrides;
    location.reload();
  }

  private saveDeviceState(): void {
    this.locationSimulator.stopMoving();
    const state = { ...readDeviceState(this.device), ...this.stateOverrides };
    sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  }
}
