// A thread's messages: the loaded pages, or else the offline copy, followed by the outbox.

import { useEffect, useMemo, useState } from 'react';

import {
  mergeThreadMessages,
  type ThreadMessage,
} from '../../helpers/chat/threadMessages';
import type { UserSummary } from '../../services/api/generatedApi';
import { useGetThreadInfiniteQuery } from '../../services/api/threadApi';
import { selectOfflinePage } from '../../store/chat/offlineThreadsSlice';
import { useAppSelector } from '../../store/hooks';
import { useSession } from '../session/useSession';
import { useOutboxEntries } from './useOutboxEntries';

export interface Thread {
  /** Oldest first. */
  messages: ThreadMessage[];
  /** Those who wrote or reacted to the loaded pages. */
  users: UserSummary[];
  /** Whether `messages` starts at the conversation's first message. */
  isComplete: boolean;
  isFetching: boolean;
  error: unknown;
  refetch(): void;
  loadEarlierMessages(): void;
}

export function useThread(conversationId: string): Thread {
  const { userId } = useSession();
  const query = useGetThreadInfiniteQuery(conversationId);
  const offlinePage = useAppSelector(state =>
    selectOfflinePage(state, conversationId)
  );
  const entries = useOutboxEntries(conversationId);
  const { data, error, fetchNextPage, hasNextPage, isFetching } = query;
  const [reachedMessageId, setReachedMessageId] = useState<string>();

  const pages = useMemo(
    () => data?.pages ?? (offlinePage ? [offlinePage] : []),
    [data, offlinePage]
  );
  const messages = useMemo(
    () => mergeThreadMessages(pages, entries, userId),
    [entries, pages, userId]
  );
  const users = useMemo(() => pages.flatMap(page => page.users), [pages]);
  const oldestMessageId = messages[0]?.id;
  const isStartReached = reachedMessageId === oldestMessageId;

  // An effect, because the user can reach the start during another request or while offline.
  useEffect(() => {
    if (isStartReached && hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }, [error, fetchNextPage, hasNextPage, isFetching, isStartReached]);

  return {
    messages,
    users,
    isComplete: pages.at(-1)?.nextCursor === null,
    isFetching,
    error,
    refetch: query.refetch,
    loadEarlierMessages: () => setReachedMessageId(oldestMessageId),
  };
}
