// Deletes the account once the user has typed the confirmation word. A parent first reassigns or deletes each child.
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DetailLine } from '../../components/common/DetailLine';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TextField } from '../../components/common/TextField';
import { RemainingChildren } from '../../components/settings/RemainingChildren';
import { normalizePhrase } from '../../helpers/text';
import { useOwnChildren } from '../../hooks/children/useOwnChildren';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/session/sessionThunks';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { circles, pendingApprovals } = useOwnChildren();
  const [typedWord, setTypedWord] = useState('');
  const deletion = useAsyncAction(() => dispatch(deleteAccount()));
  const word = t('settings.deletion.word');
  const title = t('settings.deletion.title');

  if (circles.length > 0 || pendingApprovals.length > 0) {
    return (
      <ScreenLayout title={title} onBack={navigation.goBack}>
        <RemainingChildren
          circles={circles}
          pendingApprovals={pendingApprovals}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={deletion.error} />
          <TextField
            label={t('settings.deletion.wordLabel', { word })}
            value={typedWord}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={setTypedWord}
          />
          <Button
            label={t('settings.deletion.confirm')}
            variant="destructive"
            isDisabled={normalizePhrase(typedWord) !== normalizePhrase(word)}
            isLoading={deletion.isRunning}
            onPress={deletion.run}
          />
        </>
      }
    >
      <AppText role="heading" variant="sheetTitle">
        {t('settings.deletion.warning')}
      </AppText>
      <DetailLine
        icon={MessageCircleOff}
        color="text"
        text={t('settings.deletion.erased')}
      />
      <DetailLine
        icon={UserX}
        color="text"
        text={t('settings.deletion.anonymised', {
          name: t('common.deletedUser'),
        })}
      />
      <DetailLine
        icon={Users}
        color="text"
        text={t('settings.deletion.circles')}
      />
    </ScreenLayout>
  );
}
