// Sends changed settings to the server, one request at a time, until it answers.

import { isTransientError } from '../../services/api/apiError';
import { generatedApi } from '../../services/api/generatedApi';
import { showBanner } from '../../services/banners';
import type { ListenerContext } from '../listenerContext';
import { retryPendingChanges } from '../pendingChangeRetries';
import { selectTranslator } from '../preferences/preferenceSelectors';
import { selectIsSessionActive } from '../session/sessionSelectors';
import type { RootState } from '../types';
import { settingsChanged, settingsRequestSettled } from './settingsSlice';

const { endpoints, util } = generatedApi;

function selectCanSendChanges(state: RootState): boolean {
  return (
    selectIsSessionActive(state) &&
    state.connection.hasNetwork &&
    Object.keys(state.settings.pendingChanges).length > 0
  );
}

export function startSettingsListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  let isSending = false;

  async function sendPendingChanges(): Promise<void> {
    if (isSending || !selectCanSendChanges(getState())) {
      return;
    }
    const changes = getState().settings.pendingChanges;
    isSending = true;
    const { error } = await dispatch(
      endpoints.updateSettings.initiate(changes, { track: false })
    );
    isSending = false;

    if (error && isTransientError(error)) {
      return;
    }
    if (error) {
      showBanner({ title: selectTranslator(getState())('settings.notSaved') });
    } else {
      dispatch(
        util.updateQueryData('getSettings', undefined, settings => ({
          ...settings,
          ...changes,
        }))
      );
    }
    dispatch(settingsRequestSettled(changes));
    await sendPendingChanges();
  }

  context.onAction(settingsChanged.match, sendPendingChanges);
  retryPendingChanges(context, selectCanSendChanges, sendPendingChanges);
}
