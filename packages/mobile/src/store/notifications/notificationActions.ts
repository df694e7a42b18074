// What each button of a notification does.
import { generatedApi } from '../../services/api/generatedApi';
import type { NotificationAction } from '../../services/device/notificationTypes';
import { takeErrandFromNotification } from '../errands/errandThunks';
import { guidanceEnded } from '../guidance/guidanceSlice';
import { shareStopped } from '../sharing/sharingSlice';
import { extendShare } from '../sharing/sharingThunks';
import { acknowledgeSos } from '../sos/sosThunks';
import { endTransitTrip } from '../transit/transitThunks';
import type { AppThunk } from '../types';

/** A thunk rejects on failure, and a new notification then tells the user. */
export const NOTIFICATION_ACTIONS: Record<
  NotificationAction,
  (resourceId: string) => AppThunk<unknown>
> = {
  acceptInvitation: outingId => dispatch =>
    dispatch(
      generatedApi.endpoints.answerInvitation.initiate(
        {
          outingId,
          answerRequest: { isAccepted: true },
        },
        { track: false }
      )
    ).unwrap(),
  endGuidance: () => dispatch => dispatch(guidanceEnded()),
  endTransitTrip,
  acknowledgeSos,
  extendShare,
  stopSharing: shareId => dispatch => dispatch(shareStopped(shareId)),
  takeErrand: takeErrandFromNotification,
};
