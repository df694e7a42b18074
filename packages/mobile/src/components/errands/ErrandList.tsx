// The open, taken and done errands of all the user's circles.

import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type {
  CircleResponse,
  ErrandResponse,
} from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ErrandCard } from './ErrandCard';

interface ErrandListProps {
  errands: ErrandResponse[];
  circles: CircleResponse[];
}

const LISTED_STATES = ['open', 'taken', 'done'] as const;

export function ErrandList({
  errands,
  circles,
}: ErrandListProps): ReactElement {
  const { t } = useTranslation();
  // In a SectionList, a card would remount, and lose its refusal, when its state changes.
  const entries = LISTED_STATES.flatMap(state => {
    const group = errands.filter(errand => errand.state === state);
    return group.length > 0 ? [state, ...group] : [];
  });

  function getCircleName({ circleId }: ErrandResponse): string | undefined {
    return circles.length > 1
      ? circles.find(circle => circle.id === circleId)?.name
      : undefined;
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
      contentContainerStyle={styles.content}
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <AppText role="heading" variant="row" style={styles.heading}>
            {t(`errands.states.${entry}`)}
          </AppText>
        ) : (
          <ErrandCard errand={entry} circleName={getCircleName(entry)} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          title={t('errands.emptyTitle')}
          hint={t('errands.emptyHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  heading: { marginTop: spacing.sm },
});
