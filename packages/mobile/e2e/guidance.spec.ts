// Guidance, road reports, live traffic, convoys and voice commands, on the sample town's roads.

import { randomUUID } from 'node:crypto';
import type { Account } from '../dev/api/DevApiClient';
import { offsetPoint } from '../dev/factories/locations';
import type { OutingResponse } from '../src/services/api/generatedApi';
import { pressButtons } from './support/controls';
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
import type { Phone } from './support/Phone';

const SPEED_MPS = 20;
const HOUR_SECONDS = 3600;
const SHORT_STEPS = { stepSeconds: 2 };

const test = baseTest.extend<{
  openGuidedPhone(eastMeters?: number): Promise<Phone>;
}>({
  openGuidedPhone: async ({ server, openPhone }, provide) => {
    await provide(async (eastMeters = 0) => {
      const driver = await server.createUser('Amira');
      const phone = await openPhone(driver, {
        location: locateOnAvenue(eastMeters),
      });
      await startNavigation(phone, await createOuting(server, driver, []));
      return phone;
    });
  },
});

// Reports and traffic would change the routes of the worker's later tests.
test.afterEach(({ server }) => server.advanceServerClock(2 * HOUR_SECONDS));

function locateOnAvenue(eastMeters: number) {
  return offsetPoint(AVENUE_WEST, { eastMeters });
}

function waitForSpeech(phone: Phone, pattern: RegExp) {
  return expect
    .poll(() => phone.listSpokenTexts())
    .toContainEqual(expect.stringMatching(pattern));
}

async function listReportAlerts(phone: Phone) {
  return (await phone.listSpokenTexts()).filter(text => /reported/.test(text));
}

async function startNavigation(phone: Phone, outing: OutingResponse) {
  await openOuting(phone, outing);
  await pressButtons(phone, 'Navigate');
  await waitForSpeech(phone, /^Head /);
}

function fileCrash({ api }: Account, eastMeters: number) {
  return api.fileReport({
    id: randomUUID(),
    type: 'crash',
    heading: 90,
    ...locateOnAvenue(eastMeters),
  });
}

async function sayCommand(
  phone: Phone,
  phrase: string,
  buttonName = 'Voice command'
) {
  await phone.sayPhrase(phrase);
  await pressButtons(phone, buttonName);
}

test('Road report alerts: a crash filed 1 km ahead is spoken once, at 500 m', async ({
  server,
  openGuidedPhone,
  advanceClock,
}) => {
  const phone = await openGuidedPhone();
  await fileCrash(await server.createUser('Karim'), 1000);
  await expect(phone.page.getByLabel('Crash')).toBeAttached();

  await phone.setLocation(locateOnAvenue(480));
  await expect(phone.page.getByText('1.5 km', { exact: true })).toBeVisible();
  expect(await listReportAlerts(phone)).toEqual([]);

  await phone.setLocation(locateOnAvenue(505));
  await waitForSpeech(phone, /reported/);
  await phone.followPath([locateOnAvenue(505), locateOnAvenue(900)], SPEED_MPS);
  await advanceClock(20, SHORT_STEPS);
  expect(await listReportAlerts(phone)).toEqual([
    'Crash reported 500 metres ahead',
  ]);
});

test('Road report alerts: with alerts muted, a crash ahead is shown and not spoken', async ({
  server,
  openGuidedPhone,
  advanceClock,
}) => {
  const phone = await openGuidedPhone();
  await pressButtons(phone, 'Mute report alerts');
  await fileCrash(await server.createUser('Karim'), 1000);

  await phone.followPath([AVENUE_WEST, locateOnAvenue(700)], SPEED_MPS);
  await advanceClock(36, SHORT_STEPS);

  await expect(phone.page.getByText('Crash', { exact: true })).toBeVisible();
  expect(await listReportAlerts(phone)).toEqual([]);
});

test('the third "No" to "Still there?" removes a report', async ({
  server,
  openGuidedPhone,
}) => {
  const phone = await openGuidedPhone();
  const { id: reportId } = await fileCrash(
    await server.createUser('Karim'),
    40
  );
  for (const { api } of await createContacts(server, 'Lina', 'Omar')) {
    await api.voteOnReport({
      reportId,
      roadReportVoteRequest: { isConfirmed: false },
    });
  }
  await phone.setLocation(locateOnAvenue(60));

  await pressButtons(phone, 'No');

  await expect(phone.page.getByLabel('Crash')).not.toBeAttached();
});

test('a missed turn gives a new route', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const driver = await server.createUser('Amira');
  const { lat, lng } = offsetPoint(AVENUE_WEST, {
    eastMeters: 480,
    northMeters: 590,
  });
  const phone = await openPhone(driver, {
    location: { ...AVENUE_WEST, heading: 90, speedMps: 1 },
  });
  await startNavigation(
    phone,
    await createOuting(server, driver, [], { destLat: lat, destLng: lng })
  );

  await phone.followPath([AVENUE_WEST, locateOnAvenue(1000)], SPEED_MPS);
  await advanceClock(50, SHORT_STEPS);

  await expect
    .poll(async () => (await phone.listSpokenTexts()).join('\n'))
    .toMatch(/Rerouting\n.* onto /);
});

