// Socket events against the cached conversation list, threads and their offline copies.

import {
  buildConversation,
  buildMessage,
  buildMessageEvent,
  buildMessagePage,
  buildReactionEvent,
  CONVERSATION_ID,
} from '../../../dev/factories/chat';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OTHER_USER, OWN_USER_ID } from '../../../dev/factories/users';
import { startApp } from '../../../dev/testing/startApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import type {
  MessageResponse,
  ReadEvent,
} from '../../services/api/generatedApi';
import { threadApi } from '../../services/api/threadApi';
import { signedOut } from '../session/sessionSlice';
import {
  selectConversationsQuery,
  selectTotalUnreadCount,
} from './chatSelectors';
import { selectOfflinePage } from './offlineThreadsSlice';

const RESPONSE_DELAY_MS = 500;

function startWithMessages(...messages: MessageResponse[]) {
  const lastMessage = messages.at(-1) ?? null;
  return startApp({
    responses: {
      listConversations: [
        buildConversation({ lastMessage, unreadCount: messages.length }),
      ],
      listMessages: buildMessagePage(messages),
    },
  });
}

function delayResponse<Body>(body: Body) {
  return () =>
    new Promise<Body>(resolve =>
      setTimeout(() => resolve(body), RESPONSE_DELAY_MS)
    );
}

function buildReadEvent(readUntil: string): ReadEvent {
  return {
    type: 'read',
    eventId: 'event-1',
    conversationId: CONVERSATION_ID,
    readUntil,
  };
}

function getUnreadCount(app: TestApp) {
  return selectTotalUnreadCount(app.store.getState());
}

function openThread(app: TestApp) {
  return app.dispatch(threadApi.endpoints.getThread.initiate(CONVERSATION_ID));
}

function listThreadMessages(app: TestApp) {
  const selectThread = threadApi.endpoints.getThread.select(CONVERSATION_ID);
  return selectThread(app.store.getState()).data?.pages[0]?.messages;
}

function getOfflinePage(app: TestApp) {
  return selectOfflinePage(app.store.getState(), CONVERSATION_ID);
}

describe('the conversation list', () => {
  test('counts a message that is delivered twice once', async () => {
    const app = await startWithMessages();

    await app.sendEvents(buildMessageEvent(), buildMessageEvent());

    expect(getUnreadCount(app)).toBe(1);
  });

  test('does not count a message from the user’s other device', async () => {
    const app = await startWithMessages();

    await app.sendEvents(buildMessageEvent({ senderId: OWN_USER_ID }));

    expect(getUnreadCount(app)).toBe(0);
  });

  test('moves the conversation of a new message to the top', async () => {
    const listConversations = [
      buildConversation({ id: 'circle_1' }),
      buildConversation(),
    ];
    const app = await startApp({ responses: { listConversations } });

    await app.sendEvents(buildMessageEvent());

    expect(selectConversationsQuery(app.store.getState()).data).toMatchObject([
      { id: CONVERSATION_ID },
      { id: 'circle_1' },
    ]);
  });

  test('is refetched for the first message of a new conversation', async () => {
    const app = await startApp();
    app.http.seedResponses({
      listConversations: [buildConversation({ unreadCount: 1 })],
    });

    await app.sendEvents(buildMessageEvent());

    expect(getUnreadCount(app)).toBe(1);
  });

  test('counts a message that overtakes its response', async () => {
    const listConversations = delayResponse([buildConversation()]);
    const app = await startWithMessages();
    app.http.seedResponses({ listConversations });
    await app.sendEvents({ type: 'ready', serverTime: buildTimestamp() });

    await app.sendEvents(buildMessageEvent());
    await app.advanceTime(RESPONSE_DELAY_MS);

    expect(getUnreadCount(app)).toBe(1);
  });

  test('clears the count when another device has read everything', async () => {
    const message = buildMessage();
    const app = await startWithMessages(message);

    await app.sendEvents(buildReadEvent(message.sentAt));

    expect(getUnreadCount(app)).toBe(0);
  });

  test('asks the server for the count when another device has read a part', async () => {
    const readMessage = buildMessage({
      id: 'read',
      sentAt: buildTimestamp(-5),
    });
    const app = await startWithMessages(readMessage, buildMessage());
    app.http.seedResponses({
      listConversations: [buildConversation({ unreadCount: 1 })],
    });

    await app.sendEvents(buildReadEvent(readMessage.sentAt));

    expect(getUnreadCount(app)).toBe(1);
  });
});

describe('a thread', () => {
  test('receives a message without a request', async () => {
    const app = await startWithMessages();
    await openThread(app);
    const requestCount = app.http.requests.length;

    await app.sendEvents(buildMessageEvent());

    expect(listThreadMessages(app)).toEqual([buildMessage()]);
    expect(app.http.requests).toHaveLength(requestCount);
  });

  test('keeps the events that overtake its response', async () => {
    const app = await startApp({
      responses: {
        listMessages: delayResponse(buildMessagePage()),
      },
    });
    await openThread(app);

    await app.sendEvents(buildMessageEvent(), buildReactionEvent());
    await app.advanceTime(RESPONSE_DELAY_MS);

    expect(listThreadMessages(app)).toMatchObject([
      { reactions: { '👍': [OTHER_USER.id] } },
    ]);
  });

  test('keeps the reactions of a message that is confirmed again', async () => {
    const message = buildMessage({ reactions: { '👍': [OTHER_USER.id] } });
    const app = await startWithMessages(message);
    await openThread(app);

    await app.sendEvents(buildMessageEvent());

    expect(listThreadMessages(app)).toEqual([message]);
  });

  test('orders a late confirmation by the server’s time', async () => {
    const app = await startWithMessages(buildMessage({ id: 'newer' }));
    await openThread(app);

    await app.sendEvents(
      buildMessageEvent({ id: 'older', sentAt: buildTimestamp(-5) })
    );

    expect(listThreadMessages(app)).toMatchObject([
      { id: 'newer' },
      { id: 'older' },
    ]);
  });
});

describe('the offline copy', () => {
  test('holds a received message although its thread was never opened', async () => {
    const app = await startWithMessages();
    await app.sendEvents(buildMessageEvent());

    await app.restartApp({ isOnline: false });

    expect(getOfflinePage(app)?.messages).toEqual([buildMessage()]);
  });

  test('keeps the newest 30 messages', async () => {
    const messages = Array.from({ length: 31 }, (_, index) =>
      buildMessage({
        id: `message-${index}`,
        sentAt: buildTimestamp(index - 60),
      })
    );

    const app = await startWithMessages(...messages);

    expect(getOfflinePage(app)).toEqual(
      buildMessagePage(messages.slice(1), messages[1]?.sentAt)
    );
  });

  test('loses the messages of a deleted account', async () => {
    const app = await startWithMessages(buildMessage());
    app.http.seedResponses({ listMessages: buildMessagePage() });

    await app.sendEvents({ type: 'resource.changed', resources: ['messages'] });

    expect(getOfflinePage(app)?.messages).toEqual([]);
  });

  test('is erased when the user leaves the conversation', async () => {
    const app = await startWithMessages(buildMessage());
    app.http.seedResponses({ listConversations: [] });

    await app.sendEvents({
      type: 'resource.changed',
      resources: ['conversations'],
    });

    expect(getOfflinePage(app)).toBeUndefined();
  });

  test('is erased on sign-out', async () => {
    const app = await startWithMessages(buildMessage());

    await app.dispatch(signedOut());
    await app.restartApp();

    expect(getOfflinePage(app)).toBeUndefined();
  });
});
