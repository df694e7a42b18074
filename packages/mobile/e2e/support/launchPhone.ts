// Opens the preview in a browser context of its own, set up as one phone.

import type { Browser } from '@playwright/test';
import { DEFAULT_POINT } from '../../dev/factories/locations';
import type { FakeDeviceState } from '../../dev/fakes/fakeDevice';
import { DEVICE_STATE_KEY } from '../../dev/preview/deviceStateKey';
import type { Locale } from '../../src/config/locales';
import { Phone } from './Phone';

export interface PhoneOptions extends FakeDeviceState {
  size?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  locale?: Locale;
}

const SMALL_PHONE_SIZE = { width: 360, height: 640 };
const SAMPLE_TOWN_TIME_ZONE = 'Africa/Tunis';

export async function launchPhone(
  browser: Browser,
  url: string,
  serverTime: Date,
  {
    size = SMALL_PHONE_SIZE,
    colorScheme = 'light',
    locale = 'en',
    ...stateOverrides
  }: PhoneOptions
): Promise<Phone> {
  const deviceState: FakeDeviceState = {
    isRightToLeft: locale === 'ar',
    location: DEFAULT_POINT,
    ...stateOverrides,
    deviceInfo: { locale, ...stateOverrides.deviceInfo },
  };
  const context = await browser.newContext({
    viewport: size,
    colorScheme,
    reducedMotion: 'reduce',
    timezoneId: SAMPLE_TOWN_TIME_ZONE,
  });
  await context.clock.install({ time: serverTime });
  await context.addInitScript(
    ({ key, value }) => {
      // The script also runs on about:blank, which has no storage, and after each restart.
      if (location.protocol === 'http:' && !sessionStorage.getItem(key)) {
        sessionStorage.setItem(key, value);
      }
    },
    { key: DEVICE_STATE_KEY, value: JSON.stringify(deviceState) }
  );
  const phone = new Phone(await context.newPage());
  await phone.page.goto(url);
  return phone;
}
