// Takes the join code that a parent issued, and opens the child's session.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntryLayout } from '../../components/common/CodeEntryLayout';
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

  return (
    <CodeEntryLayout
      title={t('auth.child.title')}
      hint={t('auth.child.hint')}
      field={{
        label: t('auth.child.code'),
        value: code,
        errorMessage: isCodeRefused
          ? t('auth.child.codeRefused')
          : errorMessage,
        onChangeText: setCode,
      }}
      submitLabel={t('common.continue')}
      isSubmitting={submission.isRunning}
      onSubmit={submission.run}
      onBack={navigation.goBack}
    />
  );
}
