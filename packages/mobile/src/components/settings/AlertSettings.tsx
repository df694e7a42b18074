// The settings that decide how a notification or an SOS reaches the user.
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/session/useSession';
import { useStayReachable } from '../../hooks/sos/useStayReachable';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { QuietModeRow } from '../sos/QuietModeRow';
import { StayReachableRow } from '../sos/StayReachableRow';
import { SettingSwitchRow } from './SettingSwitchRow';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const stayReachable = useStayReachable();
  return (
    <Section title={t('settings.alerts')}>
      <PermissionNotice name="notifications" />
      <RowGroup>
        {profile.email !== null && (
          <SettingSwitchRow
            name="emailNotifications"
            icon={Mail}
            title={t('settings.emailNotifications')}
            subtitle={t('settings.emailNotificationsHint')}
          />
        )}
        {stayReachable.isAvailable && <StayReachableRow />}
        <QuietModeRow />
        <ListRow
          icon={Siren}
          title={t('sos.check.title')}
          onPress={() => navigation.navigate('SosDeliveryCheck')}
        />
      </RowGroup>
    </Section>
  );
}
