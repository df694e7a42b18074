// Signing up, and what a new account sees.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { DevApiClient } from '../dev/api/DevApiClient';
import { expect, test } from './support/fixtures';

async function readEmailedCode(server: DevApiClient, address: string) {
  const findEmail = async () =>
    (await server.listEmails()).find(email => email.recipient === address);
  await expect.poll(findEmail).toBeDefined();
  return (await findEmail())?.body.match(/\d{6}/)?.[0] ?? '';
}

async function signIn(page: Page, server: DevApiClient) {
  const address = `${randomUUID()}@example.com`;
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByLabel('Email address').fill(` ${address.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page
    .getByLabel('6-digit code')
    .fill(await readEmailedCode(server, address));
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('Empty start', async ({ openPhone, server }) => {
  const { page } = await openPhone(null);

  await signIn(page, server);
  await page.getByLabel('Your name').fill('Nadia');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No outings yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create' })).toBeInViewport({
    ratio: 0.99,
  });
});

test('Profile setup saves a photo and a phone number', async ({
  openPhone,
  server,
}) => {
  const account = await server.createUser(null);
  const { page } = await openPhone(account);
  await page.getByLabel('Your name').fill('Nadia');
  await page.getByLabel('Phone (optional)').fill('+33 6 12 34 56 78');
  const photo = {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };
  page.on('filechooser', chooser => chooser.setFiles(photo));

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await expect(
    page.getByRole('button', { name: 'Change photo' })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(
    page.getByRole('button', { name: 'Settings' }).locator('img')
  ).toHaveAttribute('src', /^data:image\/jpeg/);
  expect((await account.api.getProfile()).phone).toBe('+33612345678');
});

test('A contact link survives sign-up', async ({ openPhone, server }) => {
  const leila = await server.createUser('Leila');
  const leilaPhone = await openPhone(leila);
  await leilaPhone.openLink('sawa://contacts');
  await leilaPhone.page.getByRole('button', { name: 'Add a contact' }).click();
  const code = await leilaPhone.page.getByTestId('join-code').innerText();
  await leilaPhone.page.getByRole('button', { name: 'Close' }).click();
  const newPhone = await openPhone(null);

  await newPhone.openLink(`sawa://invite/${code}`);
  await signIn(newPhone.page, server);
  await newPhone.page.getByLabel('Your name').fill('Nadia');
  await newPhone.page.getByRole('button', { name: 'Continue' }).click();
  await newPhone.page.getByRole('button', { name: 'Send request' }).click();
  await leilaPhone.page
    .getByRole('button', { name: 'Accept', exact: true })
    .click();

  expect(await newPhone.waitForNotification('now contacts')).toMatchObject({
    title: 'Leila',
  });
});
