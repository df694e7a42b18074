// Takes the email address that the sign-in code is sent to.
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FormField } from '../../components/common/FormField';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useSignInCodeRequest } from '../../hooks/auth/useSignInCodeRequest';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { hasErrorCode } from '../../services/api/apiError';

/** Only catches typos: the server decides what an address is. */
const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const requestCode = useSignInCodeRequest();
  const schema = object({
    email: string()
      .trim()
      .defined()
      .matches(EMAIL_PATTERN, t('auth.invalidEmail')),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: yupResolver(schema),
  });

  const submission = useAsyncAction(
    handleSubmit(async ({ email }) =>
      navigation.navigate('SignInCode', {
        email,
        challengeId: await requestCode(email),
      })
    )
  );
  const isEmailRefused = hasErrorCode(submission.error, 'invalid_input');

  return (
    <ScreenLayout
      title={t('auth.signIn')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('auth.sendCode')}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <AppText color="secondaryText">{t('auth.emailHint')}</AppText>
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        errorMessage={isEmailRefused ? t('auth.invalidEmail') : undefined}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        direction="ltr"
        onSubmitEditing={() => submission.run()}
      />
      {!isEmailRefused && <ErrorNotice error={submission.error} />}
    </ScreenLayout>
  );
}
