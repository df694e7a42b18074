import { offsetPoint } from '../dev/factories/locations';
import { expect } from './support/fixtures';
import { locateParticipantRow, openOuting } from './support/outings';
import { STADIUM, test } from './support/transit';

async function listAlertTitles(phone) {
  const history = await phone.listNotificationHistory();
  return history
    .filter(({ channel }) => channel === 'stopAlerts')
    .map(({ title }) => title);
}

async function listOngoingTitles(phone) {
  const notifications = await phone.listNotifications();
  return notifications
    .filter(({ channel }) => channel === 'ongoing')
    .map(({ title }) => title);
}

test('Transit alert: a locked, offline phone gets a get-off alert one stop ahead on each ride', async ({
  trip,
  advanceClock,
}) => {
  const { phone, rides, travelThrough } = trip;
  expect(rides).toHaveLength(2);
  await phone.setForeground(false);
  await phone.setOnline(false);

  const expectedTitles = [];
  for (const { stops } of rides) {
    const stopName = stops.at(-1).name;
    await travelThrough(stops.slice(0, -2));
    await phone.waitForNotification(`2 stops to ${stopName}`);
    expect(await listAlertTitles(phone)).toEqual(expectedTitles);

    await travelThrough(stops.slice(-2, -1));

    expectedTitles.push(`Get off at ${stopName}`);
    await expect.poll(() => listAlertTitles(phone)).toEqual(expectedTitles);
    expect(await listOngoingTitles(phone)).toEqual([
      `Your stop is next: ${stopName}`,
    ]);
    await travelThrough(stops.slice(-1));
  }

  await phone.followPath([rides[1].stops.at(-1), STADIUM], 1.4);
  await advanceClock(180, { stepSeconds: 45 });
  await expect
    .poll(() => phone.listNotifications())
    .not.toContainEqual(expect.objectContaining({ url: 'sawa://transit' }));
});

test('the audience sees a rider’s line and stops remaining', async ({
  trip,
  openPhone,
}) => {
  const [{ line, stops }] = trip.rides;
  await trip.travelThrough(stops.slice(0, -2));

  const friendPhone = await openPhone(trip.friend);
  await openOuting(friendPhone, trip.outing);

  await expect(locateParticipantRow(friendPhone, 'Amira')).toContainText(
    new RegExp(`Line ${line} · 2 stops left\\s*\\d+ min`)
  );
});

test('a missed stop leads to a new itinerary', async ({
  trip,
  advanceClock,
}) => {
  const { phone, rides, travelThrough } = trip;
  const alightingStop = rides[0].stops.at(-1);
  await travelThrough(rides[0].stops);
  await phone.followPath(
    [alightingStop, offsetPoint(alightingStop, { eastMeters: 440 })],
    6
  );
  await advanceClock(60, { stepSeconds: 20 });

  await phone.pressNotification('You’ve passed your stop');
  await phone.page.getByRole('button', { name: 'New itinerary' }).click();
  await phone.page
    .getByRole('button', { name: 'Follow this itinerary' })
    .click();

  await expect(phone.page.getByText(/^Arrive at/)).toBeVisible();
});
