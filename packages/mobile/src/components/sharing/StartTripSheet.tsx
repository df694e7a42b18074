// Start my trip: the travel mode, the duration and the audience, prefilled.
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDestinationPoint } from '../../helpers/outings/participants';
import { buildAudienceOptions } from '../../helpers/sharing/audience';
import { buildSharingWindow } from '../../helpers/sharing/sharingWindow';
import {
  buildTransitTarget,
  computeItinerarySeconds,
} from '../../helpers/transit/transitTrip';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useOwnPoint } from '../../hooks/location/useOwnPoint';
import { useSession } from '../../hooks/session/useSession';
import { useItinerarySearch } from '../../hooks/transit/useItinerarySearch';
import {
  useGetTravelTimesQuery,
  type OutingResponse,
} from '../../services/api/generatedApi';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { selectTravelMode } from '../../store/departures/departureSelectors';
import { travelModeChosen } from '../../store/departures/departuresSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startTrip } from '../../store/sharing/sharingThunks';
import { selectHasTransitTrip } from '../../store/transit/transitSelectors';
import { ModalSheet } from '../common/ModalSheet';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SubmitButton } from '../common/SubmitButton';
import { UserPills } from '../contacts/UserPills';
import { ItineraryPicker } from '../transit/ItineraryPicker';
import { SharingWindowPicker } from './SharingWindowPicker';
import { TravelModeSelector } from './TravelModeSelector';

interface StartTripSheetProps {
  outing: OutingResponse;
  onClose(): void;
}

export function StartTripSheet({
  outing,
  onClose,
}: StartTripSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile } = useSession();
  const { getRequestId } = useRequestId();
  const { candidates, defaultIds } = buildAudienceOptions(
    outing,
    useAppSelector(selectCirclePeers),
    profile
  );

  const [travelMode, setTravelMode] = useState(
    useAppSelector(state => selectTravelMode(state, outing))
  );
  const [sharingWindow, setSharingWindow] = useState(
    buildSharingWindow(outing.shareMode, outing.startAt, outing.shareUntil)
  );
  const [audience, setAudience] = useState(defaultIds);

  const origin = useOwnPoint();
  const { data: travelTimes } = useGetTravelTimesQuery(
    origin ? { origin, destination: getDestinationPoint(outing) } : skipToken
  );

  const transitTarget = buildTransitTarget(outing);
  const search = useItinerarySearch(origin, transitTarget);
  const itinerary = search.selectedItinerary;
  const hasTransitTrip = useAppSelector(state =>
    selectHasTransitTrip(state, transitTarget)
  );
  const needsItinerary = travelMode === 'transit' && !hasTransitTrip;

  const start = useAsyncAction(async () => {
    const trip = { outingId: outing.id, travelMode, sharingWindow, audience };
    await dispatch(startTrip({ ...trip, id: getRequestId(trip) }));
    dispatch(travelModeChosen({ outingId: outing.id, travelMode }));
    onClose();
    if (needsItinerary) {
      search.followItinerary();
    }
  });

  return (
    <ModalSheet
      title={t('sharing.startTrip')}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('sharing.startSharing')}

          isDisabled={needsItinerary && !itinerary}
          action={start}
        />
      }
    >
      <TravelModeSelector
        travelSeconds={{
          drive: travelTimes?.driveSeconds,
          transit: itinerary && computeItinerarySeconds(itinerary),
          walk: travelTimes?.walkSeconds,
        }}
        value={travelMode}
        onChange={setTravelMode}
      />
      {needsItinerary && (
        <ItineraryPicker search={search} onWalk={() => setTravelMode('walk')} />
      )}
      {travelMode === 'transit' && hasTransitTrip && (
        <Notice tone="neutral" message={t('transit.currentItineraryKept')} />
      )}
      <Section title={t('sharing.window')}>
        <SharingWindowPicker
          value={sharingWindow}
          onChange={setSharingWindow}
        />
      </Section>
      <Section
        title={t('sharing.audience')}
        hint={t(
          candidates.length > 0 ? 'sharing.audienceHint' : 'sharing.noAudience'
        )}
      >
        <UserPills
          users={candidates}
          selectedIds={audience}
          onChange={setAudience}
        />
      </Section>
    </ModalSheet>
  );
}
