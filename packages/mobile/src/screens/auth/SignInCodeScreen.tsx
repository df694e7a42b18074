// Takes the emailed code and opens the session.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CodeEntryLayout } from '../../components/common/CodeEntryLayout';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { useDevice } from '../../context/DeviceContext';
import { useSignInCodeRequest } from '../../hooks/auth/useSignInCodeRequest';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useRequestId } from '../../hooks/common/useRequestId';
import type { ScreenProps } from '../../navigation/routeParams';
import { useSignInWithEmailMutation } from '../../services/api/generatedApi';
import { showBanner } from '../../services/banners';
import { useAppDispatch } from '../../store/hooks';
import { openSession } from '../../store/session/sessionThunks';

export function SignInCodeScreen({
  navigation,
  route,
}: ScreenProps<'SignInCode'>): ReactElement {
  const { email, challengeId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceName } = useDevice().deviceInfo;
  const { getRequestId } = useRequestId();
  const requestCode = useSignInCodeRequest();
  const [signInWithEmail] = useSignInWithEmailMutation();
  const [code, setCode] = useState('');

  const submission = useAsyncAction(async () => {
    const request = { challengeId, code, deviceName };
    const response = await signInWithEmail({
      ...request,
      requestId: getRequestId(request),
    }).unwrap();
    await dispatch(openSession(response));
  });
  const resend = useAsyncAction(async () => {
    navigation.setParams({ challengeId: await requestCode(email) });
    setCode('');
    showBanner({ title: t('auth.codeResent') });
  });
  const errorMessage = useErrorMessage(submission.error);

  return (
    <CodeEntryLayout
      title={t('auth.checkEmail')}
      hint={t('auth.codeSent', { email })}
      field={{
        label: t('auth.code'),
        value: code,
        errorMessage,
        autoComplete: 'one-time-code',
        inputMode: 'numeric',
        onChangeText: setCode,
      }}
      submitLabel={t('common.continue')}
      isSubmitting={submission.isRunning}
      onSubmit={submission.run}
      onBack={navigation.goBack}
    >
      <Button
        label={t('auth.resendCode')}
        variant="plain"
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
      <ErrorNotice error={resend.error} />
    </CodeEntryLayout>
  );
}
