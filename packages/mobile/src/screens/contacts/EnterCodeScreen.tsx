// Redeems a contact or circle code. A link fills it in, but only the user's tap sends a request.
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CodeEntryLayout } from '../../components/common/CodeEntryLayout';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import type { ScreenProps } from '../../navigation/routeParams';
import { useRedeemInviteCodeMutation } from '../../services/api/generatedApi';

export function EnterCodeScreen({
  navigation,
  route,
}: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const ensurePermission = useEnsurePermission();
  const [redeemCode, { data: redemption, error, isLoading }] =
    useRedeemInviteCodeMutation();
  const [code, setCode] = useState(route.params?.code ?? '');
  const errorMessage = useErrorMessage(error);

  useEffect(() => {
    if (redemption?.outcome === 'circle_join_requested') {
      ensurePermission('notifications');
    }
  }, [ensurePermission, redemption]);

  if (redemption) {
    return (
      <ScreenLayout
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon={Check}
          title={t(`contacts.outcomes.${redemption.outcome}.title`)}
          hint={t(`contacts.outcomes.${redemption.outcome}.hint`)}
        />
      </ScreenLayout>
    );
  }
  return (
    <CodeEntryLayout
      title={t('contacts.enterCode')}
      hint={t('contacts.enterCodeHint')}
      field={{
        label: t('contacts.code'),
        value: code,
        errorMessage,
        onChangeText: setCode,
      }}
      submitLabel={t('contacts.sendRequest')}
      isSubmitting={isLoading}
      onSubmit={() => redeemCode({ code })}
      onBack={navigation.goBack}
    />
  );
}
