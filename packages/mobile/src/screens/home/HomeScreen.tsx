// Home: a map of the people who are sharing, under a sheet of outings.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryState } from '../../components/common/QueryState';
import { HomeTripButton } from '../../components/destinations/HomeTripButton';
import { MapSheetLayout } from '../../components/map/MapSheetLayout';
import { OwnPositionMarker } from '../../components/map/OwnPositionMarker';
import { OutingList } from '../../components/outings/OutingList';
import { LocationNotices } from '../../components/permissions/LocationNotices';
import { SettingsButton } from '../../components/settings/SettingsButton';
import { ShareMarker } from '../../components/sharing/ShareMarker';
import { VisibleTripSection } from '../../components/sharing/VisibleTripSection';
import { SosButton } from '../../components/sos/SosButton';
import { TransitTripCard } from '../../components/transit/TransitTripCard';
import { VoiceCommandButton } from '../../components/voice/VoiceCommandButton';
import { VoiceReplyCard } from '../../components/voice/VoiceReplyCard';
import { keepLatestSharePerUser } from '../../helpers/sharing/visibleShare';
import { useOwnPoint } from '../../hooks/location/useOwnPoint';
import { useListOutingsQuery } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleShares } from '../../store/positions/positionSelectors';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const outingsQuery = useListOutingsQuery();
  const shares = keepLatestSharePerUser(useAppSelector(selectVisibleShares));
  // Reads the fix that the own marker shows.
  useOwnPoint();

  return (
    <MapSheetLayout
      focus={{ userIds: shares.map(share => share.user.id) }}
      mapContent={
        <>
          <OwnPositionMarker />
          {shares.map(share => (
            <ShareMarker key={share.user.id} share={share} />
          ))}
        </>
      }
      floatingActions={
        <>
          <VoiceReplyCard />
          <VoiceCommandButton />
          <SosButton onPress={() => navigation.navigate('Sos')} />
        </>
      }
      topBar={
        <>
          <SettingsButton
            onPress={() => navigation.navigate('AccountSettings')}
          />
          <HomeTripButton />
        </>
      }
    >
      <LocationNotices />
      <TransitTripCard />
      <VisibleTripSection scope="circle" />
      <QueryState query={outingsQuery}>
        {outings => (
          <OutingList
            outings={outings}
            onCreate={() => navigation.navigate('NewOuting')}
            onSelect={outingId => navigation.navigate('Outing', { outingId })}
          />
        )}
      </QueryState>
      <VisibleTripSection scope="ownOutings" />
    </MapSheetLayout>
  );
}
