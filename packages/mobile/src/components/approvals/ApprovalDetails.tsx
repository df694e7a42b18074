// The phone, circle, outing and people that an approval request concerns.

import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { deduplicateUsers, getDisplayName } from '../../helpers/users';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { ApprovalResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { DetailLine } from '../common/DetailLine';

interface ApprovalDetailsProps {
  approval: ApprovalResponse;
}

export function ApprovalDetails({
  approval,
}: ApprovalDetailsProps): ReactElement {
  const { circleName, deviceName, otherUser, outing } = approval;
  const { t, formatters, nowMs } = useWordingContext();
  const otherUsers = deduplicateUsers([
    ...(otherUser ? [otherUser] : []),
    ...(outing?.participants ?? []),
  ]).filter(user => user.id !== approval.user.id);

  return (
    <View style={styles.details}>
      {deviceName ? (
        <DetailLine icon={Smartphone} color="text" text={deviceName} />
      ) : null}
      {!otherUser && <DetailLine icon={Users} color="text" text={circleName} />}
      {outing && (
        <>
          {outing.title !== outing.destName && (
            <DetailLine icon={Flag} color="text" text={outing.title} />
          )}
          <DetailLine icon={MapPin} color="text" text={outing.destName} />
          <DetailLine
            icon={Clock}
            color="text"
            text={formatters.formatDayAndTime(outing.startAt, nowMs)}
          />
        </>
      )}
      {otherUsers.map(user => (
        <DetailLine
          key={user.id}
          user={user}
          color="text"
          text={getDisplayName(user, t)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
