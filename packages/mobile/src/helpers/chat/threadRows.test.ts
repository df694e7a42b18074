// Grouping messages by sender and day.

import { buildMessage } from '../../../dev/factories/chat';
import type { ThreadMessage } from './threadMessages';
import { buildThreadRows } from './threadRows';

function buildMessageAt(localTime: string, senderId = 'karim'): ThreadMessage {
  const sentAt = new Date(`2030-06-${localTime}`).toISOString();
  return {
    ...buildMessage({ id: localTime, senderId, sentAt }),
    status: 'sent',
  };
}

test('consecutive messages of one sender form a group', () => {
  const rows = buildThreadRows(
    [buildMessageAt('03T12:00'), buildMessageAt('03T12:04')],
    undefined
  );

  expect(rows).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
  ]);
});

test.each([
  ['another sender', buildMessageAt('03T12:01', 'lina')],
  ['a pause of 5 minutes', buildMessageAt('03T12:05')],
])('%s starts a new group', (_cause, message) => {
  const [, row] = buildThreadRows(
    [buildMessageAt('03T12:00'), message],
    undefined
  );

  expect(row).toMatchObject({ isFirstInGroup: true, isFirstOfDay: false });
});

test('local midnight starts a new day', () => {
  const [, row] = buildThreadRows(
    [buildMessageAt('03T23:59'), buildMessageAt('04T00:01')],
    undefined
  );

  expect(row).toMatchObject({ isFirstInGroup: true, isFirstOfDay: true });
});

test('the first unread message starts a new group', () => {
  const unreadMessage = buildMessageAt('03T12:01');

  const [, row] = buildThreadRows(
    [buildMessageAt('03T12:00'), unreadMessage],
    unreadMessage.id
  );

  expect(row).toMatchObject({ isFirstInGroup: true, isFirstUnread: true });
});
