// The Chats tab and a thread, as the user operates them.

import { fireEvent, screen } from '@testing-library/react-native';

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
import { scriptChatReplies } from '../../../dev/servers/chatReplies';
import {
  buildRefusal,
  type SeededResponses,
} from '../../../dev/servers/FakeHttpServer';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { TestApp } from '../../../dev/testing/TestApp';
import { typeText } from '../../../dev/testing/typeText';
import type { TypingEvent } from '../../services/api/generatedApi';
import { ChatsScreen } from './ChatsScreen';
import { ThreadScreen } from './ThreadScreen';

const TYPING_EVENT: TypingEvent = {
  type: 'typing',
  conversationId: CONVERSATION_ID,
  userId: OTHER_USER.id,
};

async function renderThread(responses: SeededResponses = {}) {
  const lastMessage = buildMessage();
  const app = await renderScreen(ThreadScreen, {
    params: { conversationId: CONVERSATION_ID },
    responses: {
      listConversations: [
        buildConversation({ lastMessage, readUntil: lastMessage.sentAt }),
      ],
      listMessages: buildMessagePage([lastMessage]),
      ...responses,
    },
  });
  scriptChatReplies(app.socket);
  return app;
}

async function sendMessage(app: TestApp, text: string) {
  await typeText(app, 'Message', text);
  await pressControl(app, 'Send');
}

