// One conversation, or why it cannot be shown.

import type { ReactElement } from 'react';

import { ThreadView } from '../../components/chat/ThreadView';
import { UnavailableThreadView } from '../../components/chat/UnavailableThreadView';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useConversation } from '../../hooks/chat/useConversation';
import type { ScreenProps } from '../../navigation/routeParams';

export function ThreadScreen({
  navigation,
  route,
}: ScreenProps<'Thread'>): ReactElement {
  const { conversationId } = route.params;
  const query = useConversation(conversationId);

  if (query.data && !query.isUnavailable) {
    return <ThreadView conversation={query.data} onBack={navigation.goBack} />;
  }
  return (
    <ScreenLayout onBack={navigation.goBack}>
      {query.isUnavailable ? (
        <UnavailableThreadView conversationId={conversationId} />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </ScreenLayout>
  );
}
