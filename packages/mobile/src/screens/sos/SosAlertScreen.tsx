// A received SOS: the alert while it is active, then how it ended.
import CircleOff from 'lucide-react-native/icons/circle-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ActiveSosAlertView } from '../../components/sos/ActiveSosAlertView';
import { describeSosEnd } from '../../helpers/sos/sosText';
import { getDisplayName } from '../../helpers/users';
import { useOwnPoint } from '../../hooks/location/useOwnPoint';
import type { ScreenProps } from '../../navigation/routeParams';
import { useListSosEventsQuery } from '../../services/api/generatedApi';

export function SosAlertScreen({
  navigation,
  route,
}: ScreenProps<'SosAlert'>): ReactElement {
  const { t } = useTranslation();
  const sosQuery = useListSosEventsQuery();
  const sos = sosQuery.data?.find(({ id }) => id === route.params.sosId);
  // Reads the fix that the own marker shows.
  useOwnPoint();

  if (sos?.state === 'active') {
    return <ActiveSosAlertView sos={sos} onBack={navigation.goBack} />;
  }

  // A notification can name an SOS that the cached list does not hold yet.
  const isOutcomeKnown =
    sos !== undefined || (!sosQuery.isFetching && !sosQuery.isError);
  return (
    <ScreenLayout title={t('sos.title')} onBack={navigation.goBack}>
      <QueryState
        query={isOutcomeKnown ? sosQuery : { ...sosQuery, data: undefined }}
      >
        {() =>
          sos ? (
            <EmptyState
              icon={ShieldCheck}
              title={describeSosEnd(sos, getDisplayName(sos.user, t), t)}
              hint={t('sos.ended.hint')}
            />
          ) : (
            <EmptyState
              icon={CircleOff}
              title={t('sos.alert.missingTitle')}
              hint={t('sos.alert.missingHint')}
            />
          )
        }
      </QueryState>
    </ScreenLayout>
  );
}
