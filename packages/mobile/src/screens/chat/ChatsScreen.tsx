// The Chats tab: outing, circle and direct conversations, the most recently active first.

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConversationRow } from '../../components/chat/ConversationRow';
import { NewMessageSheet } from '../../components/chat/NewMessageSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { useListConversationsQuery } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';

/** Otherwise a conversation that moves to the top would be scrolled out of view. */
const FIXED_SCROLL_POSITION = { disabled: true };

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListConversationsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newMessageAction = {
    label: t('chat.newMessage'),
    onPress: () => setIsSheetOpen(true),
  };
  const hasConversations = Boolean(query.data?.length);

  return (
    <ScreenLayout
      title={t('common.tabs.chats')}
      actions={
        hasConversations && (
          <IconButton icon={SquarePen} {...newMessageAction} />
        )
      }
      isScrollable={!hasConversations}
    >
      <QueryState query={query}>
        {conversations =>
          hasConversations ? (
            <FlashList
              data={conversations}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
              ListHeaderComponent={
                <PermissionNotice
                  name="notifications"
                  message={t('chat.notificationsOff')}
                />
              }
              ListHeaderComponentStyle={styles.notice}
              renderItem={({ item }) => (
                <ConversationRow
                  conversation={item}
                  onPress={() =>
                    navigation.navigate('Thread', { conversationId: item.id })
                  }
                />
              )}
            />
          ) : (
            <EmptyState
              icon={MessageCircle}
              title={t('chat.emptyTitle')}
              hint={t('chat.emptyHint')}
              action={newMessageAction}
            />
          )
        }
      </QueryState>
      {isSheetOpen && (
        <NewMessageSheet
          onAddContact={() => navigation.navigate('Contacts')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter },
});
