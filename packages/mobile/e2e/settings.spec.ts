// Settings: account deletion, the language and devices.
import { randomUUID } from 'node:crypto';
import { buildCircleConversationId } from '../src/helpers/chat/conversationIds';
import { pressButtons } from './support/controls';
import { createFamily } from './support/families';
import { expect, test } from './support/fixtures';
import { createMessages } from './support/messages';
import type { Phone } from './support/Phone';

async function confirmDeletion(phone: Phone) {
  await phone.page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButtons(phone, 'Delete my account');
  await expect(phone.page.getByText('Your account is deleted')).toBeVisible();
  await expect(phone.page.getByText('This phone was signed out')).toBeHidden();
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
  const phone = await openPhone(leila);
  const { page: viewer } = await openPhone(omar, {
    launchUrl: 'sawa://errands',
  });
  await expect(viewer.getByText('Asked by Leila')).toBeVisible();

  await pressButtons(phone, 'Settings', 'Delete account');
  await confirmDeletion(phone);

  await expect(
    phone.page.getByRole('button', { name: 'Sign in' })
  ).toBeVisible();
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
  const { parent, adult, child } = await createFamily(server);
  const phone = await openPhone(parent);
  await pressButtons(phone, 'Settings', 'Delete account');

  await pressButtons(phone, /Omar/, 'Make a parent', 'Make a parent');
  await pressButtons(phone, /Yara/, 'Hand over to Omar', 'Hand over to Omar');
  await confirmDeletion(phone);

  expect(await child.api.getProfile()).toMatchObject({ parentId: adult.id });
});

test('Arabic layout', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createUser('Leila'));

  await pressButtons(phone, 'Settings', /Language/);
  await phone.page.getByRole('radio', { name: 'العربية' }).click();

  await expect(phone.page.getByText('لا توجد مشاوير بعد')).toBeVisible();
  const firstTab = await phone.page
    .getByRole('tab', { name: 'الرئيسية' })
    .boundingBox();
  const lastTab = await phone.page
    .getByRole('tab', { name: 'المهام' })
    .boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('A phone that is signed out from Devices says so', async ({
  server,
  openPhone,
}) => {
  const account = await server.createUser('Leila');
  const phone = await openPhone(account);
  const lostPhone = await openPhone(await server.signInAs(account.id));

  await pressButtons(phone, 'Settings', 'Devices', /Last used/, 'Sign it out');

  await expect(
    lostPhone.page.getByText('This phone was signed out')
  ).toBeVisible();
});
