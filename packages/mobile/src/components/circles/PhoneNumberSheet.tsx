// Adds a phone number to the user's profile.

import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PHONE_LENGTH } from '../../config/limits';
import { useDevice } from '../../context/DeviceContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useUpdateProfileMutation } from '../../services/api/generatedApi';
import { ButtonPair } from '../common/ButtonPair';
import { FormField } from '../common/FormField';
import { ModalSheet } from '../common/ModalSheet';

interface PhoneNumberSheetProps {
  onDecline(): void;
  onClose(): void;
}

export function PhoneNumberSheet({
  onDecline,
  onClose,
}: PhoneNumberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { countryCode } = useDevice().deviceInfo;
  const [updateProfile] = useUpdateProfileMutation();
  const { control, formState, getValues } = useForm({
    defaultValues: { phone: '' },
  });
  const submission = useAsyncAction(async () => {
    await updateProfile({ ...getValues(), countryCode }).unwrap();
    onClose();
  });
  const errorMessage = useErrorMessage(submission.error);

  return (
    <ModalSheet
      title={t('circles.addPhone')}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: t('circles.skipPhone'), onPress: onDecline }}
          primary={{
            label: t('common.save'),
            isDisabled: !formState.isDirty,
            isLoading: submission.isRunning,
            onPress: submission.run,
          }}
        />
      }
    >
      <FormField
        control={control}
        name="phone"
        label={t('circles.phoneNumber')}
        hint={t('auth.phoneHint')}
        errorMessage={errorMessage}
        autoFocus
        autoComplete="tel"
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
        direction="ltr"
      />
    </ModalSheet>
  );
}