test('offline, guidance continues to the destination, also after a restart', async ({
  openGuidedPhone,
  advanceClock,
}) => {
  const phone = await openGuidedPhone(1400);
  await phone.setOnline(false);
  // Lets the timers that store the route run.
  await phone.page.clock.runFor(1000);
  await phone.restartApp();
  await phone.page
    .getByRole('button', { name: /^Navigating to Eastgate/ })
    .click();
  await expect(
    phone.page.getByText('Offline: no live traffic or rerouting')
  ).toBeVisible();

  await phone.followPath([locateOnAvenue(1400), AVENUE_EAST], SPEED_MPS);
  await advanceClock(32, SHORT_STEPS);

  await waitForSpeech(phone, /^Your destination is/);
  await expect(phone.page.getByText('You have arrived')).toBeVisible();
});

test('two slow drivers show as heavy traffic to a third, until the road clears', async ({
  server,
  openGuidedPhone,
  advanceClock,
}) => {
  // Drivers count together only within one clock hour.
  await server.advanceServerClock(
    (61 - (await server.readClock()).getUTCMinutes()) * 60
  );
  const slowPhones = [await openGuidedPhone(700), await openGuidedPhone(700)];
  const phone = await openGuidedPhone();

  for (const slowPhone of slowPhones) {
    await slowPhone.followPath([locateOnAvenue(700), locateOnAvenue(1040)], 3);
  }
  await advanceClock(120, { stepSeconds: 5 });
  for (const slowPhone of slowPhones) {
    await pressButtons(slowPhone, 'End navigation');
  }
  await advanceClock(60, { stepSeconds: 20 });
  await expect(phone.page.getByText('Heavy traffic ahead')).toBeVisible();

  await advanceClock(660);
  await expect(phone.page.getByText('Heavy traffic ahead')).toBeHidden();
});

test('a convoy shows its lead and the gap, on the card and on the map', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const [amira, karim] = await createContacts(server, 'Amira', 'Karim');
  const outing = await createOuting(server, amira, [karim], { kind: 'convoy' });
  const leadPhone = await openPhone(amira, { location: locateOnAvenue(1800) });
  const followerPhone = await openPhone(karim, { location: AVENUE_WEST });
  for (const phone of [leadPhone, followerPhone]) {
    await openOuting(phone, outing);
    await startTrip(phone);
  }

  await advanceClock(10);

  await expect(locateParticipantRow(followerPhone, 'Amira')).toContainText(
    'Lead'
  );
  await expect(locateParticipantRow(leadPhone, 'Karim')).toContainText(
    '2 min behind'
  );
  await pressButtons(leadPhone, 'Navigate');
  await expect(locateUserMarker(leadPhone, 'Karim')).toContainText(
    '2 min behind'
  );
});

test.describe('voice commands', () => {
  for (const [phrase, reportName] of [
    ['there’s been an accident', 'Crash'],
    ['report police', 'Police'],
    ['report hazard', 'Hazard'],
    ['report stopped vehicle', 'Stopped vehicle'],
  ] as const) {
    test(`"${phrase}" puts a report on the map`, async ({
      openGuidedPhone,
    }) => {
      const phone = await openGuidedPhone();

      await sayCommand(phone, phrase);

      await waitForSpeech(phone, new RegExp(`^${reportName} reported. Thank`));
      await expect(phone.page.getByLabel(reportName)).toBeAttached();
    });
  }

  test('"mute alerts" mutes them', async ({ openGuidedPhone }) => {
    const phone = await openGuidedPhone();

    await sayCommand(phone, 'mute alerts');

    await waitForSpeech(phone, /^Report alerts are muted/);
    await expect(phone.page.getByLabel('Unmute report alerts')).toBeVisible();
  });

  test('"unmute alerts" unmutes them', async ({ openGuidedPhone }) => {
    const phone = await openGuidedPhone();
    await pressButtons(phone, 'Mute report alerts');

    await sayCommand(phone, 'unmute alerts');

    await expect(
      phone.page.getByLabel('Mute report alerts', { exact: true })
    ).toBeVisible();
  });

  test('"how long" tells the remaining time', async ({ openGuidedPhone }) => {
    const phone = await openGuidedPhone();

    await sayCommand(phone, 'how long');

    await waitForSpeech(phone, /^You’ll arrive in [23] minutes, at /);
  });

  test('"I’m late", said in French on Home, reaches the group', async ({
    server,
    openPhone,
  }) => {
    const [amira, karim] = await createContacts(server, 'Amira', 'Karim');
    await createOuting(server, amira, [karim]);
    const phone = await openPhone(amira, { locale: 'fr' });
    const otherPhone = await openPhone(karim);
    await otherPhone.setForeground(false);

    await sayCommand(
      phone,
      'dis au groupe que je suis en retard',
      'Commande vocale'
    );

    await waitForSpeech(phone, /^Je préviens le groupe Lunch/);
    await otherPhone.waitForNotification('Je suis en retard');
  });
});
