// The children whom a parent must hand over or delete before deleting their own account.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnChildren } from '../../hooks/children/useOwnChildren';
import { ApprovalCard } from '../approvals/ApprovalCard';
import { Notice } from '../common/Notice';
import { CircleHandover } from './CircleHandover';

export function RemainingChildren({
  circles,
  pendingApprovals,
}: OwnChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice message={t('settings.deletion.childrenFirst')} />
      {circles.map(circle => (
        <CircleHandover key={circle.id} circle={circle} />
      ))}
      {pendingApprovals.map(approval => (
        <ApprovalCard key={approval.id} approval={approval} />
      ))}
    </>
  );
}
