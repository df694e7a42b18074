// Sets up outings and trips for e2e tests, and finds the Outing card's rows.
import { randomUUID } from 'node:crypto';
import { expect, type Locator } from '@playwright/test';
import type { Account, DevApiClient } from '../../dev/api/DevApiClient';
import { DEFAULT_POINT, offsetPoint } from '../../dev/factories/locations';
import type {
  OutingCreateRequest,
  OutingResponse,
} from '../../src/services/api/generatedApi';
import type { Phone } from './Phone';

/** The ends of a straight 2 km stretch of the sample town's Grand Avenue. */
export const AVENUE_WEST = offsetPoint(DEFAULT_POINT, {
  eastMeters: -300,
  northMeters: 200,
});
export const AVENUE_EAST = offsetPoint(AVENUE_WEST, { eastMeters: 2000 });

export async function createContacts<const Names extends string[]>(
  server: DevApiClient,
  ...names: Names
): Promise<{ [Index in keyof Names]: Account }> {
  const accounts = await Promise.all(
    names.map(name => server.createUser(name))
  );
  await server.connectContacts(...accounts);
  return accounts as { [Index in keyof Names]: Account };
}

/** A meet-up at AVENUE_EAST in 10 minutes, which every one of `attendees` has accepted. */
export async function createOuting(
  server: DevApiClient,
  organiser: Account,
  attendees: Account[],
  overrides: Partial<OutingCreateRequest> = {}
): Promise<OutingResponse> {
  const now = await server.readClock();
  const outing = await organiser.api.createOuting({
    id: randomUUID(),
    title: 'Lunch',
    kind: 'meetup',
    destLat: AVENUE_EAST.lat,
    destLng: AVENUE_EAST.lng,
    destName: 'Eastgate',
    startAt: new Date(now.getTime() + 600_000).toISOString(),
    shareMode: 'trip',
    inviteeIds: attendees.map(({ id }) => id),
    ...overrides,
  });
  for (const { api } of attendees) {
    await api.answerInvitation({
      outingId: outing.id,
      answerRequest: { isAccepted: true },
    });
  }
  return outing;
}

export function openOuting(
  phone: Phone,
  outing: OutingResponse
): Promise<void> {
  return phone.openLink(`sawa://outings/${outing.id}`);
}

/** Starts a trip from the open Outing card, after selecting the radio buttons named in `choices`. */
export async function startTrip(
  { page }: Phone,
  ...choices: string[]
): Promise<void> {
  await page.getByRole('button', { name: 'Start my trip' }).click();
  for (const name of choices) {
    await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  }
  await page.getByRole('button', { name: 'Start sharing' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function locateParticipantRow({ page }: Phone, name: string): Locator {
  return page.getByRole('listitem').filter({ hasText: name });
}

export function locateUserMarker({ page }: Phone, name: string): Locator {
  return page.getByLabel(`Location of ${name}`).filter({ visible: true });
}
