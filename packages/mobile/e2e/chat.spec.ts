// Chat between phones: reactions, the offline queue, history and the ways into a thread.

import type { Locator } from '@playwright/test';

import type { DevApiClient } from '../dev/api/DevApiClient';
import { buildCircleConversationId } from '../src/helpers/chat/conversationIds';
import { expect, test } from './support/fixtures';
import { createMessages } from './support/messages';
import { createContacts, createOuting, openOuting } from './support/outings';
import type { Phone } from './support/Phone';

async function createCircle(server: DevApiClient) {
  const amira = await server.createUser('Amira');
  const karim = await server.createUser('Karim');
  const circle = await server.createCircle({
    name: 'The Saidis',
    parents: [amira, karim],
  });
  return { amira, karim, circle };
}

async function createCircleWithNotes(server: DevApiClient, noteCount: number) {
  const family = await createCircle(server);
  const texts = Array.from(
    { length: noteCount },
    (_, index) => `Note ${index + 1}`
  );
  await createMessages(
    server,
    family.amira,
    buildCircleConversationId(family.circle.id),
    texts
  );
  return family;
}

async function openFamilyThread({ page }: Phone): Promise<void> {
  await page.getByLabel(/^Chats/).click();
  await page.getByRole('button', { name: /^The Saidis/ }).click();
}

async function sendMessages(
  { page }: Phone,
  ...texts: string[]
): Promise<void> {
  for (const text of texts) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
  }
}

function locateMessages({ page }: Phone, senderName: string): Locator {
  return page.getByLabel(new RegExp(`^${senderName}: `));
}

test('Reactions: a reaction shows a count of 1 to all members', async ({
  server,
  openPhone,
}) => {
  const { amira, karim, circle } = await createCircle(server);
  const child = await server.createChild('Yara', circle.id);
  const phones = await Promise.all([
    openPhone(amira),
    openPhone(karim),
    openPhone(child),
  ]);
  const [senderPhone, { page }] = phones;
  await Promise.all(phones.map(openFamilyThread));
  await sendMessages(senderPhone, 'Dinner at eight');

  await locateMessages(phones[1], 'Amira').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: 'Reactions' })).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', { name: '👍' }).click();

  for (const phone of phones) {
    await expect(
      phone.page.getByRole('button', { name: '👍 1' })
    ).toBeVisible();
  }
});

test('three messages sent offline survive a restart and arrive once, in order', async ({
  server,
  openPhone,
}) => {
  const { amira, karim } = await createCircle(server);
  const [senderPhone, readerPhone] = await Promise.all([
    openPhone(amira),
    openPhone(karim),
  ]);
  await Promise.all([senderPhone, readerPhone].map(openFamilyThread));
  await senderPhone.setOnline(false);
  await sendMessages(senderPhone, 'One', 'Two', 'Three');
  await expect(senderPhone.page.getByLabel(/, Sending$/)).toHaveCount(3);

  await senderPhone.restartApp();
  await openFamilyThread(senderPhone);
  await senderPhone.setOnline(true);

  await expect(senderPhone.page.getByLabel(/, Sent$/)).toHaveCount(3);
  await expect(locateMessages(readerPhone, 'Amira')).toHaveText([
    /^One/,
    /^Two/,
    /^Three/,
  ]);
});

test('a message to a contact raises a badge and a notification that opens its thread', async ({
  server,
  openPhone,
}) => {
  const [amira, karim] = await createContacts(server, 'Amira', 'Karim');
  const [senderPhone, readerPhone] = await Promise.all([
    openPhone(amira),
    openPhone(karim),
  ]);

  await senderPhone.openLink('sawa://contacts');
  await senderPhone.page.getByRole('button', { name: 'Message Karim' }).click();
  await sendMessages(senderPhone, 'Are you close?');

  await expect(
    readerPhone.page.getByLabel('Chats, 1 unread message')
  ).toBeVisible();
  await readerPhone.pressNotification('Are you close?');
  await expect(locateMessages(readerPhone, 'Amira')).toHaveText(
    /Are you close\?/
  );
});

test('Open chat on the Outing card counts and shows the outing’s messages', async ({
  server,
  openPhone,
}) => {
  const { amira, karim } = await createCircle(server);
  const outing = await createOuting(server, amira, [karim]);
  const [senderPhone, readerPhone] = await Promise.all([
    openPhone(amira),
    openPhone(karim),
  ]);
  await openOuting(senderPhone, outing);
  await openOuting(readerPhone, outing);

  await senderPhone.page.getByRole('button', { name: 'Open chat' }).click();
  await sendMessages(senderPhone, 'Bring a blanket');
  await readerPhone.page
    .getByRole('button', { name: 'Open chat, 1 unread message' })
    .click();

  await expect(locateMessages(readerPhone, 'Amira')).toHaveText(
    /Bring a blanket/
  );
});

test('a long thread opens at its end and loads earlier messages on scrolling', async ({
  server,
  openPhone,
}) => {
  const { amira } = await createCircleWithNotes(server, 55);
  const phone = await openPhone(amira);
  const { page } = phone;

  await openFamilyThread(phone);
  await expect(page.getByLabel(/^You: Note 55,/)).toBeInViewport();
  await page.getByLabel(/^You: Note 55,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByLabel(/^You: Note 1,/)).toBeInViewport({
      timeout: 200,
    });
  }).toPass();
});

test('the last message stays in view when the window shrinks, as under a keyboard', async ({
  server,
  openPhone,
}) => {
  const { amira } = await createCircleWithNotes(server, 20);
  const phone = await openPhone(amira);
  const lastMessage = phone.page.getByLabel(/^You: Note 20,/);
  await openFamilyThread(phone);
  await expect(lastMessage).toBeInViewport();

  await phone.page.setViewportSize({ width: 360, height: 340 });

  await expect(lastMessage).toBeInViewport({ ratio: 0.9 });
});
