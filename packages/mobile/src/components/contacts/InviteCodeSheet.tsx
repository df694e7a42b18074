// Issues a code for a new contact or circle member, and shares it with its link.
import ShareIcon from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { buildLink } from '../../config/links';
import { useDevice } from '../../context/DeviceContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useIssueInviteCodeMutation } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { ModalSheet } from '../common/ModalSheet';
import { QueryState } from '../common/QueryState';
import { JoinCodeCard } from './JoinCodeCard';

interface InviteCodeSheetProps {
  /** Absent for a contact code. */
  circleId?: string;
  title: string;
  hint: string;
  /** The first line of the shared message. */
  invitationText: string;
  onClose(): void;
}

export function InviteCodeSheet({
  circleId,
  title,
  hint,
  invitationText,
  onClose,
}: InviteCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const [request] = useState(() => ({ id: generateUuid(), circleId }));
  const [issueCode, { data: joinCode, error, isLoading }] =
    useIssueInviteCodeMutation();

  useEffect(() => {
    issueCode(request);
  }, [issueCode, request]);

  // The link and the code each get a line, free of direction marks, so that they can be copied.
  const sharing = useAsyncAction((code: string) =>
    shareSheet.shareText(
      [
        invitationText,
        buildLink('invite', code),
        t('contacts.orEnterCode'),
        code,
      ].join('\n')
    )
  );

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('contacts.shareCode')}
          icon={ShareIcon}
          isDisabled={!joinCode}
          onPress={() => joinCode && sharing.run(joinCode.code)}
        />
      }
    >
      <AppText color="secondaryText">{hint}</AppText>
      <QueryState
        query={{
          data: joinCode,
          error,
          isFetching: isLoading,
          refetch: () => issueCode(request),
        }}
      >
        {issuedCode => <JoinCodeCard joinCode={issuedCode} />}
      </QueryState>
      <ErrorNotice error={sharing.error} />
    </ModalSheet>
  );
}
