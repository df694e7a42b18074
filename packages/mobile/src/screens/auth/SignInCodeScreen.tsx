// Takes the emailed code and opens the session.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeField } from '../../components/common/CodeField';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useDevice } from '../../context/DeviceContext';
import { useSignInCodeRequest } from '../../hooks/auth/useSignInCodeRequest';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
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
  const isEmpty = code.trim() === '';

  return (
    <ScreenLayout
      title={t('auth.checkEmail')}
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
      <AppText color="secondaryText">{t('auth.codeSent', { email })}</AppText>
      <CodeField
        label={t('auth.code')}
        value={code}
        error={submission.error}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={setCode}
        onSubmitEditing={() => !isEmpty && submission.run()}
      />
      <Button
        label={t('auth.resendCode')}
        variant="plain"
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
      <ErrorNotice error={resend.error} />
    </ScreenLayout>
  );
}
