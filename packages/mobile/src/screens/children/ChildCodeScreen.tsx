// Shows a child's join code, then the approval request once the child has used it.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { ChildCodeSteps } from '../../components/children/ChildCodeSteps';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { JoinCodeCard } from '../../components/contacts/JoinCodeCard';
import { useServerTime } from '../../hooks/common/useServerTime';
import type { ScreenProps } from '../../navigation/routeParams';
import { useListApprovalsQuery } from '../../services/api/generatedApi';

export function ChildCodeScreen({
  navigation,
  route,
}: ScreenProps<'ChildCode'>): ReactElement {
  const { childName, joinCode, approvalKind } = route.params;
  const { t } = useTranslation();
  // A request that is older than this screen came from an earlier code.
  const [issueTimeMs] = useState(useServerTime());
  const approval = useListApprovalsQuery().data?.find(
    ({ kind, user, createdAt }) =>
      kind === approvalKind &&
      user.displayName === childName &&
      Date.parse(createdAt) >= issueTimeMs
  );

  return (
    <ScreenLayout
      title={t('circles.children.codeTitle', { name: childName })}
      onBack={navigation.goBack}
      footer={
        !approval && (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {approval ? (
        <ApprovalCard approval={approval} onDecided={navigation.goBack} />
      ) : (
        <>
          <JoinCodeCard joinCode={joinCode} />
          <ChildCodeSteps childName={childName} />
        </>
      )}
    </ScreenLayout>
  );
}
