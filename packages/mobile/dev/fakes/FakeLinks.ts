// Records calls, SMS and web pages, and delivers the `sawa://` links that a test opens.

import type { Links, Unsubscribe } from '../../src/services/device/types';
import { createEmitter } from '../../src/helpers/emitter';

interface SmsDraft {
  phoneNumbers: string[];
  body: string;
}

export class FakeLinks implements Links {
  hasTelephony = true;
  readonly dialedNumbers: string[] = [];
  readonly smsDrafts: SmsDraft[] = [];
  readonly webPageUrls: string[] = [];
  private readonly incomingLinks = createEmitter<string>();

  constructor(private readonly launchUrl?: string) {}

  async openDialer(phoneNumber: string): Promise<void> {
    this.assertTelephony();
    this.dialedNumbers.push(phoneNumber);
  }

  async openSmsComposer(phoneNumbers: string[], body: string): Promise<void> {
    this.assertTelephony();
    this.smsDrafts.push({ phoneNumbers, body });
  }

  async openWebPage(url: string): Promise<void> {
    this.webPageUrls.push(url);
  }

  watchLinks(listener: (url: string) => void): Unsubscribe {
    if (this.launchUrl) {
      Promise.resolve(this.launchUrl).then(listener);
    }
    return this.incomingLinks.subscribe(listener);
  }

  openLink(url: string): void {
    this.incomingLinks.emit(url);
  }

  private assertTelephony(): void {
    if (!this.hasTelephony) {
      throw new Error('No application handles tel: or sms: URLs');
    }
  }
}
