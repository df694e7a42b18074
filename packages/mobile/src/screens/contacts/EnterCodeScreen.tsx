// Redeems a contact or circle code. A link fills it in, but only the user's tap sends a request.
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeField } from '../../components/common/CodeField';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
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
  const isEmpty = code.trim() === '';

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
    <ScreenLayout
      title={t('contacts.enterCode')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('contacts.sendRequest')}
          isDisabled={isEmpty}
          isLoading={isLoading}
          onPress={() => redeemCode({ code })}
        />
      }
    >
      <AppText color="secondaryText">{t('contacts.enterCodeHint')}</AppText>
      <CodeField
        label={t('contacts.code')}
        value={code}
        error={error}
        autoFocus={isEmpty}
        onChangeText={setCode}
        onSubmitEditing={() => !isEmpty && redeemCode({ code })}
      />
    </ScreenLayout>
  );
}
