// Each permission at its first use, denied, and revoked.
import type { Locator } from '@playwright/test';
import type { Account } from '../dev/api/DevApiClient';
import type { PermissionStatuses } from '../dev/fakes/FakePermissions';
import { locateButton } from './support/controls';
import { test as baseTest, expect } from './support/fixtures';
import {
  createContacts,
  createOuting,
  locateParticipantRow,
  startTrip,
} from './support/outings';
import type { Phone } from './support/Phone';
import { test as transitTest } from './support/transit';

/** Each opens a phone on the card of the same outing. */
interface OutingPhones {
  openParticipant(permissions: Partial<PermissionStatuses>): Promise<Phone>;
  openViewer(): Promise<Phone>;
}

const test = baseTest.extend<{ outing: OutingPhones }>({
  outing: async ({ server, openPhone }, provide) => {
    const [amira, bilal] = await createContacts(server, 'Amira', 'Bilal');
    const { id } = await createOuting(server, amira, [bilal]);
    const openCard = (account: Account, permissions = {}) =>
      openPhone(account, { permissions, launchUrl: `sawa://outings/${id}` });
    await provide({
      openParticipant: permissions => openCard(amira, permissions),
      openViewer: () => openCard(bilal),
    });
  },
});

function locateText({ page }: Phone, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}

test('Location is asked for at the first trip, after its reason', async ({
  outing,
}) => {
  const phone = await outing.openParticipant({ location: 'requestable' });

  await locateButton(phone, 'Start my trip').click();
  await expect(locateText(phone, 'Nobody sees it unless')).toBeVisible();
  await locateButton(phone, 'Continue').click();

  await expect(locateButton(phone, 'Start sharing')).toBeVisible();
});

test('Location denied: a banner explains, and a trip cannot start', async ({
  outing,
}) => {
  const phone = await outing.openParticipant({ location: 'denied' });

  await expect(locateText(phone, 'Location is off for Sawa')).toBeVisible();
  await expect(locateButton(phone, 'Start my trip')).toBeDisabled();
  await expect(locateButton(phone, 'Open chat')).toBeEnabled();
});

test('Location allowed in the phone’s settings works on return', async ({
  outing,
}) => {
  const phone = await outing.openParticipant({ location: 'denied' });
  await locateButton(phone, 'Open settings').click();

  await phone.setPermissions({ location: 'granted' });

  await expect(locateButton(phone, 'Start my trip')).toBeEnabled();
});

test('Location revoked during a trip pauses sharing', async ({ outing }) => {
  const phone = await outing.openParticipant({});
  const viewer = await outing.openViewer();
  await startTrip(phone);

  await phone.setPermissions({ location: 'denied' });

  await expect(locateText(phone, 'Location is off for Sawa')).toBeVisible();
  await expect(locateParticipantRow(viewer, 'Amira')).toContainText(
    'Sharing paused'
  );
});

test('Approximate location: the trip warns that arrival is not detected', async ({
  outing,
}) => {
  const phone = await outing.openParticipant({ preciseLocation: 'denied' });

  await startTrip(phone);

  await expect(locateText(phone, 'Your location is approximate')).toBeVisible();
});

test('Background location denied: sharing pauses in the background, with a warning', async ({
  outing,
}) => {
  const phone = await outing.openParticipant({ backgroundLocation: 'denied' });
  const viewer = await outing.openViewer();
  await startTrip(phone);
  await expect(locateText(phone, 'Sharing pauses when')).toBeVisible();

  await phone.setForeground(false);

  await phone.waitForNotification('Sharing paused');
  await expect(locateParticipantRow(viewer, 'Amira')).toContainText(
    'Sharing paused'
  );
});

transitTest(
  'Notifications denied: Transit trip warns that there are no stop alerts',
  async ({ trip: { phone } }) => {
    await phone.setPermissions({ notifications: 'denied' });

    await expect(locateText(phone, 'you won’t get stop alerts')).toBeVisible();
  }
);

test('Notifications denied: the Family tab warns that an SOS will not ring', async ({
  server,
  openPhone,
}) => {
  const [parent, adult] = await createContacts(server, 'Leila', 'Omar');
  await server.createCircle({ parents: [parent], adults: [adult] });

  const phone = await openPhone(parent, {
    permissions: { notifications: 'denied' },
    launchUrl: 'sawa://family',
  });

  await expect(locateText(phone, 'won’t ring on this phone')).toBeInViewport();
});

test('Microphone denied: the voice button is hidden', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser('Amira'));
  await expect(locateButton(phone, 'Voice command')).toBeVisible();

  await phone.setPermissions({ microphone: 'denied' });

  await expect(locateButton(phone, 'Voice command')).toBeHidden();
});
