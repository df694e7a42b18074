// A conversation's history as one cache entry, which grows by a page at a time.

import { generatedApi, type MessagePageResponse } from './generatedApi';

export const threadApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getThread: build.infiniteQuery<MessagePageResponse, string, string | null>({
      query: ({ queryArg: conversationId, pageParam: before }) => ({
        url: `/conversations/${conversationId}/messages`,
        params: { before },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      providesTags: ['messages'],
    }),
  }),
});

export const { useGetThreadInfiniteQuery } = threadApi;
