// Offers "Stay reachable for SOS" to a circle member who has not answered yet.
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStayReachable } from '../../hooks/sos/useStayReachable';
import { spacing } from '../../theme/tokens';
import { ButtonPair } from '../common/ButtonPair';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function StayReachableOffer(): ReactElement {
  const { t } = useTranslation();
  const { setIsEnabled } = useStayReachable();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile glyph={RadioTower} />}
        title={t('sos.stayReachable.title')}
        subtitle={t('sos.stayReachable.hint')}
      />
      <ButtonPair
        secondary={{
          label: t('common.notNow'),
          isCompact: true,
          onPress: () => setIsEnabled(false),
        }}
        primary={{
          label: t('sos.stayReachable.turnOn'),
          isCompact: true,
          onPress: () => setIsEnabled(true),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
});
