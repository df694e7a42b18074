// Speaks guidance: prompts, changes of route and the arrival.

import {
  describeDeparture,
  describePrompt,
} from '../../helpers/guidance/instructionText';
import { selectIsOffline } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import {
  selectTranslator,
  selectUnits,
} from '../preferences/preferenceSelectors';
import { speakGuidance } from '../voice/speechThunks';
import {
  selectGuidedRoute,
  selectRouteProgress,
  selectRouteStatus,
} from './guidanceSelectors';
import { guidanceEnded, routeAdopted } from './guidanceSlice';

export function startSpeechListeners(context: ListenerContext): void {
  const { device, dispatch, getState } = context;

  context.onAction(routeAdopted.match, ({ payload: { reason } }) => {
    const t = selectTranslator(getState());
    const route = selectGuidedRoute(getState());
    if (reason === 'traffic') {
      dispatch(speakGuidance(t('guidance.prompts.fasterRoute')));
    } else if (route && (reason === 'start' || route.travelMode === 'walk')) {
      dispatch(speakGuidance(describeDeparture(route, t)));
    }
  });

  context.watchState(
    state => selectRouteProgress(state)?.prompt,
    prompt => {
      const state = getState();
      const route = selectGuidedRoute(state);
      // A prompt that was restored from a checkpoint has the status `joining`.
      if (prompt && route && selectRouteStatus(state) === 'onRoute') {
        dispatch(
          speakGuidance(
            describePrompt(
              prompt,
              route,
              selectTranslator(state),
              selectUnits(state)
            )
          )
        );
      }
    }
  );

  context.watchState(selectRouteStatus, status => {
    const t = selectTranslator(getState());
    if (status === 'arrived') {
      dispatch(speakGuidance(t('guidance.statuses.arrived')));
    } else if (status === 'offRoute') {
      const promptName = selectIsOffline(getState())
        ? 'offRouteOffline'
        : 'rerouting';
      dispatch(speakGuidance(t(`guidance.prompts.${promptName}`)));
    }
  });

  context.onAction(guidanceEnded.match, () => device.speech.stopSpeaking());
}
