// Describes manoeuvres, for the screen and for speech.

import type { TFunction } from 'i18next';
import type {
  Manoeuvre,
  ManoeuvreModifier,
  Units,
} from '../../services/api/generatedApi';
import { getItem } from '../lists';
import type { GuidedRoute } from './guidedRoute';
import type { Prompt } from './prompts';
import { locateOffset } from './routeLine';
import { describeDistance } from './spokenMeasures';

const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
] as const;
const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export function getTurnSide(
  modifier: ManoeuvreModifier | null
): 'left' | 'right' | undefined {
  return (['left', 'right'] as const).find(side => modifier?.endsWith(side));
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "turn left" */
function describeAction(
  { type, modifier, roundaboutExit }: Manoeuvre,
  t: TFunction
): string {
  const side = getTurnSide(modifier);
  switch (type) {
    case 'arrive':
      return t(`guidance.actions.arrive.${side ?? 'straight'}`);
    case 'roundabout': {
      const ordinal = ORDINALS[(roundaboutExit ?? 0) - 1];
      return ordinal
        ? t('guidance.actions.roundabout', {
            ordinal: t(`guidance.ordinals.${ordinal}`),
          })
        : t('guidance.actions.enterRoundabout');
    }
    case 'exit_roundabout':
      return t('guidance.actions.exitRoundabout');
    case 'fork':
    case 'merge':
    case 'on_ramp':
    case 'off_ramp':
      return t(`guidance.actions.${type}.${side ?? 'straight'}`);
    default:
      return t(`guidance.actions.turn.${modifier ?? 'straight'}`);
  }
}

/** "turn left onto Mill Street" */
function describeInstruction(manoeuvre: Manoeuvre, t: TFunction): string {
  const action = describeAction(manoeuvre, t);
  return manoeuvre.roadName === null ||
    manoeuvre.type === 'arrive' ||
    manoeuvre.modifier === 'uturn'
    ? action
    : t('guidance.actionOntoRoad', { action, road: manoeuvre.roadName });
}

/** What is written beside the arrow: "Mill Street", "Exit 2 · A48" or, without a road name, "Turn left". */
export function formatShortInstruction(
  manoeuvre: Manoeuvre,
  t: TFunction
): string {
  const { roadName, roundaboutExit } = manoeuvre;
  const exit =
    roundaboutExit && t('guidance.exitNumber', { number: roundaboutExit });
  return (
    [exit, roadName].filter(Boolean).join(' · ') ||
    capitalizeText(describeAction(manoeuvre, t))
  );
}

/** "Turn left onto Mill Street" */
export function formatInstruction(manoeuvre: Manoeuvre, t: TFunction): string {
  return capitalizeText(describeInstruction(manoeuvre, t));
}

/** "Head north on Mill Street" */
export function describeDeparture(
  { line, firstRoadName }: GuidedRoute,
  t: TFunction
): string {
  const sectorIndex = Math.round(
    (locateOffset(line, 0).bearing / 360) * COMPASS_POINTS.length
  );
  const direction = t(
    `guidance.directions.${getItem(COMPASS_POINTS, sectorIndex % COMPASS_POINTS.length)}`
  );
  return firstRoadName === null
    ? t('guidance.prompts.depart', { direction })
    : t('guidance.prompts.departOnRoad', { direction, road: firstRoadName });
}

export function describePrompt(
  { stepIndex, stepCount, stage, distanceMeters }: Prompt,
  { steps }: GuidedRoute,
  t: TFunction,
  units: Units
): string {
  const step = getItem(steps, stepIndex);
  if (stage === 'now') {
    const closeActions = steps
      .slice(stepIndex + 1, stepIndex + stepCount)
      // The instruction for a roundabout already names its exit.
      .filter(closeStep => closeStep.type !== 'exit_roundabout')
      .map(closeStep => describeAction(closeStep, t));
    return [formatInstruction(step, t), ...closeActions].reduce(
      (first, second) => t('guidance.prompts.then', { first, second })
    );
  }
  const distance = describeDistance(distanceMeters, t, units);
  if (stage === 'continue') {
    return t('guidance.prompts.continue', { distance });
  }
  return step.type === 'arrive'
    ? t('guidance.prompts.arriveInDistance', { distance })
    : t('guidance.prompts.inDistance', {
        distance,
        instruction: describeInstruction(step, t),
      });
}
