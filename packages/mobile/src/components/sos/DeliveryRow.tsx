// A circle member, what became of the alert sent to them, and a button to call them.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDisplayName } from '../../helpers/users';
import { useSession } from '../../hooks/session/useSession';
import type { UserSummary } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { CallButton } from '../contacts/CallButton';

interface DeliveryRowProps {
  user: UserSummary;
  /** The status, under the name. */
  children: ReactNode;
}

export function DeliveryRow({
  user,
  children,
}: DeliveryRowProps): ReactElement {
  const { t } = useTranslation();
  const isOwnRow = useSession().userId === user.id;
  const name = isOwnRow ? t('common.you') : getDisplayName(user, t);
  return (
    <View role="listitem" style={styles.row}>
      <Avatar user={user} />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {name}
        </AppText>
        {children}
      </View>
      {user.phone !== null && !isOwnRow && <CallButton user={user} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
