// A transit trip across the sample town, which needs a transfer at any hour.

import type { Account } from '../../dev/api/DevApiClient';
import { DEFAULT_POINT, offsetPoint } from '../../dev/factories/locations';
import { computeDistanceMeters, type GeoPoint } from '../../src/helpers/geo';
import { listRides } from '../../src/helpers/transit/transitTrip';
import type {
  OutingResponse,
  RideLeg,
  RideStop,
} from '../../src/services/api/generatedApi';
import { test as baseTest } from './fixtures';
import { createContacts, createOuting, openOuting, startTrip } from './outings';
import type { Phone } from './Phone';

interface StartedTrip {
  phone: Phone;
  /** Attends the outing, and is in the rider's audience. */
  friend: Account;
  outing: OutingResponse;
  rides: RideLeg[];
  /** Moves the phone to each stop, and the clock to that stop's time. */
  travelThrough(stops: RideStop[]): Promise<void>;
}

const HOSPITAL = offsetPoint(DEFAULT_POINT, {
  eastMeters: -1480,
  northMeters: 370,
});
export const STADIUM = offsetPoint(DEFAULT_POINT, {
  eastMeters: 900,
  northMeters: -1190,
});

export const test = baseTest.extend<{ trip: StartedTrip }>({
  trip: async ({ server, openPhone, advanceClock }, provide) => {
    const [rider, friend] = await createContacts(server, 'Amira', 'Bilal');
    const outing = await createOuting(server, friend, [rider], {
      destLat: STADIUM.lat,
      destLng: STADIUM.lng,
      destName: 'Olympic Stadium',
    });
    const phone = await openPhone(rider, { location: HOSPITAL });
    await openOuting(phone, outing);
    const tripRequest = phone.page.waitForRequest('**/transit-trips');
    await startTrip(phone, 'Transit');
    const rides = listRides((await tripRequest).postDataJSON().legs);
    let point: GeoPoint = HOSPITAL;

    async function travelThrough(stops: RideStop[]): Promise<void> {
      for (const stop of stops) {
        const now = await server.readClock();
        const seconds = Math.max(
          1,
          (Date.parse(stop.arrivalAt) - now.getTime()) / 1000
        );
        await phone.followPath(
          [point, stop],
          computeDistanceMeters(point, stop) / seconds
        );
        await advanceClock(Math.ceil(seconds));
        point = stop;
      }
    }

    await provide({ phone, friend, outing, rides, travelThrough });
  },
});
