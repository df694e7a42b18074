// Carries out each voice command, and builds its reply.

import { SECOND_MS } from '../../config/time';
import {
  buildDirectConversationId,
  buildOutingConversationId,
} from '../../helpers/chat/conversationIds';
import { describeApiError } from '../../helpers/formatting/describeError';
import { describeDuration } from '../../helpers/guidance/spokenMeasures';
import { findCurrentOuting } from '../../helpers/outings/currentOuting';
import { computeProgress } from '../../helpers/outings/participantProgress';
import { findParticipant } from '../../helpers/outings/participants';
import type { VoiceCommand } from '../../helpers/voiceCommands/parseVoiceCommand';
import type { ApiError } from '../../services/api/apiError';
import type {
  OutingResponse,
  RoadReportType,
} from '../../services/api/generatedApi';
import { queueMessage } from '../chat/outboxThunks';
import {
  getServerTimeMs,
  selectIsOffline,
} from '../connection/connectionSlice';
import {
  selectGuidedOuting,
  selectIsGuiding,
  selectRemainingSeconds,
} from '../guidance/guidanceSelectors';
import { fileReport, readReportPoint } from '../guidance/reportThunks';
import { selectOutingsQuery } from '../outings/outingSelectors';
import {
  selectFormatters,
  selectTranslator,
} from '../preferences/preferenceSelectors';
import { selectUserId } from '../session/sessionSelectors';
import { settingsChanged } from '../settings/settingsSlice';
import { selectOutingShare } from '../sharing/sharingSelectors';
import type { AppThunk, RootState } from '../types';

function findAddressedOuting(state: RootState): OutingResponse | undefined {
  const outings = selectOutingsQuery(state).data ?? [];
  return (
    selectGuidedOuting(state) ??
    findCurrentOuting(
      outings,
      selectUserId(state) ?? '',
      getServerTimeMs(state)
    )
  );
}

/** Without guidance, this is the estimate that the outing's card shows, while it is fresh. */
function findRemainingSeconds(state: RootState): number | null {
  if (selectIsGuiding(state)) {
    return selectRemainingSeconds(state);
  }
  const outing = findAddressedOuting(state);
  const participant =
    outing && findParticipant(outing, selectUserId(state) ?? '');
  const progress =
    participant && computeProgress(participant, getServerTimeMs(state));
  return progress?.phase === 'estimated' ? progress.remainingSeconds : null;
}

function describeRemainingTime(state: RootState): string {
  const t = selectTranslator(state);
  const remainingSeconds = findRemainingSeconds(state);
  if (remainingSeconds === null) {
    return t('voice.noEstimate');
  }
  return t('voice.remainingTime', {
    duration: describeDuration(remainingSeconds, t),
    time: selectFormatters(state).formatClockTime(
      getServerTimeMs(state) + remainingSeconds * SECOND_MS
    ),
  });
}

/** A home trip has no chat, so its group is its audience. */
function listGroupConversationIds(
  state: RootState,
  outing: OutingResponse
): string[] {
  if (!outing.isHomeTrip) {
    return [buildOutingConversationId(outing.id)];
  }
  const audience = selectOutingShare(state, outing.id)?.audience ?? [];
  return audience.map(viewerId =>
    buildDirectConversationId(outing.organiserId, viewerId)
  );
}

function sendLateMessage(): AppThunk<string> {
  return (dispatch, getState) => {
    const state = getState();
    const t = selectTranslator(state);
    const outing = findAddressedOuting(state);
    const conversationIds = outing
      ? listGroupConversationIds(state, outing)
      : [];
    if (!outing || conversationIds.length === 0) {
      return t('voice.noOuting');
    }
    for (const conversationId of conversationIds) {
      dispatch(queueMessage({ conversationId, text: t('voice.lateMessage') }));
    }
    return t(
      selectIsOffline(state)
        ? 'voice.lateMessageQueued'
        : 'voice.lateMessageSent',
      { title: outing.title }
    );
  };
}

function fileReportHere(type: RoadReportType): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const t = selectTranslator(getState());
    const point = await dispatch(readReportPoint());
    if (point === null) {
      return t('reports.noLocation');
    }
    return dispatch(fileReport(type, point)).then(
      () => t(`reports.confirmations.${type}`),
      (error: ApiError) =>
        error.code === 'rate_limited'
          ? t('reports.rateLimited')
          : t('reports.notSent', {
              reason: describeApiError(error, t, selectFormatters(getState())),
            })
    );
  };
}

/** Resolves to the reply, also when the command fails. */
export function runVoiceCommand(
  command: VoiceCommand
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    switch (command.name) {
      case 'fileReport':
        return dispatch(fileReportHere(command.reportType));
      case 'sendLateMessage':
        return dispatch(sendLateMessage());
      case 'tellRemainingTime':
        return describeRemainingTime(getState());
      case 'muteAlerts':
      case 'unmuteAlerts': {
        const reportAlerts = command.name === 'unmuteAlerts';
        dispatch(settingsChanged({ reportAlerts }));
        return selectTranslator(getState())(
          reportAlerts ? 'voice.alertsUnmuted' : 'voice.alertsMuted'
        );
      }
    }
  };
}
