// Home's list of outings, with ended ones last, or its empty state.
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OutingResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { OutingSummaryCard } from './OutingSummaryCard';

interface OutingListProps {
  outings: OutingResponse[];
  onCreate(): void;
  onSelect(outingId: string): void;
}

const STATE_ORDER = ['active', 'planned', 'ended'];

export function OutingList({
  outings,
  onCreate,
  onSelect,
}: OutingListProps): ReactElement {
  const { t } = useTranslation();
  const listedOutings = outings.filter(
    outing => !(outing.isHomeTrip && outing.state === 'ended')
  );
  if (listedOutings.length === 0) {
    return (
      <EmptyState
        icon={MapPinPlus}
        title={t('outings.emptyTitle')}
        hint={t('outings.emptyHint')}
        action={{ label: t('outings.create'), onPress: onCreate }}
      />
    );
  }
  const sortedOutings = STATE_ORDER.flatMap(state =>
    listedOutings.filter(outing => outing.state === state)
  );
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="sheetTitle" style={styles.title}>
          {t('outings.title')}
        </AppText>
        <Button
          label={t('outings.new')}
          icon={Plus}
          isCompact
          onPress={onCreate}
        />
      </View>
      {sortedOutings.map(outing => (
        <OutingSummaryCard
          key={outing.id}
          outing={outing}
          onPress={() => onSelect(outing.id)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1 },
});
