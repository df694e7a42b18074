// Binary search in a list that is ordered by distance along a route.

import { getItem } from '../lists';

/** Returns the index of the first item beyond `offsetMeters`, or else of the last item. */
export function findNextIndex(
  items: { offsetMeters: number }[],
  offsetMeters: number
): number {
  let lowIndex = 0;
  let highIndex = items.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getItem(items, middleIndex).offsetMeters > offsetMeters) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** Returns the items on both sides of `offsetMeters`, and how far it lies from `start` to `end`. */
export function findInterval<Item extends { offsetMeters: number }>(
  items: Item[],
  offsetMeters: number
): { start: Item; end: Item; fraction: number } {
  const endIndex = findNextIndex(items, offsetMeters);
  const end = getItem(items, endIndex);
  const start = items[endIndex - 1];
  if (!start || offsetMeters >= end.offsetMeters) {
    return { start: end, end, fraction: 1 };
  }
  return {
    start,
    end,
    fraction:
      (offsetMeters - start.offsetMeters) /
      (end.offsetMeters - start.offsetMeters),
  };
}
