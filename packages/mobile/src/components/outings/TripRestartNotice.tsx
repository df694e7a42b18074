// Restarts, with one tap, a share that a change of destination stopped.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSharingWindow } from '../../helpers/sharing/sharingWindow';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useRequestId } from '../../hooks/common/useRequestId';
import type {
  OutingResponse,
  ShareSettings,
  TravelMode,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { startTrip } from '../../store/sharing/sharingThunks';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

interface TripRestartNoticeProps {
  outing: OutingResponse;
  share: ShareSettings;
  travelMode: TravelMode;
}

export function TripRestartNotice({
  outing,
  share,
  travelMode,
}: TripRestartNoticeProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getRequestId } = useRequestId();
  const restart = useAsyncAction(() =>
    dispatch(
      startTrip({
        id: getRequestId(share),
        outingId: outing.id,
        travelMode,
        sharingWindow: buildSharingWindow(
          share.shareMode,
          share.startsAt,
          share.endsAt
        ),
        audience: share.audience,
      })
    )
  );
  return (
    <>
      <Notice
        message={t('outings.tripInterrupted', { destName: outing.destName })}
        action={{ label: t('outings.restartTrip'), onPress: restart.run }}
      />
      <ErrorNotice error={restart.error} />
    </>
  );
}
