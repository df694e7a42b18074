// Chat between phones: reactions, the offline queue, history and the ways into a thread.

import { randomUUID } from 'crypto';

import type { Locator } from '@playwright/test';

import type { DevApiClient } from '../dev/api/DevApiClient';
import { DEFAULT_POINT } from '../dev/factories/locations';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function createFamily(server: DevApiClient) {
  const amira = await server.createUser('Amira');
  const karim = await server.createUser('Karim');
  const circle = await server.createCircle({
    name: 'The Saidis',
    parents: [amira, karim],
  });
  return { amira, karim, circle };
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

test('acceptance 7: a reaction shows a count of 1 to all members', async ({
  server,
  openPhone,
}) => {
  const { amira, karim, circle } = await createFamily(server);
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
  const { amira, karim } = await createFamily(server);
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
  const amira = await server.createUser('Amira');
  const karim = await server.createUser('Karim');
  await server.connectContacts(amira, karim);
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
  const { amira, karim } = await createFamily(server);
  const outing = await amira.api.createOuting({
    id: randomUUID(),
    title: 'Picnic',
    kind: 'meetup',
    destLat: DEFAULT_POINT.lat,
    destLng: DEFAULT_POINT.lng,
    destName: 'The park',
    startAt: (await server.readClock()).toISOString(),
    shareMode: 'trip',
    inviteeIds: [karim.id],
  });
  const [senderPhone, readerPhone] = await Promise.all([
    openPhone(amira),
    openPhone(karim),
  ]);
  await senderPhone.openLink(`sawa://outings/${outing.id}`);
  await readerPhone.openLink(`sawa://outings/${outing.id}`);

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
  const { amira } = await createFamily(server);
  const phone = await openPhone(amira);
  const { page } = phone;
  await openFamilyThread(phone);
  await sendMessages(
    phone,
    ...Array.from({ length: 55 }, (_, index) => `Note ${index + 1}`)
  );
  await expect(page.getByLabel(/^You: Note 55,.*Sent$/)).toBeInViewport();
  await phone.restartApp();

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
