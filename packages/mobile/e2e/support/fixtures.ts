// The `test` of every e2e file: one server per worker, and any number of phones per test.

import { test as baseTest, expect } from '@playwright/test';
import { DevApiClient, type Account } from '../../dev/api/DevApiClient';
import { buildSignedInState } from '../../dev/fakes/signedInState';
import { launchPhone, type PhoneOptions } from './launchPhone';
import type { Phone } from './Phone';
import { startPreviewServer } from './previewServer';
import { startServerStack } from './serverStack';

interface WorkerFixtures {
  previewPort: number;
  /** A worker's tests share it, so each creates its own users and reads its clock. */
  server: DevApiClient;
}

interface TestFixtures {
  phones: Phone[];
  /** A null `account` opens the app signed out. */
  openPhone(account: Account | null, options?: PhoneOptions): Promise<Phone>;
  /** Advances the server and every phone. Each step gives one fix and one run of the jobs. */
  advanceClock(
    seconds: number,
    options?: { stepSeconds: number }
  ): Promise<void>;
}

// The first start builds the sample town.
const STACK_START_TIMEOUT_MS = 180_000;

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewPort: [
    async ({}, provide) => {
      const { port, stopServer } = await startPreviewServer();
      await provide(port);
      stopServer();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ previewPort }, provide) => {
      const { apiUrl, stopStack } = await startServerStack(previewPort);
      await provide(new DevApiClient(apiUrl));
      await stopStack();
    },
    { scope: 'worker', timeout: STACK_START_TIMEOUT_MS },
  ],

  phones: async ({}, provide) => {
    const phones: Phone[] = [];
    await provide(phones);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(
      phones.flatMap(({ errors }) => errors.map(({ stack }) => stack))
    ).toEqual([]);
  },

  openPhone: async ({ browser, previewPort, server, phones }, provide) => {
    const url = `http://localhost:${previewPort}/preview/phone?apiUrl=${server.apiUrl}&hideBaseMap`;
    await provide(async (account, options = {}) => {
      const phone = await launchPhone(browser, url, await server.readClock(), {
        ...(account && buildSignedInState(account)),
        locale: account?.profile.locale,
        ...options,
      });
      phones.push(phone);
      return phone;
    });
  },

  advanceClock: async ({ server, phones }, provide) => {
    // The server goes first: a phone's due heartbeat reads the server's clock.
    async function advanceOneStep(seconds: number): Promise<void> {
      await server.advanceServerClock(seconds);
      await Promise.all(
        phones.map(({ page }) => page.clock.fastForward(seconds * 1000))
      );
    }

    await provide(
      async (seconds, { stepSeconds } = { stepSeconds: seconds }) => {
        for (let elapsed = 0; elapsed < seconds; elapsed += stepSeconds) {
          await advanceOneStep(Math.min(stepSeconds, seconds - elapsed));
        }
      }
    );
  },
});

export { expect };
