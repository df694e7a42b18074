// The photo, name and phone fields of the profile form.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PHONE_LENGTH } from '../../config/limits';
import { useDevice } from '../../context/DeviceContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import type { ProfileForm } from '../../hooks/profile/useProfileForm';
import { useSession } from '../../hooks/session/useSession';
import { hasErrorCode } from '../../services/api/apiError';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { FormField } from '../common/FormField';

interface ProfileFieldsProps {
  form: ProfileForm;
}

const AVATAR_SIZE = 96;

export function ProfileFields({ form }: ProfileFieldsProps): ReactElement {
  const { control, photo, setPhoto, submission } = form;
  const { t } = useTranslation();
  const { profile } = useSession();
  const { photoPicker } = useDevice();
  const photoSelection = useAsyncAction(async () => {
    const pickedPhoto = await photoPicker.pickPhoto();
    if (pickedPhoto) {
      setPhoto(pickedPhoto);
    }
  });
  const photoUrl = photo === undefined ? profile.photoUrl : null;
  const hasPhoto = Boolean(photo ?? photoUrl);
  const isPhoneRefused = hasErrorCode(submission.error, 'invalid_phone');

  return (
    <>
      <View style={styles.photo}>
        <Avatar
          user={{ ...profile, photoUrl }}
          previewUri={photo?.uri}
          size={AVATAR_SIZE}
        />
        <View style={styles.photoActions}>
          <Button
            label={t(hasPhoto ? 'auth.changePhoto' : 'auth.addPhoto')}
            variant="plain"
            isCompact
            onPress={photoSelection.run}
          />
          {hasPhoto && (
            <Button
              label={t('auth.removePhoto')}
              variant="plain"
              isCompact
              onPress={() => setPhoto(null)}
            />
          )}
        </View>
      </View>
      <ErrorNotice
        error={
          photoSelection.error ??
          (isPhoneRefused ? undefined : submission.error)
        }
      />
      <FormField
        control={control}
        name="displayName"
        label={t('auth.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormField
        control={control}
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        errorMessage={isPhoneRefused ? t('errors.invalid_phone') : undefined}
        autoComplete="tel"
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
        direction="ltr"
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center' },
  photoActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
