// One participant: status, travel mode, and the minutes to arrival over the clock time.
import Check from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ParticipantProgress,
  TripPhase,
} from '../../helpers/outings/participantProgress';
import { describeProgress } from '../../helpers/outings/progressText';
import { getDisplayName } from '../../helpers/users';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { useSession } from '../../hooks/session/useSession';
import type { ColorName } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { RiderLineText } from '../transit/RiderLineText';
import { TRAVEL_MODE_ICONS } from './outingIcons';

interface ParticipantRowProps {
  progress: ParticipantProgress;
  /** Further lines under the status. */
  children?: ReactNode;
}

const STATUS_COLORS: Partial<Record<TripPhase, ColorName>> = {
  arrived: 'success',
  estimated: 'accent',
  onTheWay: 'accent',
};
const MODE_ICON_SIZE = 14;

export function ParticipantRow({
  progress,
  children,
}: ParticipantRowProps): ReactElement {
  const { participant, phase, arrivalTimeMs, remainingSeconds } = progress;
  const { user, status, travelMode } = participant;
  const wording = useWordingContext();
  const { t, formatters } = wording;
  const { userId } = useSession();
  const statusColor = STATUS_COLORS[phase] ?? 'secondaryText';

  return (
    <View accessible role="listitem" style={styles.row}>
      <Avatar user={user} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {user.id === userId ? t('common.you') : getDisplayName(user, t)}
        </AppText>
        <View style={styles.status}>
          {status === 'on_the_way' && (
            <Icon
              glyph={TRAVEL_MODE_ICONS[travelMode]}
              color={statusColor}
              size={MODE_ICON_SIZE}
            />
          )}
          <AppText variant="secondary" color={statusColor} style={styles.texts}>
            {describeProgress(progress, wording)}
          </AppText>
        </View>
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
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  estimate: { alignItems: 'flex-end' },
});
