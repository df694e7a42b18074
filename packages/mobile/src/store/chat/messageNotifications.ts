// One notification per conversation: its newest message, until the user has read it.

import { AccessibilityInfo } from 'react-native';

import { buildLink } from '../../config/links';
import type { MessageNotification } from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import type { NotificationDescription } from '../notifications/describeNotification';
import { selectTranslator } from '../preferences/preferenceSelectors';
import type { RootState } from '../types';
import { selectConversation } from './chatSelectors';
import { selectVisibleConversationId, threadOpened } from './chatSlice';

function buildNotificationId(conversationId: string): string {
  return `messages-${conversationId}`;
}

export function describeMessageNotification(
  { conversationId, name, preview, title }: MessageNotification,
  state: RootState
): NotificationDescription | null {
  if (selectVisibleConversationId(state) === conversationId) {
    return null;
  }
  const t = selectTranslator(state);
  return {
    id: buildNotificationId(conversationId),
    channel: 'messages',
    title: title ?? name,
    body:
      title === null
        ? preview
        : t('chat.preview', { prefix: name, text: preview }),
    url: buildLink('chats', conversationId),
  };
}

export function startMessageNotificationListeners({
  device,
  getState,
  onAction,
  onServerEvent,
}: ListenerContext): void {
  function cancelNotification(conversationId: string): Promise<void> {
    return device.localNotifications.cancelNotification(
      buildNotificationId(conversationId)
    );
  }

  // A screen reader would otherwise miss a message that arrives in the open thread.
  onServerEvent('notification', ({ notification: { content } }) => {
    if (
      content.type === 'message_received' &&
      content.conversationId === selectVisibleConversationId(getState())
    ) {
      AccessibilityInfo.announceForAccessibility(
        `${content.name}, ${content.preview}`
      );
    }
  });

  // The server cannot withdraw a notification that it has already purged as delivered.
  onAction(threadOpened.match, ({ payload }) => cancelNotification(payload));
  onServerEvent(
    'read',
    ({ conversationId }) =>
      selectConversation(getState(), conversationId)?.unreadCount === 0 &&
      cancelNotification(conversationId)
  );
}
