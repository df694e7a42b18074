// The outbox against the scripted socket server.

import { CONVERSATION_ID } from '../../../dev/factories/chat';
import { scriptChatReplies } from '../../../dev/servers/chatReplies';
import { startApp } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import { signedOut } from '../session/sessionSlice';
import { selectOutboxEntries } from './outboxSlice';
import { queueMessage } from './outboxThunks';

function queueMessages(app: TestApp, ...texts: string[]) {
  return app.runAndWait(() => {
    for (const text of texts) {
      app.store.dispatch(
        queueMessage({ conversationId: CONVERSATION_ID, text })
      );
    }
  });
}

function listSentTexts(app: TestApp) {
  return app.socket.listReceivedEvents('message.send').map(({ text }) => text);
}

function listEntries(app: TestApp) {
  return selectOutboxEntries(app.store.getState());
}

test('messages queued offline survive a restart and are sent once, in order', async () => {
  const app = await startApp({ device: { isOnline: false } });
  scriptChatReplies(app.socket);
  await queueMessages(app, 'A', 'B', 'C');

  await app.restartApp();
  await app.setOnline(true);

  expect(listSentTexts(app)).toEqual(['A', 'B', 'C']);
  expect(listEntries(app)).toEqual([]);
});

test('a message waits until the one before it is confirmed', async () => {
  const app = await startApp();

  await queueMessages(app, 'A', 'B');

  expect(listSentTexts(app)).toEqual(['A']);
});

test('a message whose confirmation was lost is resent under the same id after a restart', async () => {
  const app = await startApp();
  await queueMessages(app, 'A');

  await app.restartApp();

  const [firstEvent, ...resentEvents] =
    app.socket.listReceivedEvents('message.send');
  expect(resentEvents).toEqual([firstEvent]);
});

test('an unconfirmed message is resent after 10 seconds', async () => {
  const app = await startApp();
  await queueMessages(app, 'A');

  await app.advanceTime(10_000);

  expect(listSentTexts(app)).toEqual(['A', 'A']);
});

test('a confirmed message is never resent', async () => {
  const app = await startApp();
  scriptChatReplies(app.socket);
  await queueMessages(app, 'A');

  await app.advanceTime(20_000);
  await app.restartApp();

  expect(listSentTexts(app)).toEqual(['A']);
});

test('a refused message is marked failed, and those behind it are sent in order', async () => {
  const app = await startApp();
  scriptChatReplies(app.socket, { A: { code: 'conversation_closed' } });

  await queueMessages(app, 'A', 'B', 'C');

  expect(listSentTexts(app)).toEqual(['A', 'B', 'C']);
  expect(listEntries(app)).toMatchObject([
    { event: { text: 'A' }, error: { code: 'conversation_closed' } },
  ]);
});

test('a refusal outside the open thread is shown as a notification', async () => {
  const app = await startApp();
  scriptChatReplies(app.socket, { A: { code: 'conversation_closed' } });

  await queueMessages(app, 'A');

  expect(app.device.localNotifications.displayed).toMatchObject([
    {
      title: 'Your message wasn’t sent',
      url: `sawa://chats/${CONVERSATION_ID}`,
    },
  ]);
});

test('a rate limit pauses the queue for the stated delay and keeps its order', async () => {
  const app = await startApp();
  scriptChatReplies(app.socket, {
    A: { code: 'rate_limited', params: { retryAfterSeconds: 20 } },
  });
  await queueMessages(app, 'A', 'B');
  scriptChatReplies(app.socket);

  await app.advanceTime(19_000);
  expect(listSentTexts(app)).toEqual(['A']);
  await app.advanceTime(1000);
  expect(listSentTexts(app)).toEqual(['A', 'A', 'B']);
});

test('signing out erases the stored outbox', async () => {
  const app = await startApp({ device: { isOnline: false } });
  await queueMessages(app, 'A');

  await app.dispatch(signedOut());
  await app.restartApp();

  expect(listEntries(app)).toEqual([]);
});
