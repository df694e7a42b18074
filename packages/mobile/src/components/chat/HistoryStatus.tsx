// Stands in for the messages that are not loaded yet: a spinner, or why they are missing.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Thread } from '../../hooks/chat/useThread';
import { selectIsOffline } from '../../store/connection/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { QueryState } from '../common/QueryState';

interface HistoryStatusProps {
  thread: Thread;
}

export function HistoryStatus({ thread }: HistoryStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <View style={styles.status}>
      {isOffline ? (
        <AppText variant="secondary" isCentered>
          {t('chat.earlierOffline')}
        </AppText>
      ) : (
        <QueryState query={thread}>{() => null}</QueryState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.md },
});
