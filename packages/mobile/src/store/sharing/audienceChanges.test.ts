import { buildOwnTripShare } from '../../../dev/factories/shares';
import { OTHER_USER } from '../../../dev/factories/users';
import { startApp } from '../../../dev/testing/startApp';
import { MINUTE_MS } from '../../config/time';
import { selectOpenShares } from './sharingSelectors';
import { audienceChanged } from './sharingSlice';

const REMOVAL = audienceChanged({ shareId: 'share-own', audienceUsers: [] });

function startSharingApp() {
  const share = buildOwnTripShare();
  return startApp({
    responses: { listOwnShares: [share], updateShare: share },
  });
}

function removeViewer(app) {
  return app.dispatch(REMOVAL);
}

function listSentAudiences(app) {
  return app.http.listRequests('updateShare').map(({ body }) => body.audience);
}

test('an offline change shows at once', async () => {
  const app = await startSharingApp();
  await app.setOnline(false);

  await removeViewer(app);

  expect(selectOpenShares(app.store.getState())).toMatchObject([
    { audience: [] },
  ]);
});

test('an offline change is sent after a restart', async () => {
  const app = await startSharingApp();
  await app.setOnline(false);
  await removeViewer(app);
  await app.restartApp();

  await app.setOnline(true);
  await app.advanceTime(MINUTE_MS);

  expect(listSentAudiences(app)).toEqual([[]]);
});

test('no fix is sent until the server confirms the change', async () => {
  const app = await startSharingApp();
  app.http.dropResponses('updateShare');

  await removeViewer(app);
  await app.advanceTime(MINUTE_MS);

  expect(app.socket.listReceivedEvents('position.update')).toEqual([]);
});

test('fixes resume once the server has confirmed the change', async () => {
  const app = await startSharingApp();

  await removeViewer(app);
  await app.advanceTime(MINUTE_MS);

  expect(app.socket.listReceivedEvents('position.update')).not.toEqual([]);
});

test('a change made during a request is sent after it', async () => {
  const app = await startSharingApp();

  await app.runAndWait(() => {
    app.store.dispatch(REMOVAL);
    app.store.dispatch(
      audienceChanged({ shareId: 'share-own', audienceUsers: [OTHER_USER] })
    );
  });

  expect(listSentAudiences(app)).toEqual([[], [OTHER_USER.id]]);
});

test('a change to a share that has closed is not retried', async () => {
  const app = await startSharingApp();
  app.http.refuseRequests('updateShare', 409, 'share_closed');
  app.http.seedResponses({ listOwnShares: [] });

  await removeViewer(app);
  await app.advanceTime(MINUTE_MS);

  expect(listSentAudiences(app)).toHaveLength(1);
});
