// Reads the quiet mode setting, and reports this phone's readiness to each delivery check, again after a fix.
import { isTransientError } from '../../services/api/apiError';
import {
  generatedApi,
  type SosReadiness,
} from '../../services/api/generatedApi';
import { selectIsForeground } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectIsSessionActive } from '../session/sessionSelectors';
import {
  deliveryCheckFinished,
  deliveryCheckReceived,
  quietModeBypassChecked,
  readinessReported,
  selectSosReadiness,
} from './sosReadinessSlice';

const { reportSosReadiness } = generatedApi.endpoints;

export function startSosReadinessListeners(context: ListenerContext): void {
  const { device, dispatch, getState, push } = context;

  async function checkQuietModeBypass(): Promise<void> {
    dispatch(
      quietModeBypassChecked(
        await device.localNotifications.canBypassQuietMode()
      )
    );
  }

  async function sendReport(
    checkId: string,
    readiness: SosReadiness
  ): Promise<void> {
    const { error } = await dispatch(
      reportSosReadiness.initiate(
        { checkId, sosReadinessRequest: { readiness } },
        { track: false }
      )
    );
    // The server keeps the best report, and refuses one for an expired check.
    const isFinal = error ? !isTransientError(error) : readiness === 'ready';
    if (isFinal) {
      dispatch(deliveryCheckFinished(checkId));
    } else if (!error) {
      dispatch(readinessReported({ checkId, readiness }));
    }
  }

  async function sendChangedReports(): Promise<void> {
    const state = getState();
    const readiness = selectSosReadiness(state);
    if (readiness === null || state.connection.socketStatus !== 'ready') {
      return;
    }
    for (const { id, reportedReadiness } of state.sosReadiness.openChecks) {
      if (readiness !== reportedReadiness) {
        await sendReport(id, readiness);
      }
    }
  }

  context.watchState(selectIsForeground, checkQuietModeBypass);
  context.watchState(selectIsSessionActive, checkQuietModeBypass);
  context.watchState(
    state => state.permissions.notifications,
    checkQuietModeBypass
  );

  context.watchState(selectSosReadiness, sendChangedReports);
  context.watchState(
    state => state.connection.socketStatus,
    sendChangedReports
  );
  context.onAction(deliveryCheckReceived.match, sendChangedReports);
  context.addCleanup(
    push.onMessage(({ content }) => {
      if (content.type === 'sos_delivery_check') {
        dispatch(deliveryCheckReceived(content.checkId));
      }
    })
  );
}
