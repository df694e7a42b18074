// The requests that wait for the user as a parent, in all their circles.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import type { ScreenProps } from '../../navigation/routeParams';
import { useListApprovalsQuery } from '../../services/api/generatedApi';

export function ApprovalsScreen({
  navigation,
}: ScreenProps<'Approvals'>): ReactElement {
  const { t } = useTranslation();
  const approvalsQuery = useListApprovalsQuery();

  return (
    <ScreenLayout
      title={t('circles.approvals.title')}
      onBack={navigation.goBack}
    >
      <QueryState query={approvalsQuery}>
        {approvals =>
          approvals.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('circles.approvals.emptyTitle')}
              hint={t('circles.approvals.emptyHint')}
            />
          ) : (
            approvals.map(approval => (
              <ApprovalCard key={approval.id} approval={approval} />
            ))
          )
        }
      </QueryState>
    </ScreenLayout>
  );
}
