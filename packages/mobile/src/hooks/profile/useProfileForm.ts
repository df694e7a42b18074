// The state and the submission of the profile form.
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { useDevice } from '../../context/DeviceContext';
import { buildRequiredTextSchema } from '../../helpers/fieldSchemas';
import {
  useDeletePhotoMutation,
  useUpdateProfileMutation,
} from '../../services/api/generatedApi';
import { useUploadPickedPhotoMutation } from '../../services/api/photoApi';
import type { PickedPhoto } from '../../services/device/types';
import { useAsyncAction, type AsyncAction } from '../common/useAsyncAction';
import { useSession } from '../session/useSession';

export interface ProfileForm {
  control: Control<{ displayName: string; phone: string }>;
  /** Undefined leaves the photo as it is, and null removes it. */
  photo: PickedPhoto | null | undefined;
  setPhoto(photo: PickedPhoto | null): void;
  hasUnsavedChanges: boolean;
  submission: AsyncAction;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { countryCode } = useDevice().deviceInfo;
  const [updateProfile] = useUpdateProfileMutation();
  const [uploadPhoto] = useUploadPickedPhotoMutation();
  const [deletePhoto] = useDeletePhotoMutation();
  const [photo, setPhoto] = useState<PickedPhoto | null>();

  const schema = object({
    displayName: buildRequiredTextSchema(
      MAX_NAME_LENGTH,
      t('auth.nameRequired'),
      t
    ),
    phone: string().trim().defined(),
  });
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      displayName: profile.displayName ?? '',
      phone: profile.phone ?? '',
    },
    resolver: yupResolver(schema),
  });

  const submission = useAsyncAction(() =>
    handleSubmit(async values => {
      // The photo goes first, since saving the name ends Profile setup.
      if (photo !== undefined) {
        await (photo ? uploadPhoto(photo) : deletePhoto()).unwrap();
      }
      await updateProfile({ ...values, countryCode }).unwrap();
      onSaved?.();
    })()
  );
  const hasUnsavedChanges =
    (formState.isDirty || photo !== undefined) && !submission.isRunning;

  return { control, photo, setPhoto, hasUnsavedChanges, submission };
}
