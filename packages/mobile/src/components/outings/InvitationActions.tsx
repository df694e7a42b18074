// Accept and Decline, for a user who is invited or has declined.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { useAnswerInvitationMutation } from '../../services/api/generatedApi';
import { Button } from '../common/Button';
import { ButtonPair } from '../common/ButtonPair';
import { ErrorNotice } from '../common/ErrorNotice';

interface InvitationActionsProps {
  outingId: string;
  hasDeclined: boolean;
}

export function InvitationActions({
  outingId,
  hasDeclined,
}: InvitationActionsProps): ReactElement {
  const { t } = useTranslation();
  const ensurePermission = useEnsurePermission();
  const [answerInvitation, { error, isLoading, originalArgs }] =
    useAnswerInvitationMutation();

  function buildButtonProps(isAccepted: boolean): {
    isLoading: boolean;
    onPress(): void;
  } {
    return {
      isLoading:
        isLoading && originalArgs?.answerRequest.isAccepted === isAccepted,
      onPress: async () => {
        const result = await answerInvitation({
          outingId,
          answerRequest: { isAccepted },
        });
        if (isAccepted && !result.error) {
          await ensurePermission('notifications');
        }
      },
    };
  }

  return (
    <>
      <ErrorNotice error={error} />
      {hasDeclined ? (
        <Button label={t('outings.joinAfterAll')} {...buildButtonProps(true)} />
      ) : (
        <ButtonPair
          secondary={{ label: t('common.decline'), ...buildButtonProps(false) }}
          primary={{ label: t('common.accept'), ...buildButtonProps(true) }}
        />
      )}
    </>
  );
}
