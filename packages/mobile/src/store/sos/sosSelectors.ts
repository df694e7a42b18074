// Reads the SOS events that the user sent or received.
import { createSelector } from '@reduxjs/toolkit';
import {
  generatedApi,
  type SosResponse,
} from '../../services/api/generatedApi';
import { selectUserId } from '../session/sessionSelectors';
import type { RootState } from '../types';
import type { UnsentSos } from './sosSlice';

const selectSosQuery = generatedApi.endpoints.listSosEvents.select();

/** Undefined until the list has loaded. It holds positions, so it has no offline copy. */
export function selectSosEvents(state: RootState): SosResponse[] | undefined {
  return selectSosQuery(state).data;
}

/** Until the list has loaded, only the user's own SOS is known. */
const selectKnownSosEvents = createSelector(
  [selectSosEvents, (state: RootState) => state.sos.activeSos],
  (sosEvents, activeSos) => sosEvents ?? (activeSos ? [activeSos] : [])
);

/** An SOS that the user has ended counts as ended before the server knows. */
export const selectActiveSosEvents = createSelector(
  [selectKnownSosEvents, (state: RootState) => state.sos.unsentEnds],
  (sosEvents, unsentEnds) =>
    sosEvents.filter(
      sos =>
        sos.state === 'active' &&
        !unsentEnds.some(({ sosId }) => sosId === sos.id)
    )
);

export function selectOwnActiveSos(state: RootState): SosResponse | undefined {
  return selectActiveSosEvents(state).find(
    sos => sos.userId === selectUserId(state)
  );
}

export function selectUnsentSos(state: RootState): UnsentSos | null {
  return state.sos.unsentSos;
}

export function selectIsSosCountingDown(state: RootState): boolean {
  return (state.sos.unsentSos?.countdownSeconds ?? 0) > 0;
}

/** The id of the SOS whose countdown is over and that the server has not confirmed. */
export function selectQueuedSosId({ sos }: RootState): string | undefined {
  return sos.unsentSos?.countdownSeconds === 0 ? sos.unsentSos.id : undefined;
}

export function selectHasUnsentResolution({ sos }: RootState): boolean {
  return sos.unsentEnds.some(end => end.state === 'resolved');
}
