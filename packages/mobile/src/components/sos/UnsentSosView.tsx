// The SOS screen after the countdown, until the server confirms the SOS.
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, type ApiError } from '../../services/api/apiError';
import { selectIsOffline } from '../../store/connection/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { ScreenLayout } from '../common/ScreenLayout';
import { EmergencyActions } from './EmergencyActions';
import { SosHeadline } from './SosHeadline';

interface UnsentSosViewProps {
  error: ApiError | null;
  onCancel(): void;
}

export function UnsentSosView({
  error,
  onCancel,
}: UnsentSosViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFailed = useAppSelector(selectIsOffline) || error !== null;
  return (
    <ScreenLayout
      title={t('sos.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <EmergencyActions isEmphasized />
          <Button label={t('sos.cancel')} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <SosHeadline
        icon={hasFailed ? CloudOff : CloudUpload}
        tone="warning"
        title={t(hasFailed ? 'sos.unsent.title' : 'sos.unsent.sending')}
        detail={t('sos.unsent.retryHint')}
      />
      {!hasErrorCode(error, 'network_error') && <ErrorNotice error={error} />}
      {hasFailed && <AppText>{t('sos.unsent.alternatives')}</AppText>}
    </ScreenLayout>
  );
}
