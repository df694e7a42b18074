// Leave by, Heading home, the reasons why a marker stops, and Who can see me.

import { randomUUID } from 'node:crypto';

import { pressButtons } from './support/controls';
import { createFamily } from './support/families';
import { expect, test as baseTest } from './support/fixtures';
import {
  AVENUE_EAST,
  AVENUE_WEST,
  createContacts,
  createOuting,
  locateParticipantRow,
  locateUserMarker,
  openOuting,
  startTrip,
} from './support/outings';

const test = baseTest.extend({
  family: async ({ server }, provide) => {
    const { parent, adult, child } = await createFamily(server);
    await provide({ leila: parent, omar: adult, yara: child });
  },
});

/** Omar will walk to Leila's meet-up, which starts in 40 minutes. */
async function planWalkToMeetup(server, openPhone) {
  const [leila, omar] = await createContacts(server, 'Leila', 'Omar');
  const now = await server.readClock();
  const outing = await createOuting(server, leila, [omar], {
    startAt: new Date(now.getTime() + 40 * 60_000).toISOString(),
  });
  const omarPhone = await openPhone(omar, { location: AVENUE_WEST });
  const sheet = omarPhone.page.getByRole('dialog');
  await openOuting(omarPhone, outing);
  await pressButtons(omarPhone, /Leave by .* Drive/);
  await sheet.getByRole('radio', { name: 'Walk' }).click();
  await expect(sheet).toContainText('Sawa will remind you at');
  await pressButtons(omarPhone, 'Done');
  return { leila, omarPhone, outing };
}

test('DepartureReminder: a walker is reminded to leave', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const { leila, omarPhone } = await planWalkToMeetup(server, openPhone);

  // The walk takes 24 minutes, and the notification comes 5 minutes earlier.
  await advanceClock(12 * 60);
  await omarPhone.pressNotification('Leave by');
  expect(await leila.api.listVisibleShares()).toEqual([]);
});

test('DepartureReminder: a walker who leaves too late is shown as late', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const { leila, omarPhone, outing } = await planWalkToMeetup(
    server,
    openPhone
  );

  await advanceClock(32 * 60);
  await startTrip(omarPhone);
  const leilaPhone = await openPhone(leila);
  await openOuting(leilaPhone, outing);
  await expect(locateParticipantRow(leilaPhone, 'Omar')).toContainText(
    /1\d min late/
  );
});

test('SavedDestination: a child saves home, and one tap shares the trip until arrival', async ({
  family: { leila, omar, yara },
  openPhone,
  advanceClock,
}) => {
  const leilaPhone = await openPhone(leila);
  const yaraPhone = await openPhone(yara);
  await pressButtons(yaraPhone, 'Heading home');
  await pressButtons(yaraPhone, /Choose your home/);
  await yaraPhone.page.getByLabel('Search for a place').fill('old mill');
  await yaraPhone.page
    .getByRole('button', { name: 'Old Mill' })
    .first()
    .click();
  await pressButtons(yaraPhone, 'Save');

  await pressButtons(yaraPhone, 'Heading home Tell Leila');

  await leilaPhone.waitForNotification('Yara is heading home');
  await expect(locateUserMarker(leilaPhone, 'Yara')).toBeVisible();
  expect(await omar.api.listVisibleShares()).toEqual([]);

  const { destination } = await yara.api.getSavedDestination();
  await yaraPhone.setLocation({ lat: destination.lat, lng: destination.lng });
  await advanceClock(50, { stepSeconds: 5 });

  await leilaPhone.waitForNotification('Yara is home');
  await expect(locateUserMarker(leilaPhone, 'Yara')).toBeHidden();
  await expect(
    yaraPhone.page.getByRole('heading', { name: 'You’re home' })
  ).toBeVisible();
});

test('SharingStatus: a parent tells a pause, a lost signal and a stop apart', async ({
  family: { leila, yara },
  openPhone,
  advanceClock,
}) => {
  await yara.api.saveDestination({
    ...AVENUE_EAST,
    name: 'Grand Avenue',
    travelMode: 'walk',
    audience: [leila.id],
  });
  const leilaPhone = await openPhone(leila);
  const yaraPhone = await openPhone(yara, {
    permissions: { backgroundLocation: 'denied' },
  });
  const yaraRow = locateParticipantRow(leilaPhone, 'Yara');
  await pressButtons(yaraPhone, 'Heading home Tell Leila');
  await expect(yaraRow).toContainText(/On the way.*\d+ min/);

  await yaraPhone.setForeground(false);
  await expect(yaraRow).toContainText('Sharing paused');
  await yaraPhone.setForeground(true);
  await expect(yaraRow).toContainText('On the way');

  await yaraPhone.setOnline(false);
  await advanceClock(10 * 60 + 10);
  await expect(yaraRow).toContainText('No signal');
  await leilaPhone.waitForNotification('No signal from Yara');

  await pressButtons(yaraPhone, 'Stop sharing');
  await yaraPhone.setOnline(true);
  await expect(yaraRow).toContainText('Sharing ended');
  await leilaPhone.openLink('sawa://family');
  await expect(
    leilaPhone.page.getByRole('button', { name: 'Yara Sharing ended' })
  ).toBeVisible();
});

/** Leila shares with Omar for 15 minutes, and with Yara until she arrives. */
async function openActiveShares({ leila, omar, yara }, server, openPhone) {
  for (const [title, shareMode, viewer] of [
    ['Lunch', 'm15', omar],
    ['Cinema', 'trip', yara],
  ]) {
    const outing = await createOuting(server, leila, [], { title });
    await leila.api.startTrip({
      id: randomUUID(),
      outingId: outing.id,
      travelMode: 'drive',
      shareMode,
      audience: [viewer.id],
    });
  }
  const phone = await openPhone(leila);
  await pressButtons(phone, /Sharing with Omar and Yara/);
  return phone;
}

test('ActiveSharesScreen: changes an audience', async ({
  family,
  server,
  openPhone,
}) => {
  const { omar, yara } = family;
  const phone = await openActiveShares(family, server, openPhone);

  await pressButtons(phone, '1 person sees you Omar');
  await phone.page.getByRole('checkbox', { name: 'Omar' }).click();
  await phone.page.getByRole('checkbox', { name: 'Yara' }).click();
  await pressButtons(phone, 'Save');
  await expect.poll(() => omar.api.listVisibleShares()).toEqual([]);
  await expect.poll(() => yara.api.listVisibleShares()).toHaveLength(2);
});

test('ActiveSharesScreen: extends a share', async ({
  family,
  server,
  openPhone,
}) => {
  const { omar } = family;
  const phone = await openActiveShares(family, server, openPhone);

  await pressButtons(phone, 'Add 15 min');
  await expect
    .poll(async () => {
      const [{ startsAt, endsAt }] = await omar.api.listVisibleShares();
      return Date.parse(endsAt) - Date.parse(startsAt);
    })
    .toBe(30 * 60_000);
});

test('ActiveSharesScreen: stops all sharing offline', async ({
  family,
  server,
  openPhone,
}) => {
  const { omar, yara } = family;
  const phone = await openActiveShares(family, server, openPhone);

  await phone.setOnline(false);
  await pressButtons(phone, 'Stop all sharing');
  await expect(
    phone.page.getByText('You’re not sharing your location')
  ).toBeVisible();
  await phone.setOnline(true);
  await expect.poll(() => omar.api.listVisibleShares()).toEqual([]);
  await expect.poll(() => yara.api.listVisibleShares()).toEqual([]);
});
