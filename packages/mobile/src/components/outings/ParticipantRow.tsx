// One participant: status, travel mode, and the minutes to arrival over the clock time.
import Check from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParticipantProgress } from '../../helpers/outings/participantProgress';
import { getDisplayName } from '../../helpers/users';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { useSession } from '../../hooks/session/useSession';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { SharingStatusLine } from '../sharing/SharingStatusLine';
import { RiderLineText } from '../transit/RiderLineText';

interface ParticipantRowProps {
  progress: ParticipantProgress;
  /** Further lines under the status. */
  children?: ReactNode;
}

export function ParticipantRow({
  progress,
  children,
}: ParticipantRowProps): ReactElement {
  const { participant, phase, arrivalTimeMs, remainingSeconds } = progress;
  const { user, travelMode } = participant;
  const { t, formatters } = useWordingContext();
  const { userId } = useSession();

  return (
    <View accessible role="listitem" style={styles.row}>
      <Avatar user={user} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {user.id === userId ? t('common.you') : getDisplayName(user, t)}
        </AppText>
        <SharingStatusLine progress={progress} />
        {travelMode === 'transit' && <RiderLineText userId={user.id} />}
        {children}
      </View>
      {phase === 'arrived' && <Icon glyph={Check} color="success" />}
      {remainingSeconds !== null && (
        <View style={styles.estimate}>
          <AppText
            variant="screenTitle"
            color={arrivalTimeMs === null ? 'secondaryText' : 'text'}
          >
            {formatters.formatTravelTime(remainingSeconds)}
          </AppText>
          {arrivalTimeMs !== null && (
            <AppText variant="detail">
              {formatters.formatClockTime(arrivalTimeMs)}
            </AppText>
          )}
        </View>
      )}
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
  estimate: { alignItems: 'flex-end' },
});
