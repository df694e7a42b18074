// The phones that the user is signed in on.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { QueryState } from '../../components/common/QueryState';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { DeviceRow } from '../../components/settings/DeviceRow';
import { isolateLeftToRightText } from '../../helpers/formatting/bidirectionalText';
import { useSession } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routeParams';
import { useListSessionsQuery } from '../../services/api/generatedApi';

export function DevicesScreen({
  navigation,
}: ScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession().profile;
  const sessionsQuery = useListSessionsQuery();
  return (
    <ScreenLayout
      title={t('settings.devices.title')}
      onBack={navigation.goBack}
    >
      {email !== null && (
        <AppText color="secondaryText">
          {t('settings.devices.hint', { email: isolateLeftToRightText(email) })}
        </AppText>
      )}
      <QueryState query={sessionsQuery}>
        {sessions => (
          <RowGroup>
            {sessions.map(session => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </ScreenLayout>
  );
}
