// One request that waits for a parent, with what the decision depends on.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeApproval } from '../../helpers/approvalText';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import {
  useDecideApprovalMutation,
  type ApprovalResponse,
} from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ButtonPair } from '../common/ButtonPair';
import { Card } from '../common/Card';
import { ErrorNotice } from '../common/ErrorNotice';
import { ApprovalDetails } from './ApprovalDetails';

interface ApprovalCardProps {
  approval: ApprovalResponse;
  onDecided?(): void;
}

export function ApprovalCard({
  approval,
  onDecided,
}: ApprovalCardProps): ReactElement {
  const { t, formatters, nowMs } = useWordingContext();
  const [decideApproval, decision] = useDecideApprovalMutation();
  const { title, consequence } = describeApproval(approval, t);
  // After a success, the card stays until the list is refetched.
  const isSubmitted = decision.isLoading || decision.isSuccess;
  const isApproving = decision.originalArgs?.approvalDecisionRequest.isApproved;

  async function handleDecision(isApproved: boolean): Promise<void> {
    const { error } = await decideApproval({
      approvalId: approval.id,
      approvalDecisionRequest: { isApproved },
    });
    if (!error) {
      onDecided?.();
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar user={approval.user} />
        <View style={styles.titles}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <AppText variant="detail">
            {formatters.formatDayAndTime(approval.createdAt, nowMs)}
          </AppText>
        </View>
      </View>
      <ApprovalDetails approval={approval} />
      <AppText variant="secondary">{consequence}</AppText>
      <ErrorNotice error={decision.error} />
      <ButtonPair
        secondary={{
          label: t('common.decline'),
          isCompact: true,
          isLoading: isSubmitted && !isApproving,
          isDisabled: isSubmitted && isApproving,
          onPress: () => handleDecision(false),
        }}
        primary={{
          label: t('circles.approvals.approve'),
          isCompact: true,
          isLoading: isSubmitted && isApproving,
          isDisabled: isSubmitted && !isApproving,
          onPress: () => handleDecision(true),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
