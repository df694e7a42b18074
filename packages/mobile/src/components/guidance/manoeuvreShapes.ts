// The arrow of each manoeuvre, on a 48 × 48 grid. Arrows are drawn turning right, and flipped to turn left.

import type { Step } from '../../helpers/guidance/guidedRoute';
import { getTurnSide } from '../../helpers/guidance/instructionText';
import type { ManoeuvreModifier } from '../../services/api/generatedApi';

interface ManoeuvreShape {
  path: string;
  /** Where the arrowhead starts, and its direction in degrees clockwise from up. */
  head: { x: number; y: number; angle: number };
  /** The roads that are not taken. */
  fadedPath?: string;
}

export const SHAPE_SIZE = 48;

const CENTER = SHAPE_SIZE / 2;
const CIRCLE_RADIUS = 9;
const CIRCLE_EXIT_RADIUS = 14;
/** A sharper exit would be drawn over the entry. */
const MAX_EXIT_ANGLE = 130;

const STRAIGHT = { path: 'M24 43V15', head: { x: 24, y: 15, angle: 0 } };
const SLIGHT_TURN = {
  path: 'M17 43V31a10 10 0 0 1 3-7l9-9',
  head: { x: 29, y: 15, angle: 45 },
};
const TURN = {
  path: 'M12 43V26a9 9 0 0 1 9-9h11',
  head: { x: 32, y: 17, angle: 90 },
};
const SHARP_TURN = {
  path: 'M12 43V13a3 3 0 0 1 5-2l15 15',
  head: { x: 32, y: 26, angle: 135 },
};
const U_TURN = {
  path: 'M12 43V18a10 10 0 0 1 20 0v10',
  head: { x: 32, y: 28, angle: 180 },
};
const FORK = {
  path: 'M24 43V32a10 10 0 0 1 3-7l7-7',
  head: { x: 34, y: 18, angle: 45 },
  fadedPath: 'M24 32a10 10 0 0 0-3-7L9 13',
};
const RAMP = { ...SLIGHT_TURN, fadedPath: 'M17 31V6' };
const MERGE = {
  path: 'M12 43v-3c0-9 16-10 16-20v-5',
  head: { x: 28, y: 15, angle: 0 },
  fadedPath: 'M28 43V20',
};

const TURN_SHAPES: Record<ManoeuvreModifier, ManoeuvreShape> = {
  straight: STRAIGHT,
  slight_left: SLIGHT_TURN,
  slight_right: SLIGHT_TURN,
  left: TURN,
  right: TURN,
  sharp_left: SHARP_TURN,
  sharp_right: SHARP_TURN,
  uturn: U_TURN,
};

function isRoundabout({ type }: Step): boolean {
  return type === 'roundabout' || type === 'exit_roundabout';
}

export function isShapeFlipped(step: Step): boolean {
  if (isRoundabout(step)) {
    return step.drivingSide === 'left';
  }
  return step.modifier === 'uturn'
    ? step.drivingSide === 'right'
    : getTurnSide(step.modifier) === 'left';
}

/** Traffic enters from the bottom and circles anticlockwise. */
function buildRoundaboutShape(turnAngle: number): ManoeuvreShape {
  // The angle is wrapped into (-210, 150], since turning back is a full circle.
  const wrappedAngle = 150 - ((870 - turnAngle) % 360);
  const angle = Math.max(
    -MAX_EXIT_ANGLE,
    Math.min(MAX_EXIT_ANGLE, wrappedAngle)
  );
  const radians = (angle * Math.PI) / 180;
  const locateRadius = (radius: number): { x: number; y: number } => ({
    x: CENTER + radius * Math.sin(radians),
    y: CENTER - radius * Math.cos(radians),
  });
  const exit = locateRadius(CIRCLE_RADIUS);
  const head = locateRadius(CIRCLE_EXIT_RADIUS);
  const largeArcFlag = angle < 0 ? 1 : 0;
  return {
    path: `M24 44V33A9 9 0 ${largeArcFlag} 0 ${exit.x} ${exit.y}L${head.x} ${head.y}`,
    head: { ...head, angle },
    fadedPath: 'M24 33a9 9 0 0 0 0-18a9 9 0 0 0 0 18',
  };
}

export function getManoeuvreShape(step: Step): ManoeuvreShape {
  const { type, modifier, turnAngle = 0 } = step;
  if (isRoundabout(step)) {
    return buildRoundaboutShape(isShapeFlipped(step) ? -turnAngle : turnAngle);
  }
  const turnShape = TURN_SHAPES[modifier ?? 'straight'];
  if (getTurnSide(modifier) === undefined) {
    return turnShape;
  }
  switch (type) {
    case 'fork':
      return FORK;
    case 'merge':
      return MERGE;
    case 'off_ramp':
      return RAMP;
    default:
      return turnShape;
  }
}
