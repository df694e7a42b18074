// Inviting, sharing a trip and arriving, between two phones.
import { offsetPoint } from '../dev/factories/locations';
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

// Leila organises an outing that Omar has accepted, and both have its card open.
const test = baseTest.extend({
  meetup: async ({ openPhone, server }, provide) => {
    const [leila, omar] = await createContacts(server, 'Leila', 'Omar');
    const outing = await createOuting(server, leila, [omar]);
    const leilaPhone = await openPhone(leila);
    const omarPhone = await openPhone(omar);
    await omarPhone.setLocation(AVENUE_WEST);
    await openOuting(leilaPhone, outing);
    await openOuting(omarPhone, outing);
    await provide({ leila, leilaPhone, omarPhone });
  },
});

test('Invite and accept', async ({ openPhone, server }) => {
  const [leila, omar] = await createContacts(server, 'Leila', 'Omar');
  const leilaPhone = await openPhone(leila);
  const omarPhone = await openPhone(omar);
  const { page } = leilaPhone;

  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByLabel('Search for a place').fill('lake prak');
  await page.getByRole('button', { name: 'Lake Park' }).first().click();
  await page.getByRole('checkbox', { name: 'Omar' }).click();
  await page.getByRole('button', { name: 'Invite' }).click();
  await expect(locateParticipantRow(leilaPhone, 'Omar')).toContainText(
    'Invited'
  );

  await omarPhone.pressNotification('Leila invited you');
  await omarPhone.page.getByRole('button', { name: 'Accept' }).click();
  await expect(locateParticipantRow(leilaPhone, 'Omar')).toContainText(
    'Accepted'
  );
});

test('Timed share ends', async ({ meetup, advanceClock }) => {
  const { leila, leilaPhone, omarPhone } = meetup;
  await startTrip(omarPhone, '15 min');
  await expect(locateUserMarker(leilaPhone, 'Omar')).toBeVisible();

  await advanceClock(15 * 60);

  await expect(locateUserMarker(leilaPhone, 'Omar')).toBeHidden();
  await expect(locateParticipantRow(leilaPhone, 'Omar')).toContainText(
    'Sharing ended'
  );
  expect(await leila.api.listVisibleShares()).toEqual([]);
});

test('Arrival stops sharing', async ({ meetup, advanceClock }) => {
  const { leila, leilaPhone, omarPhone } = meetup;
  await startTrip(omarPhone);
  await expect(locateUserMarker(leilaPhone, 'Omar')).toBeVisible();

  await omarPhone.setLocation(offsetPoint(AVENUE_EAST, { eastMeters: -50 }));
  await advanceClock(40, { stepSeconds: 5 });

  await expect(locateParticipantRow(leilaPhone, 'Omar')).toContainText(
    'Arrived'
  );
  await expect(locateUserMarker(leilaPhone, 'Omar')).toBeHidden();
  expect(await leila.api.listVisibleShares()).toEqual([]);
});

test('The estimate falls as the participant approaches', async ({
  meetup,
  advanceClock,
}) => {
  const { leilaPhone, omarPhone } = meetup;
  const omarRow = locateParticipantRow(leilaPhone, 'Omar');
  await startTrip(omarPhone, 'Walk');
  await expect(omarRow.getByText(/^2\d min$/)).toBeVisible();

  await omarPhone.setLocation(offsetPoint(AVENUE_EAST, { eastMeters: -500 }));
  await advanceClock(5);

  await expect(omarRow.getByText(/^\d min$/)).toBeVisible();
});

test('An offline participant shows as last seen after 3 minutes', async ({
  meetup,
  advanceClock,
}) => {
  const { leilaPhone, omarPhone } = meetup;
  await startTrip(omarPhone);
  await expect(
    leilaPhone.page.getByRole('heading', { name: '1 of 2 there by' })
  ).toBeVisible();

  await omarPhone.setOnline(false);
  await advanceClock(4 * 60);

  await expect(locateParticipantRow(leilaPhone, 'Omar')).toContainText(
    /Last seen [45] min ago/
  );
});

test('A new destination stops the share until its owner restarts it', async ({
  meetup,
}) => {
  const { leilaPhone, omarPhone } = meetup;
  const { page } = leilaPhone;
  await startTrip(omarPhone);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit outing' }).click();
  await page.getByRole('button', { name: 'Eastgate' }).click();
  await page
    .getByTestId('map')
    .filter({ visible: true })
    .click({ position: { x: 60, y: 60 } });
  await page.getByRole('button', { name: 'Use this place' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(locateParticipantRow(leilaPhone, 'Omar')).toContainText(
    'Accepted'
  );
  await expect(locateUserMarker(leilaPhone, 'Omar')).toBeHidden();

  await omarPhone.page.getByRole('button', { name: 'Restart my trip' }).click();
  await expect(locateUserMarker(leilaPhone, 'Omar')).toBeVisible();
});

test('Ending the outing stops every share', async ({ meetup }) => {
  const { leilaPhone, omarPhone } = meetup;
  const { page } = leilaPhone;
  await startTrip(omarPhone);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'End outing' }).click();
  await page
    .getByRole('dialog', { name: 'End this outing' })
    .getByRole('button', { name: 'End outing' })
    .click();

  await expect(
    omarPhone.page.getByRole('heading', { name: 'Outing ended' })
  ).toBeVisible();
  await expect(
    omarPhone.page.getByRole('button', { name: 'Sharing with' })
  ).toBeHidden();
});
