// Takes the join code that a parent issued, and opens the child's session.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeField } from '../../components/common/CodeField';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useDevice } from '../../context/DeviceContext';
import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useLocale } from '../../hooks/common/useLocale';
import { useRequestId } from '../../hooks/common/useRequestId';
import type { ScreenProps } from '../../navigation/routeParams';
import { hasErrorCode } from '../../services/api/apiError';
import { useSignInWithChildCodeMutation } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { openSession } from '../../store/session/sessionThunks';

export function ChildSignInScreen({
  navigation,
}: ScreenProps<'ChildSignIn'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const ensurePermission = useEnsurePermission();
  const { deviceName } = useDevice().deviceInfo;
  const { getRequestId } = useRequestId();
  const [signInWithChildCode] = useSignInWithChildCodeMutation();
  const [code, setCode] = useState('');

  const submission = useAsyncAction(async () => {
    const request = { code, deviceName, locale };
    const response = await signInWithChildCode({
      ...request,
      requestId: getRequestId(request),
    }).unwrap();
    await dispatch(openSession(response));
    await ensurePermission('notifications');
  });
  const errorMessage = useErrorMessage(submission.error);
  const isCodeRefused = hasErrorCode(submission.error, 'invalid_code');
  const isEmpty = code.trim() === '';

  return (
    <ScreenLayout
      title={t('auth.child.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={isEmpty}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <AppText color="secondaryText">{t('auth.child.hint')}</AppText>
      <CodeField
        label={t('auth.child.code')}
        value={code}
        error={submission.error}
        errorMessage={
          isCodeRefused ? t('auth.child.codeRefused') : errorMessage
        }
        autoFocus
        onChangeText={setCode}
        onSubmitEditing={() => !isEmpty && submission.run()}
      />
    </ScreenLayout>
  );
}
