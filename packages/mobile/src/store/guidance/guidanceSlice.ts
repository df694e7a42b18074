// The trip under guidance, its route and the progress along it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import type { GeoPoint } from '../../helpers/geo';
import type {
  Directions,
  GuidedTravelMode,
} from '../../helpers/guidance/guidedRoute';
import {
  createProgress,
  type ProgressCheckpoint,
  type RouteProgress,
} from '../../helpers/guidance/routeProgress';
import type {
  RoadReportResponse,
  RouteConditions,
  RoutePlan,
} from '../../services/api/generatedApi';

export interface GuidedTrip {
  /** The outing or the SOS that `destination` comes from. */
  source: { type: 'outing' | 'sos'; id: string };
  destination: GeoPoint;
  destinationName: string;
  travelMode: GuidedTravelMode;
}

export type PlanningReason =
  'start' | 'offRoute' | 'traffic' | 'destinationMoved';

interface AdoptedRoute {
  plan: RoutePlan;
  destination: GeoPoint;
  /** The timestamp of the fix that the route starts at. */
  startTimeMs: number;
  reason: PlanningReason;
}

interface GuidanceState {
  trip: GuidedTrip | null;
  directions: Directions | null;
  conditions: RouteConditions | null;
  checkpoint: ProgressCheckpoint | null;
  alertedReportIds: string[];
  answeredReportIds: string[];
  progress: RouteProgress | null;
  hasLiveTraffic: boolean;
  hasLostSignal: boolean;
  isPlanning: boolean;
  planningError: unknown;
}

/** What guidance resumes from after a restart. The other fields change with each fix or request. */
export const STORED_GUIDANCE_FIELDS: (keyof GuidanceState)[] = [
  'trip',
  'directions',
  'conditions',
  'checkpoint',
  'alertedReportIds',
  'answeredReportIds',
];

const initialState: GuidanceState = {
  trip: null,
  directions: null,
  conditions: null,
  checkpoint: null,
  alertedReportIds: [],
  answeredReportIds: [],
  progress: null,
  hasLiveTraffic: false,
  hasLostSignal: false,
  isPlanning: false,
  planningError: undefined,
};

/** The destination of such a trip is another user's position, which is never stored. */
export const omitSosGuidance = createTransform<unknown, unknown, GuidanceState>(
  (value, field, { trip }) =>
    trip?.source.type === 'sos' ? initialState[field] : value,
  null,
  { whitelist: STORED_GUIDANCE_FIELDS }
);

const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    guidanceStarted: (_state, action: PayloadAction<GuidedTrip>) => ({
      ...initialState,
      trip: action.payload,
    }),
    guidanceEnded: () => initialState,
    planningStarted(state) {
      state.isPlanning = true;
    },
    /** The payload is the error of a failed request. */
    planningEnded(state, action: PayloadAction<unknown>) {
      state.isPlanning = false;
      state.planningError = action.payload;
    },
    planningRetried(state) {
      state.planningError = undefined;
    },
    routeAdopted(state, action: PayloadAction<AdoptedRoute>) {
      const { conditions, ...directions } = action.payload.plan;
      state.trip &&= { ...state.trip, destination: action.payload.destination };
      state.directions = directions;
      state.conditions = conditions;
      state.hasLiveTraffic = true;
      state.checkpoint = {
        offsetMeters: 0,
        matchTimeMs: action.payload.startTimeMs,
        prompt: null,
      };
      state.progress = createProgress(state.checkpoint);
    },
    progressChanged(
      state,
      { payload: progress }: PayloadAction<RouteProgress>
    ) {
      state.progress = progress;
      state.hasLostSignal = false;
    },
    arrivalConfirmed(state) {
      if (state.progress) {
        state.progress.status = 'arrived';
      }
    },
    checkpointSaved(state) {
      if (state.progress) {
        const { offsetMeters, matchTimeMs, prompt, status } = state.progress;
        state.checkpoint =
          status === 'arrived' ? null : { offsetMeters, matchTimeMs, prompt };
      }
    },
    signalLost(state) {
      state.hasLostSignal = true;
    },
    conditionsRefreshed(state, action: PayloadAction<RouteConditions>) {
      state.conditions = action.payload;
      state.hasLiveTraffic = true;
    },
    liveTrafficLost(state) {
      state.hasLiveTraffic = false;
    },
    reportChanged(state, { payload }: PayloadAction<RoadReportResponse>) {
      const report = state.conditions?.reports.find(
        ({ id }) => id === payload.id
      );
      if (report) {
        Object.assign(report, payload);
      }
    },
    reportAlerted(state, action: PayloadAction<string>) {
      state.alertedReportIds.push(action.payload);
    },
    reportAnswered(state, action: PayloadAction<string>) {
      state.answeredReportIds.push(action.payload);
    },
  },
});

export const guidanceReducer = guidanceSlice.reducer;
export const {
  guidanceStarted,
  guidanceEnded,
  planningStarted,
  planningEnded,
  planningRetried,
  routeAdopted,
  progressChanged,
  arrivalConfirmed,
  checkpointSaved,
  signalLost,
  conditionsRefreshed,
  liveTrafficLost,
  reportChanged,
  reportAlerted,
  reportAnswered,
} = guidanceSlice.actions;
