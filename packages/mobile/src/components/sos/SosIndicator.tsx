// A red bar for each SOS that is active or unsent, which opens it.
import { useNavigation, useRoute } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../helpers/users';
import { useSession } from '../../hooks/session/useSession';
import { useAppSelector } from '../../store/hooks';
import {
  selectActiveSosEvents,
  selectOwnActiveSos,
  selectUnsentSos,
} from '../../store/sos/sosSelectors';
import { IndicatorBar } from '../common/IndicatorBar';

export function SosIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const displayedSosId = 'sosId' in params ? params.sosId : undefined;
  const { userId } = useSession();
  const unsentSos = useAppSelector(selectUnsentSos);
  const ownSos = useAppSelector(selectOwnActiveSos);
  const receivedSosEvents = useAppSelector(selectActiveSosEvents).filter(
    sos => sos.userId !== userId && sos.id !== displayedSosId
  );
  return (
    <>
      {(unsentSos || ownSos) && (
        <IndicatorBar
          icon={Siren}
          isEmergency
          title={t(unsentSos ? 'sos.indicator.unsent' : 'sos.indicator.own')}
          onPress={() => navigation.navigate('Sos')}
        />
      )}
      {receivedSosEvents.map(({ id, user }) => (
        <IndicatorBar
          key={id}
          icon={Siren}
          isEmergency
          title={t('sos.alert.title', { name: getDisplayName(user, t) })}
          onPress={() => navigation.navigate('SosAlert', { sosId: id })}
        />
      ))}
    </>
  );
}
