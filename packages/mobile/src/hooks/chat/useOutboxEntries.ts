// The unconfirmed events of one conversation.

import { shallowEqual } from 'react-redux';

import {
  selectOutboxEntries,
  type OutboxEntry,
} from '../../store/chat/outboxSlice';
import { useAppSelector } from '../../store/hooks';

export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useAppSelector(
    state =>
      selectOutboxEntries(state).filter(
        ({ event }) => event.conversationId === conversationId
      ),
    shallowEqual
  );
}
