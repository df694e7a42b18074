import {
  buildTripSummary,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OTHER_USER } from '../../../dev/factories/users';
import { startApp } from '../../../dev/testing/startApp';
import { selectVisibleShares } from '../positions/positionSelectors';

describe('an estimate for a viewer outside the outing', () => {
  async function receiveEstimate(sharingStatus: 'live' | 'paused') {
    const trip = buildTripSummary();
    const app = await startApp({
      responses: {
        listVisibleShares: [buildVisibleShare({ sharingStatus, trip })],
      },
    });
    const initialRequestCount = app.http.requests.length;
    await app.sendEvents({
      type: 'eta',
      outingId: trip.outingId,
      userId: OTHER_USER.id,
      etaSeconds: 240,
      etaUpdatedAt: buildTimestamp(),
    });
    const requestedEndpoints = app.http.requests
      .slice(initialRequestCount)
      .map(({ endpointName }) => endpointName);
    return { app, requestedEndpoints };
  }

  test('replaces the estimate of a live share', async () => {
    const { app } = await receiveEstimate('live');

    const [share] = selectVisibleShares(app.store.getState());
    expect(share.trip.etaSeconds).toBe(240);
  });

  test('causes no request for a live share', async () => {
    const { requestedEndpoints } = await receiveEstimate('live');

    expect(requestedEndpoints).toEqual([]);
  });

  test('refetches a share that is cached as paused', async () => {
    const { requestedEndpoints } = await receiveEstimate('paused');

    expect(requestedEndpoints).toContain('listVisibleShares');
  });
});
