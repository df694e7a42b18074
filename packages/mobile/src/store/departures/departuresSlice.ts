// The user's travel mode and departure reminder for each outing. Both stay on this phone.

import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { DepartureReminder } from '../../helpers/outings/departureReminder';
import { generatedApi, type TravelMode } from '../../services/api/generatedApi';

interface DeparturesState {
  reminders: EntityState<DepartureReminder, string>;
  /** By outing id. */
  travelModes: Record<string, TravelMode>;
  /** The default for an outing that has no travel mode yet. */
  lastTravelMode: TravelMode | null;
}

const reminderAdapter = createEntityAdapter({
  selectId: (reminder: DepartureReminder) => reminder.request.outingId,
});

const initialState: DeparturesState = {
  reminders: reminderAdapter.getInitialState(),
  travelModes: {},
  lastTravelMode: null,
};

const departuresSlice = createSlice({
  name: 'departures',
  initialState,
  reducers: {
    travelModeChosen(
      state,
      { payload }: PayloadAction<{ outingId: string; travelMode: TravelMode }>
    ) {
      state.travelModes[payload.outingId] = payload.travelMode;
      state.lastTravelMode = payload.travelMode;
    },
    reminderComputed(state, { payload }: PayloadAction<DepartureReminder>) {
      const { outingId, travelMode } = payload.request;
      reminderAdapter.setOne(state.reminders, payload);
      // A later choice for another outing must not move this reminder.
      state.travelModes[outingId] = travelMode;
    },
    reminderRemoved(state, action: PayloadAction<string>) {
      reminderAdapter.removeOne(state.reminders, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      generatedApi.endpoints.listOutings.matchFulfilled,
      (state, { payload: outings }) => {
        state.travelModes = Object.fromEntries(
          Object.entries(state.travelModes).filter(([outingId]) =>
            outings.some(({ id }) => id === outingId)
          )
        );
      }
    );
  },
});

export const departuresReducer = departuresSlice.reducer;
export const { travelModeChosen, reminderComputed, reminderRemoved } =
  departuresSlice.actions;
