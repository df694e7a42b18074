// Reads the user's travel modes, and the meet-ups that need a departure reminder.

import { shallowEqual } from 'react-redux';

import {
  needsDepartureReminder,
  type DepartureReminder,
  type DepartureRequest,
} from '../../helpers/outings/departureReminder';
import {
  findParticipant,
  getDefaultTravelMode,
} from '../../helpers/outings/participants';
import type {
  OutingResponse,
  TravelMode,
} from '../../services/api/generatedApi';
import { selectOuting } from '../outings/outingSelectors';
import { selectProfile, selectUserId } from '../session/sessionSelectors';
import type { RootState } from '../types';

/** The mode of the running trip, or else the one that the user plans to take. */
export function selectTravelMode(
  state: RootState,
  outing: OutingResponse
): TravelMode {
  const profile = selectProfile(state);
  const participant = profile && findParticipant(outing, profile.id);
  if (participant?.status === 'on_the_way') {
    return participant.travelMode;
  }
  const { travelModes, lastTravelMode } = state.departures;
  return (
    travelModes[outing.id] ??
    lastTravelMode ??
    getDefaultTravelMode(profile?.role)
  );
}

/** Returns undefined for an outing that needs no reminder. */
export function buildDepartureRequest(
  state: RootState,
  outing: OutingResponse
): DepartureRequest | undefined {
  const userId = selectUserId(state);
  if (userId === undefined || !needsDepartureReminder(outing, userId)) {
    return undefined;
  }
  const { id: outingId, title, startAt, destLat, destLng } = outing;
  const travelMode = selectTravelMode(state, outing);
  return { outingId, title, startAt, destLat, destLng, travelMode };
}

export function selectIsRequestCurrent(
  state: RootState,
  request: DepartureRequest
): boolean {
  const outing = selectOuting(state, request.outingId);
  return shallowEqual(request, outing && buildDepartureRequest(state, outing));
}

export function selectDepartureReminder(
  state: RootState,
  outingId: string
): DepartureReminder | undefined {
  return state.departures.reminders.entities[outingId];
}
