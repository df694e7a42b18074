// Permission statuses that a test sets, and a record of the prompts.

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/device/types';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export class FakePermissions implements Permissions {
  readonly statuses: PermissionStatuses = {
    location: 'granted',
    preciseLocation: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    microphone: 'granted',
  };
  /** The user's answer to the prompt of a `requestable` permission. */
  promptAnswer: PermissionStatus = 'granted';
  readonly promptedNames: PermissionName[] = [];
  settingsOpenCount = 0;

  constructor(statuses: Partial<PermissionStatuses> = {}) {
    this.setStatuses(statuses);
  }

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'requestable') {
      this.promptedNames.push(name);
      this.statuses[name] = this.promptAnswer;
    }
    return this.statuses[name];
  }

  readonly openAppSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  setStatuses(statuses: Partial<PermissionStatuses>): void {
    Object.assign(this.statuses, statuses);
  }

  isGranted(name: PermissionName): boolean {
    return this.statuses[name] === 'granted';
  }
}
