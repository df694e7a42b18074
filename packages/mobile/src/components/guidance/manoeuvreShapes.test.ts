import { buildManoeuvre } from '../../../dev/factories/routes';
import type { Step } from '../../helpers/guidance/guidedRoute';
import { getManoeuvreShape, isShapeFlipped } from './manoeuvreShapes';

test.each<[Partial<Step>, number]>([
  [{ modifier: 'right' }, 90],
  [{ modifier: 'sharp_left' }, -135],
  [{ modifier: 'uturn', drivingSide: 'right' }, -180],
  [{ modifier: 'uturn', drivingSide: 'left' }, 180],
  [{ type: 'roundabout', turnAngle: -270, drivingSide: 'right' }, 90],
  [{ type: 'roundabout', turnAngle: 90, drivingSide: 'left' }, 90],
  [{ type: 'roundabout', turnAngle: 175, drivingSide: 'right' }, -130],
])('the arrow of %j points at %d degrees', (overrides, expectedAngle) => {
  const step = { ...buildManoeuvre(), offsetMeters: 0, ...overrides };

  const { angle } = getManoeuvreShape(step).head;

  expect(isShapeFlipped(step) ? -angle : angle).toBe(expectedAngle);
});
