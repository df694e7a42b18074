// One outing in Home's list.
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findParticipant,
  isOutingOpen,
} from '../../helpers/outings/participants';
import { describeOutingProgress } from '../../helpers/outings/progressText';
import { describeDepartureTime } from '../../helpers/outings/punctualityText';
import { getDisplayName } from '../../helpers/users';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { useSession } from '../../hooks/session/useSession';
import type { OutingResponse } from '../../services/api/generatedApi';
import { selectDepartureReminder } from '../../store/departures/departureSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { OUTING_KIND_ICONS } from './outingIcons';

interface OutingSummaryCardProps {
  outing: OutingResponse;
  onPress(): void;
}

export function OutingSummaryCard({
  outing,
  onPress,
}: OutingSummaryCardProps): ReactElement {
  const wording = useWordingContext();
  const { t, formatters, nowMs } = wording;
  const ownStatus = findParticipant(outing, useSession().userId)?.status;
  const isInvitation = ownStatus === 'invited' && isOutingOpen(outing, nowMs);
  const isCurrent =
    isInvitation || (outing.state !== 'ended' && ownStatus !== 'declined');
  const departureTimeMs = useAppSelector(
    state => selectDepartureReminder(state, outing.id)?.departureTimeMs
  );

  function describeStatus(): string {
    if (isInvitation) {
      return t('outings.invitedBy', {
        name: getDisplayName(outing.organiser, t),
      });
    }
    if (departureTimeMs && nowMs < Date.parse(outing.startAt)) {
      return describeDepartureTime(departureTimeMs, wording);
    }
    return ownStatus === 'declined'
      ? t('outings.youDeclined')
      : describeOutingProgress(outing, wording);
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile
        glyph={outing.isHomeTrip ? House : OUTING_KIND_ICONS[outing.kind]}
        tone={isCurrent ? 'accent' : 'neutral'}
      />
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {outing.title}
        </AppText>
        <AppText
          variant="secondary"
          color={
            isInvitation || (isCurrent && outing.state === 'active')
              ? 'accent'
              : 'secondaryText'
          }
          numberOfLines={2}
        >
          {describeStatus()}
        </AppText>
      </View>
      <View style={styles.time}>
        <AppText variant="row">
          {formatters.formatClockTime(outing.startAt)}
        </AppText>
        <AppText variant="detail">
          {formatters.formatDay(outing.startAt, nowMs)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  time: { alignItems: 'flex-end' },
});
