// Distances and durations as they are said aloud: rounded, and without abbreviations.

import type { TFunction } from 'i18next';
import type { Units } from '../../services/api/generatedApi';
import { METERS_PER_FOOT, METERS_PER_MILE } from '../formatting/formatters';

const METERS_PER_KILOMETER = 1000;
const MAX_SPOKEN_FEET = 1000;
/** Below this many kilometres or miles, halves are spoken. */
const MAX_HALVED_VALUE = 2;
const MILE_FRACTIONS = ['quarterMile', 'halfMile', 'threeQuarterMile'] as const;

function roundToStep(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

function roundShortDistance(value: number): number {
  if (value < 100) {
    return roundToStep(value, 10);
  }
  return roundToStep(value, value < 300 ? 50 : 100);
}

function describeLongDistance(
  value: number,
  unit: 'kilometers' | 'miles',
  t: TFunction
): string {
  const roundedValue = roundToStep(value, value < MAX_HALVED_VALUE ? 0.5 : 1);
  const distance = t(`guidance.measures.${unit}`, {
    count: Math.floor(roundedValue),
  });
  return Number.isInteger(roundedValue)
    ? distance
    : t('guidance.measures.andAHalf', { distance });
}

function describeMetricDistance(meters: number, t: TFunction): string {
  const count = roundShortDistance(meters);
  return count < METERS_PER_KILOMETER
    ? t('guidance.measures.meters', { count })
    : describeLongDistance(meters / METERS_PER_KILOMETER, 'kilometers', t);
}

function describeImperialDistance(meters: number, t: TFunction): string {
  const count = roundShortDistance(meters / METERS_PER_FOOT);
  if (count <= MAX_SPOKEN_FEET) {
    return t('guidance.measures.feet', { count });
  }
  const miles = meters / METERS_PER_MILE;
  const fraction = MILE_FRACTIONS[Math.round(miles * 4) - 1];
  return fraction
    ? t(`guidance.measures.${fraction}`)
    : describeLongDistance(miles, 'miles', t);
}

export function describeDistance(
  meters: number,
  t: TFunction,
  units: Units
): string {
  return units === 'km'
    ? describeMetricDistance(meters, t)
    : describeImperialDistance(meters, t);
}

export function describeDuration(seconds: number, t: TFunction): string {
  const totalMinutes = roundToStep(seconds / 60, 1);
  const hours = t('guidance.measures.hours', {
    count: Math.floor(totalMinutes / 60),
  });
  const minutes = t('guidance.measures.minutes', { count: totalMinutes % 60 });
  if (totalMinutes < 60) {
    return minutes;
  }
  return totalMinutes % 60 === 0
    ? hours
    : t('guidance.measures.hoursAndMinutes', { hours, minutes });
}
