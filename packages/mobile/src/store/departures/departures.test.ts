// DepartureReminder's notification. The clock starts at 12:00, and the meet-up is at 13:00.

import {
  buildItinerary,
  buildItineraryChoices,
} from '../../../dev/factories/itineraries';
import { buildOuting, buildParticipant } from '../../../dev/factories/outings';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { buildProfile } from '../../../dev/factories/users';
import { readDeviceState } from '../../../dev/fakes/fakeDevice';
import { startApp } from '../../../dev/testing/startApp';
import { MINUTE_MS } from '../../config/time';
import { selectDepartureReminder } from './departureSelectors';
import { travelModeChosen } from './departuresSlice';

function buildMeetup(overrides = {}) {
  return buildOuting({ startAt: buildTimestamp(60), ...overrides });
}

function buildTravelTimes(driveMinutes) {
  return { driveSeconds: driveMinutes * 60, walkSeconds: 30 * 60 };
}

function startWithMeetup({ responses = {}, ...options } = {}) {
  return startApp({
    ...options,
    responses: {
      listOutings: [buildMeetup()],
      getTravelTimes: buildTravelTimes(10),
      ...responses,
    },
  });
}

function listScheduledReminders(app) {
  return app.device.localNotifications.scheduled.map(
    ({ notification, timeMs }) =>
      `${new Date(timeMs).toTimeString().slice(0, 5)} ${notification.title}`
  );
}

function replaceOutings(app, ...outings) {
  app.http.seedResponses({ listOutings: outings });
  return app.sendEvents({ type: 'resource.changed', resources: ['outings'] });
}

function chooseTravelMode(app, travelMode) {
  return app.dispatch(travelModeChosen({ outingId: 'outing-1', travelMode }));
}

test('an accepted meet-up is announced 5 minutes before the departure time', async () => {
  const app = await startWithMeetup();

  expect(listScheduledReminders(app)).toEqual(['12:45 Leave by 12:50']);
});

test('a child walks by default', async () => {
  const app = await startWithMeetup({
    profile: buildProfile({ role: 'child' }),
  });

  expect(listScheduledReminders(app)).toEqual(['12:25 Leave by 12:30']);
});

test('transit uses the last itinerary that arrives in time', async () => {
  const itineraries = [buildItinerary(35), buildItinerary(20)];
  const app = await startWithMeetup({
    responses: { searchItineraries: buildItineraryChoices({ itineraries }) },
  });

  await chooseTravelMode(app, 'transit');

  expect(app.http.listRequests('searchItineraries')[0].body.arriveBy).toBe(
    buildTimestamp(60)
  );
  expect(listScheduledReminders(app)).toEqual(['12:30 Leave by 12:35']);
});

test('a travel mode applies to later meet-ups, and not to existing ones', async () => {
  const outings = [buildMeetup(), buildMeetup({ id: 'existing' })];
  const app = await startWithMeetup({ responses: { listOutings: outings } });

  await chooseTravelMode(app, 'walk');
  await replaceOutings(app, ...outings, buildMeetup({ id: 'later' }));

  expect(app.store.getState().departures.travelModes).toMatchObject({
    existing: 'drive',
    later: 'walk',
  });
});

test.each([
  ['declining', { participants: [buildParticipant({ status: 'declined' })] }],
  [
    'starting the trip',
    { participants: [buildParticipant({ status: 'on_the_way' })] },
  ],
  ['ending the outing', { state: 'ended' }],
  ['changing to a convoy', { kind: 'convoy' }],
])('%s cancels the reminder', async (_change, overrides) => {
  const app = await startWithMeetup();

  await replaceOutings(app, buildMeetup(overrides));

  expect(listScheduledReminders(app)).toEqual([]);
});

test('an outing that was deleted while the app was closed loses its reminder', async () => {
  const app = await startWithMeetup();
  app.http.seedResponses({ listOutings: [] });

  await app.restartApp();

  expect(listScheduledReminders(app)).toEqual([]);
});

test('an offline restart keeps the reminder', async () => {
  const app = await startWithMeetup();

  await app.restartApp({ isOnline: false });

  expect(listScheduledReminders(app)).toEqual(['12:45 Leave by 12:50']);
});

test('a new meeting time moves the reminder', async () => {
  const app = await startWithMeetup();

  await replaceOutings(app, buildMeetup({ startAt: buildTimestamp(120) }));

  expect(listScheduledReminders(app)).toEqual(['13:45 Leave by 13:50']);
});

test('traffic that makes the reminder overdue shows it at once', async () => {
  const app = await startWithMeetup();
  app.http.seedResponses({ getTravelTimes: buildTravelTimes(55) });

  await app.advanceTime(2 * MINUTE_MS);

  expect(listScheduledReminders(app)).toEqual(['12:02 Leave by 12:05']);
});

test('a reminder that has fired is not scheduled again', async () => {
  const app = await startWithMeetup({
    responses: { getTravelTimes: buildTravelTimes(54) },
  });
  await app.advanceTime(MINUTE_MS);
  app.device.localNotifications.displayDueNotifications();
  app.http.seedResponses({ getTravelTimes: buildTravelTimes(50) });

  await app.advanceTime(MINUTE_MS);

  expect(app.http.listRequests('getTravelTimes')).toHaveLength(2);
  expect(listScheduledReminders(app)).toEqual([]);
});

test('a failed refresh keeps the departure time', async () => {
  const app = await startWithMeetup();
  app.http.seedResponses({
    getTravelTimes: { driveSeconds: null, walkSeconds: null },
  });

  await app.advanceTime(2 * MINUTE_MS);

  expect(
    selectDepartureReminder(app.store.getState(), 'outing-1')
  ).toMatchObject({
    computedAtMs: Date.now(),
    departureTimeMs: Date.now() + 48 * MINUTE_MS,
  });
});

test('no origin is sent in the background', async () => {
  const app = await startWithMeetup();
  await app.setForeground(false);

  await app.advanceTime(5 * MINUTE_MS);

  expect(app.http.listRequests('getTravelTimes')).toHaveLength(1);
});

test('the origin is not stored on the phone', async () => {
  const app = await startWithMeetup({
    device: { location: { lat: 36.0123457, lng: 10 } },
  });

  const storedText = JSON.stringify(readDeviceState(app.device).storedItems);

  expect(storedText).toContain('departureTimeMs');
  expect(storedText).not.toContain('36.0123457');
});
