// Finds and presses a phone's buttons. A string is the whole accessible name.

import type { Locator } from '@playwright/test';

import type { Phone } from './Phone';

export function locateButton({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButtons(
  phone: Phone,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await locateButton(phone, name).click();
  }
}
