// One errand: what is needed, by when, who asked and who took it.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Dot from 'lucide-react-native/icons/dot';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayName } from '../../helpers/users';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { useSession } from '../../hooks/session/useSession';
import type {
  ErrandResponse,
  UserSummary,
} from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailLine } from '../common/DetailLine';
import { Icon } from '../common/Icon';
import { ErrandButtons } from './ErrandButtons';

interface ErrandCardProps {
  errand: ErrandResponse;
  /** Given when the user has several circles. */
  circleName?: string;
}

export function ErrandCard({
  errand,
  circleName,
}: ErrandCardProps): ReactElement {
  const { text, items, dueAt, state, requester, taker } = errand;
  const { t, formatters, nowMs } = useWordingContext();
  const { userId } = useSession();
  const isDone = state === 'done';
  const isOverdue = dueAt !== null && Date.parse(dueAt) < nowMs;

  function describeActor(
    event: 'asked' | 'taken' | 'done',
    user: UserSummary
  ): string {
    return user.id === userId
      ? t(`errands.${event}ByYou`)
      : t(`errands.${event}By`, { name: getDisplayName(user, t) });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="cardTitle" color={isDone ? 'secondaryText' : 'text'}>
        {text}
      </AppText>
      {!isDone && items.length > 0 && (
        <View role="list">
          {items.map((item, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <Icon glyph={Dot} />
              <AppText style={styles.itemText}>{item}</AppText>
            </View>
          ))}
        </View>
      )}
      <View style={styles.details}>
        {!isDone && dueAt !== null && (
          <DetailLine
            icon={Clock}
            color={isOverdue ? 'warning' : undefined}
            text={t(isOverdue ? 'errands.overdue' : 'errands.due', {
              time: formatters.formatDayAndTime(dueAt, nowMs),
            })}
          />
        )}
        {circleName !== undefined && (
          <DetailLine icon={Users} text={circleName} />
        )}
        <DetailLine user={requester} text={describeActor('asked', requester)} />
        {taker && !isDone && (
          <DetailLine
            user={taker}
            color="accent"
            text={describeActor('taken', taker)}
          />
        )}
        {isDone && (
          <DetailLine
            icon={CircleCheck}
            color="success"
            text={describeActor('done', taker ?? requester)}
          />
        )}
      </View>
      {!isDone && <ErrandButtons errand={errand} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
  details: { gap: spacing.sm },
});
