// An SOS and its delivery check, between the phones of one circle.
import type { Locator } from '@playwright/test';
import { locateButton } from './support/controls';
import { createFamily } from './support/families';
import { expect, test } from './support/fixtures';
import { locateParticipantRow } from './support/outings';
import type { Phone } from './support/Phone';

type AdvanceClock = (
  seconds: number,
  options?: { stepSeconds: number }
) => Promise<void>;

function locateHeading({ page }: Phone, name: string): Locator {
  return page.getByRole('heading', { name });
}

async function holdSosButton(
  phone: Phone,
  seconds: number,
  advanceClock: AdvanceClock
): Promise<void> {
  await locateButton(phone, 'SOS').click();
  await locateButton(phone, 'Send SOS').hover();
  await phone.page.mouse.down();
  await advanceClock(seconds);
  await phone.page.mouse.up();
}

async function sendSos(
  phone: Phone,
  advanceClock: AdvanceClock
): Promise<void> {
  await holdSosButton(phone, 3, advanceClock);
  await advanceClock(5, { stepSeconds: 1 });
}

test('SOS: all members are alerted with its location, and acknowledgements appear', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const family = await createFamily(server);
  const parent = await openPhone(family.parent);
  const adult = await openPhone(family.adult);
  const child = await openPhone(family.child, {
    location: { lat: 36.004, lng: 10.002 },
  });

  await sendSos(child, advanceClock);

  for (const member of [parent, adult]) {
    expect(await member.waitForNotification('Yara needs help')).toMatchObject({
      channel: 'sos',
    });
    await expect(locateHeading(member, 'Yara needs help')).toBeVisible();
    await expect(member.page.getByText('36.00400, 10.00200')).toBeVisible();
  }
  await expect(locateParticipantRow(child, 'Leila')).toContainText('Delivered');

  await locateButton(parent, 'Acknowledge').click();
  await adult.pressNotificationAction('Yara needs help');

  await expect(locateParticipantRow(child, 'Leila')).toContainText(
    'Acknowledged'
  );
  await expect(locateParticipantRow(child, 'Omar')).toContainText(
    'Acknowledged'
  );
});

test('a tap on the SOS ring sends nothing', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const family = await createFamily(server);
  const child = await openPhone(family.child);
  await locateButton(child, 'SOS').click();

  await locateButton(child, 'Send SOS').click();
  await advanceClock(10, { stepSeconds: 1 });

  await expect(locateButton(child, 'Send SOS')).toBeVisible();
  expect(await family.parent.api.listSosEvents()).toEqual([]);
});

test('an offline SOS survives a restart and reaches a member who connects later', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const family = await createFamily(server);
  const child = await openPhone(family.child, {
    permissions: { location: 'denied' },
  });
  await expect(child.page.getByText('No outings yet')).toBeVisible();
  await child.setOnline(false);
  await sendSos(child, advanceClock);
  await expect(locateHeading(child, 'Not sent yet')).toBeVisible();

  await child.restartApp();
  await locateButton(child, 'SOS not sent yet').click();
  await child.setOnline(true);

  await expect(locateParticipantRow(child, 'Leila')).toContainText(
    'Not delivered'
  );
  const parent = await openPhone(family.parent);
  await expect(parent.page.getByText('Location unavailable')).toBeVisible();
  await expect(locateParticipantRow(child, 'Leila')).toContainText('Delivered');
});

test('an SOS repeats after a minute without an acknowledgement', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const family = await createFamily(server);
  const parent = await openPhone(family.parent);
  await family.child.api.startSos({ id: crypto.randomUUID() });
  await parent.waitForNotification('Yara needs help');

  await advanceClock(60);

  await expect.poll(() => parent.listNotificationHistory()).toHaveLength(2);
});

test('an SOS is emailed', async ({ server }) => {
  const family = await createFamily(server);

  await family.child.api.startSos({ id: crypto.randomUUID() });

  await expect
    .poll(() => server.listEmails())
    .toContainEqual(
      expect.objectContaining({
        recipient: family.parent.profile.email,
        subject: 'SOS: Yara needs help',
      })
    );
});

test('an SOS stays on Home until its sender is safe', async ({
  server,
  openPhone,
}) => {
  const family = await createFamily(server);
  await family.adult.api.startSos({ id: crypto.randomUUID() });
  const sender = await openPhone(family.adult);
  const parent = await openPhone(family.parent);
  await expect(locateHeading(parent, 'Omar needs help')).toBeVisible();
  await locateButton(parent, 'Back').click();
  await expect(locateButton(parent, 'Omar needs help')).toBeVisible();

  await locateButton(sender, 'Your SOS is active').click();
  await locateButton(sender, 'I’m safe').click();
  await locateButton(sender, 'End SOS').click();

  await parent.waitForNotification('Omar is safe');
  await expect(locateButton(parent, 'Omar needs help')).toBeHidden();
  expect(await family.parent.api.listVisibleShares()).toEqual([]);
});

test('a parent ends a child’s SOS', async ({ server, openPhone }) => {
  const family = await createFamily(server);
  await family.child.api.startSos({ id: crypto.randomUUID() });
  const parent = await openPhone(family.parent);

  await locateButton(parent, 'End SOS').click();
  await parent.page
    .getByRole('dialog')
    .getByRole('button', { name: 'End SOS' })
    .click();

  await expect(
    locateHeading(parent, 'A parent ended the SOS from Yara')
  ).toBeVisible();
});

/** Leila sends a test. Omar has denied notifications, and Yara has no phone open. */
async function sendDeliveryCheck(server, openPhone) {
  const family = await createFamily(server);
  const parent = await openPhone(family.parent);
  const adult = await openPhone(family.adult, {
    permissions: { notifications: 'denied' },
  });

  await locateButton(parent, 'SOS').click();
  await locateButton(parent, 'Test SOS').click();
  await locateButton(parent, 'Send a test').click();
  return { family, parent, adult };
}

test('SosDeliveryCheck shows whose phone would not ring', async ({
  server,
  openPhone,
}) => {
  const { parent } = await sendDeliveryCheck(server, openPhone);

  await expect(locateParticipantRow(parent, 'Omar')).toContainText(
    'notifications are off'
  );
  await expect(locateParticipantRow(parent, 'Yara')).toContainText(
    'Not received'
  );
});

test('SosDeliveryCheck follows a member’s fix', async ({
  server,
  openPhone,
}) => {
  const { family, parent, adult } = await sendDeliveryCheck(server, openPhone);
  await adult.page.getByText('Test only: Leila is testing SOS').click();
  await expect(locateButton(adult, 'Open settings')).toBeVisible();
  await expect(locateParticipantRow(parent, 'Omar')).toContainText(
    'notifications are off'
  );

  await adult.setPermissions({ notifications: 'granted' });

  await expect(locateParticipantRow(parent, 'Omar')).toContainText(
    'rings through quiet mode'
  );
  expect(await family.adult.api.listVisibleShares()).toEqual([]);
});
