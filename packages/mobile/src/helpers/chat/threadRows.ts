// Groups a thread's messages by sender and day, and marks where the unread ones begin.

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ThreadMessage } from './threadMessages';

export interface ThreadRow {
  message: ThreadMessage;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

const MAX_GROUP_GAP_MINUTES = 5;

/** `messages` are oldest first. */
export function buildThreadRows(
  messages: ThreadMessage[],
  firstUnreadId: string | undefined
): ThreadRow[] {
  function areInSameGroup(
    earlier?: ThreadMessage,
    later?: ThreadMessage
  ): boolean {
    return (
      earlier !== undefined &&
      later?.senderId === earlier.senderId &&
      later.id !== firstUnreadId &&
      isSameDay(later.sentAt, earlier.sentAt) &&
      differenceInMinutes(later.sentAt, earlier.sentAt) < MAX_GROUP_GAP_MINUTES
    );
  }

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      isFirstOfDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
      isFirstUnread: message.id === firstUnreadId,
      isFirstInGroup: !areInSameGroup(previous, message),
      isLastInGroup: !areInSameGroup(message, messages[index + 1]),
    };
  });
}
