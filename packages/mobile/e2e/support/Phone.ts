// A test's handle on one simulated phone: its page, its sensors and what it has recorded.

import { expect, type Page } from '@playwright/test';
import type { FakeLocation } from '../../dev/fakes/FakeGeolocation';
import type { PermissionStatuses } from '../../dev/fakes/FakePermissions';
import type { GeoPoint } from '../../src/helpers/geo';
import type { LocalNotification } from '../../src/services/device/notificationTypes';

export class Phone {
  /** Uncaught errors, and those that the app has sent to the crash reporter. */
  readonly errors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.errors.push(error));
  }

  /** The phone reports `location` now and once a second. Null means no signal. */
  setLocation(location: FakeLocation | null): Promise<void> {
    return this.page.evaluate(
      value => window.simulatedPhone.locationSimulator.setLocation(value),
      location
    );
  }

  /** The phone moves with its clock, so `advanceClock` shortens the wait. */
  followPath(path: GeoPoint[], speedMps: number): Promise<void> {
    return this.page.evaluate(
      movement =>
        window.simulatedPhone.locationSimulator.followPath(
          movement.path,
          movement.speedMps
        ),
      { path, speedMps }
    );
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.simulatedPhone.device.connectivity.setOnline(value),
      isOnline
    );
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.simulatedPhone.device.appLifecycle.setForeground(value),
      isForeground
    );
  }

  setPermissions(statuses: Partial<PermissionStatuses>): Promise<void> {
    return this.page.evaluate(
      value => window.simulatedPhone.setPermissions(value),
      statuses
    );
  }

  /** Keeps the keychain, storage, position, permissions and network state. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate(
      value => window.simulatedPhone.device.links.openLink(value),
      url
    );
  }

  sayPhrase(phrase: string): Promise<void> {
    return this.page.evaluate(
      value => window.simulatedPhone.device.voiceRecognition.sayPhrase(value),
      phrase
    );
  }

  listSpokenTexts(): Promise<string[]> {
    return this.page.evaluate(
      () => window.simulatedPhone.device.speech.spokenTexts
    );
  }

  /** What the tray holds now, oldest first. */
  listNotifications(): Promise<LocalNotification[]> {
    return this.page.evaluate(() => window.simulatedPhone.listNotifications());
  }

  /** Every notification since the app started, including replaced and cancelled ones. */
  listNotificationHistory(): Promise<LocalNotification[]> {
    return this.page.evaluate(
      () => window.simulatedPhone.device.localNotifications.history
    );
  }

  /** Waits until the tray holds a notification whose title or body contains `text`. */
  async waitForNotification(text: string): Promise<LocalNotification> {
    const notification = await this.page.waitForFunction(
      value =>
        window.simulatedPhone
          .listNotifications()
          .findLast(({ title, body }) =>
            `${title}\n${body}`.replace(/\p{Cf}/gu, '').includes(value)
          ),
      text,
      { polling: 100 }
    );
    return (await notification.jsonValue()) as LocalNotification;
  }

  async pressNotification(text: string): Promise<void> {
    await this.page.evaluate(
      value =>
        window.simulatedPhone.device.localNotifications.pressNotification(
          value
        ),
      await this.waitForNotification(text)
    );
  }

  async pressNotificationAction(text: string): Promise<void> {
    await this.page.evaluate(
      value =>
        window.simulatedPhone.device.localNotifications.pressAction(value),
      await this.waitForNotification(text)
    );
  }

  /** Draws the base map and the route lines, which are otherwise left out. */
  async saveScreenshot(path: string): Promise<void> {
    await this.setBaseMapVisible(true);
    await expect(this.page.locator('.map[aria-busy]:visible')).toHaveCount(0);
    await this.page.screenshot({ path });
    await this.setBaseMapVisible(false);
  }

  private setBaseMapVisible(isVisible: boolean): Promise<void> {
    return this.page.evaluate(
      value =>
        window.simulatedPhone.mapSettings.isBaseMapVisible.setValue(value),
      isVisible
    );
  }
}