describe('Chats', () => {
  test('a group’s row has its unread count, last message and sender', async () => {
    const conversation = buildConversation({
      type: 'circle',
      title: 'Family',
      lastMessage: buildMessage(),
      unreadCount: 2,
    });

    await renderScreen(ChatsScreen, {
      responses: { listConversations: [conversation] },
    });

    expect(
      screen.getByLabelText(
        /^Family, 2 unread messages, Karim, Where are you\?/
      )
    ).toBeOnTheScreen();
  });

  test('denied notifications are explained above the list', async () => {
    await renderScreen(ChatsScreen, {
      device: { permissions: { notifications: 'denied' } },
      responses: { listConversations: [buildConversation()] },
    });

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  test('New message opens the thread of the chosen contact', async () => {
    const listContacts = { accepted: [OTHER_USER], requested: [], blocked: [] };
    const app = await renderScreen(ChatsScreen, {
      responses: { listContacts },
    });

    await pressControl(app, 'New message');
    await pressControl(app, 'Karim');

    expect(app.navigationActions).toMatchObject([
      {
        payload: {
          name: 'Thread',
          params: { conversationId: CONVERSATION_ID },
        },
      },
    ]);
  });
});

describe('sending', () => {
  test('a message is sending while offline, and sent after reconnecting', async () => {
    const app = await renderThread();
    await app.setOnline(false);

    await sendMessage(app, 'At the gate');
    expect(screen.getByLabelText(/At the gate.*Sending$/)).toBeOnTheScreen();
    await app.setOnline(true);
    expect(screen.getByLabelText(/At the gate.*Sent$/)).toBeOnTheScreen();
  });

  test('a refused message shows its reason', async () => {
    const app = await renderThread();
    scriptChatReplies(app.socket, { Hello: { code: 'conversation_closed' } });

    await sendMessage(app, 'Hello');

    expect(
      screen.getByText('Not sent. You can no longer message this person.')
    ).toBeOnTheScreen();
  });

  test('Try again sends a failed message', async () => {
    const app = await renderThread();
    scriptChatReplies(app.socket, { Hello: { code: 'conversation_closed' } });
    await sendMessage(app, 'Hello');
    scriptChatReplies(app.socket);

    await pressControl(app, 'Try again');

    expect(screen.getByLabelText(/Hello.*Sent$/)).toBeOnTheScreen();
  });

  test('2,000 emoji are sent whole', async () => {
    const app = await renderThread();
    const text = '😀'.repeat(2000);

    await sendMessage(app, text);

    expect(app.socket.listReceivedEvents('message.send')).toMatchObject([
      { text },
    ]);
  });

  test('2,001 characters cannot be sent, and the composer says why', async () => {
    const app = await renderThread();

    await typeText(app, 'Message', 'a'.repeat(2001));

    expect(
      screen.getByText('Too long: 2001 characters out of 2000.')
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a draft survives a restart', async () => {
    const app = await renderThread();
    await typeText(app, 'Message', 'Half a thought');

    await app.restartApp();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Half a thought'
    );
  });

  test('a first message to a contact can be written offline', async () => {
    const listContacts = { accepted: [OTHER_USER], requested: [], blocked: [] };
    const app = await renderThread({ listConversations: [], listContacts });
    await app.restartApp({ isOnline: false });

    await sendMessage(app, 'Hello');

    expect(screen.getByLabelText(/Hello.*Sending$/)).toBeOnTheScreen();
  });

  test('a closed conversation has no composer', async () => {
    await renderThread({
      listConversations: [buildConversation({ canSend: false })],
    });

    expect(
      screen.getByText('You can no longer message this person.')
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('only the unsent message remains after the user is removed', async () => {
    const app = await renderThread();
    scriptChatReplies(app.socket, { Hello: { code: 'not_found' } });
    await sendMessage(app, 'Hello');
    app.http.seedResponses({ listConversations: [] });

    await app.sendEvents({
      type: 'resource.changed',
      resources: ['conversations'],
    });

    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.queryByText('Where are you?')).toBeNull();
  });
});

describe('reading', () => {
  test('a message that arrives in the open thread is marked read', async () => {
    const app = await renderThread();
    const sentAt = buildTimestamp();

    await app.sendEvents(buildMessageEvent({ id: 'message-2', sentAt }));

    expect(app.socket.listReceivedEvents('conversation.read')).toMatchObject([
      { readUntil: sentAt },
    ]);
  });

  test('nothing is marked read while the app is in the background', async () => {
    const app = await renderThread();
    await app.setForeground(false);

    await app.sendEvents(
      buildMessageEvent({ id: 'message-2', sentAt: buildTimestamp() })
    );

    expect(app.socket.listReceivedEvents('conversation.read')).toEqual([]);
  });

  test('recent messages are shown under the offline notice after a restart', async () => {
    const app = await renderThread();

    await app.restartApp({ isOnline: false });

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('Where are you?')).toBeOnTheScreen();
  });

  test('earlier messages that were out of reach load after reconnecting', async () => {
    const newestPage = buildMessagePage([buildMessage()], buildTimestamp(-1));
    const earlierPage = buildMessagePage([
      buildMessage({
        id: 'message-0',
        text: 'Good morning',
        sentAt: buildTimestamp(-9),
      }),
    ]);
    const app = await renderThread({
      listMessages: ({ query }) =>
        query.before ? buildRefusal(400, 'bad_request') : newestPage,
    });
    await app.setOnline(false);
    app.http.seedResponses({
      listMessages: ({ query }) => (query.before ? earlierPage : newestPage),
    });

    await app.setOnline(true);

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('Try again loads a history that failed', async () => {
    const app = await renderThread({
      listMessages: () => buildRefusal(400, 'bad_request'),
    });
    app.http.seedResponses({
      listMessages: buildMessagePage([buildMessage()]),
    });

    await pressControl(app, 'Try again');

    expect(screen.getByText('Where are you?')).toBeOnTheScreen();
  });
});

describe('reactions', () => {
  test('the screen-reader action opens the palette, and the choice is counted', async () => {
    const app = await renderThread();
    await app.sendEvents(buildReactionEvent());

    await app.runAndWait(() =>
      fireEvent(
        screen.getByLabelText(/Where are you\?/),
        'accessibilityAction',
        {
          nativeEvent: { actionName: 'react' },
        }
      )
    );
    await pressControl(app, '👍');

    expect(screen.getByLabelText('👍 2')).toBeSelected();
  });

  test('choosing a reaction again removes it', async () => {
    const app = await renderThread();
    await app.sendEvents(buildReactionEvent({ userId: OWN_USER_ID }));

    await pressControl(app, '👍 1');

    expect(app.socket.listReceivedEvents('reaction.remove')).toHaveLength(1);
    expect(screen.queryByText('👍')).toBeNull();
  });

  test('a reaction chosen offline is counted at once', async () => {
    const app = await renderThread();
    await app.sendEvents(buildReactionEvent());
    await app.setOnline(false);

    await pressControl(app, '👍 1');

    expect(screen.getByLabelText('👍 2')).toBeOnTheScreen();
  });
});

describe('typing', () => {
  test('is announced at most once in 3 seconds', async () => {
    const app = await renderThread();

    await typeText(app, 'Message', 'H');
    await typeText(app, 'Message', 'He');
    await app.advanceTime(3000);
    await typeText(app, 'Message', 'Hey');

    expect(app.socket.listReceivedEvents('typing')).toHaveLength(2);
  });

  test('is shown for 5 seconds', async () => {
    const app = await renderThread();

    await app.sendEvents(TYPING_EVENT);
    expect(screen.getByText('typing…')).toBeOnTheScreen();
    await app.advanceTime(5000);
    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('ends when the message arrives', async () => {
    const app = await renderThread();

    await app.sendEvents(TYPING_EVENT, buildMessageEvent({ id: 'message-2' }));

    expect(screen.queryByText('typing…')).toBeNull();
  });
});
