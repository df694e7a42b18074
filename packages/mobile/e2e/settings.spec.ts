// Settings: account deletion, the language and devices.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildCircleConversationId } from '../src/helpers/chat/conversationIds';
import { expect, test } from './support/fixtures';
import { createMessages } from './support/messages';

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name }).click();
  }
}

async function confirmDeletion(page: Page) {
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButtons(page, 'Delete my account');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByText('This phone was signed out')).toBeHidden();
}

test('Account deletion', async ({ server, openPhone }) => {
  const leila = await server.createUser('Leila');
  const omar = await server.createUser('Omar');
  const circle = await server.createCircle({
    parents: [leila],
    adults: [omar],
  });
  const conversationId = buildCircleConversationId(circle.id);
  await createMessages(server, leila, conversationId, ['Dinner at eight']);
  await leila.api.createErrand({
    id: randomUUID(),
    circleId: circle.id,
    text: 'Buy bread',
  });
  const { page } = await openPhone(leila);
  const { page: viewer } = await openPhone(omar, {
    launchUrl: 'sawa://errands',
  });
  await expect(viewer.getByText('Asked by Leila')).toBeVisible();

  await pressButtons(page, 'Settings', 'Delete account');
  await confirmDeletion(page);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(viewer.getByText('Asked by Deleted user')).toBeVisible();
  const [{ members }] = await omar.api.listCircles();
  expect(members).toMatchObject([{ user: { id: omar.id }, role: 'parent' }]);
  await viewer.getByRole('tab', { name: 'Chats' }).click();
  await expect(viewer.getByText('No messages yet')).toBeVisible();
});

test('A parent hands a child over, then deletes the account', async ({
  server,
  openPhone,
}) => {
  const leila = await server.createUser('Leila');
  const omar = await server.createUser('Omar');
  const circle = await server.createCircle({
    parents: [leila],
    adults: [omar],
  });
  const child = await server.createChild('Yara', circle.id);
  const { page } = await openPhone(leila);
  await pressButtons(page, 'Settings', 'Delete account');

  await pressButtons(page, 'Omar', 'Make a parent', 'Make a parent');
  await pressButtons(page, 'Yara', 'Hand over to Omar', 'Hand over to Omar');
  await confirmDeletion(page);

  expect(await child.api.getProfile()).toMatchObject({ parentId: omar.id });
});

test('Arabic layout', async ({ server, openPhone }) => {
  const { page } = await openPhone(await server.createUser('Leila'));

  await pressButtons(page, 'Settings', 'Language');
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByText('لا توجد مشاوير بعد')).toBeVisible();
  const firstTab = await page
    .getByRole('tab', { name: 'الرئيسية' })
    .boundingBox();
  const lastTab = await page.getByRole('tab', { name: 'المهام' }).boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('A phone that is signed out from Devices says so', async ({
  server,
  openPhone,
}) => {
  const account = await server.createUser('Leila');
  const { page } = await openPhone(account);
  const lostPhone = await openPhone(await server.signInAs(account.id));

  await pressButtons(page, 'Settings', 'Devices', 'Last used', 'Sign it out');

  await expect(
    lostPhone.page.getByText('This phone was signed out')
  ).toBeVisible();
});
