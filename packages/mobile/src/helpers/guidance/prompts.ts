// Decides when a manoeuvre is announced: the faster the travel, the earlier.

import { getItem } from '../lists';
import type { GuidedRoute, GuidedTravelMode } from './guidedRoute';

/** In the order in which they fall due. Each is spoken at most once for a step. */
const PROMPT_STAGES = ['continue', 'early', 'prepare', 'now'] as const;

type PromptStage = (typeof PROMPT_STAGES)[number];

export interface Prompt {
  stepIndex: number;
  stage: PromptStage;
  distanceMeters: number;
  /** More than 1 when further steps follow too closely to wait for their own prompt. */
  stepCount: number;
}

interface PromptPosition {
  stepIndex: number;
  offsetMeters: number;
  speedMps: number | null;
}

const LEAD_SECONDS = { early: 80, prepare: 30, now: 7 };
const MIN_LEAD_METERS: Record<GuidedTravelMode, typeof LEAD_SECONDS> = {
  drive: { early: 1000, prepare: 200, now: 60 },
  walk: { early: 300, prepare: 80, now: 25 },
};
const ASSUMED_SPEEDS_MPS: Record<GuidedTravelMode, number> = {
  drive: 14,
  walk: 1.4,
};
/** About the time to speak one prompt and take it in. */
const PROMPT_SPACING_SECONDS = 8;
const MAX_STEPS_PER_PROMPT = 3;

function computeLeadMeters(
  stage: keyof typeof LEAD_SECONDS,
  travelMode: GuidedTravelMode,
  speedMps: number
): number {
  return Math.max(
    MIN_LEAD_METERS[travelMode][stage],
    LEAD_SECONDS[stage] * speedMps
  );
}

function findStage(
  distanceMeters: number,
  travelMode: GuidedTravelMode,
  speedMps: number
): PromptStage {
  const reachedStage = (['now', 'prepare', 'early'] as const).find(
    stage => distanceMeters <= computeLeadMeters(stage, travelMode, speedMps)
  );
  return reachedStage ?? 'continue';
}

function countCloseSteps(
  { steps, travelMode }: GuidedRoute,
  stepIndex: number,
  speedMps: number
): number {
  const endOffsetMeters =
    getItem(steps, stepIndex).offsetMeters +
    computeLeadMeters('now', travelMode, speedMps);
  return steps
    .slice(stepIndex, stepIndex + MAX_STEPS_PER_PROMPT)
    .filter(step => step.offsetMeters <= endOffsetMeters).length;
}

function isRepetition(
  lastPrompt: Prompt,
  stage: PromptStage,
  distanceMeters: number
): boolean {
  // The two are worded alike, and speeding up can make one fall due right after the other.
  if (lastPrompt.stage === 'early' && stage === 'prepare') {
    return distanceMeters > lastPrompt.distanceMeters / 2;
  }
  return (
    PROMPT_STAGES.indexOf(lastPrompt.stage) >= PROMPT_STAGES.indexOf(stage)
  );
}

/** Returns null unless a prompt later than `lastPrompt` is due. */
export function findDuePrompt(
  route: GuidedRoute,
  position: PromptPosition,
  lastPrompt: Prompt | null
): Prompt | null {
  const { steps, travelMode } = route;
  const { stepIndex } = position;
  const speedMps = position.speedMps ?? ASSUMED_SPEEDS_MPS[travelMode];
  const distanceMeters =
    getItem(steps, stepIndex).offsetMeters - position.offsetMeters;
  const stage = findStage(distanceMeters, travelMode, speedMps);

  const isSpoken =
    lastPrompt?.stepIndex === stepIndex &&
    isRepetition(lastPrompt, stage, distanceMeters);
  const isNextStageImminent =
    findStage(
      distanceMeters - speedMps * PROMPT_SPACING_SECONDS,
      travelMode,
      speedMps
    ) !== stage;
  if (isSpoken || isNextStageImminent) {
    return null;
  }
  const stepCount =
    stage === 'now' ? countCloseSteps(route, stepIndex, speedMps) : 1;
  return { stepIndex, stage, distanceMeters, stepCount };
}
