// The remaining time, over the remaining distance and the arrival time.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SECOND_MS } from '../../config/time';
import { getLengthMeters } from '../../helpers/guidance/routeLine';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import {
  selectGuidedRoute,
  selectOffsetMeters,
  selectRemainingSeconds,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../common/AppText';

export function TripSummary(): ReactElement | null {
  const { t, formatters, nowMs } = useWordingContext();
  const route = useAppSelector(selectGuidedRoute);
  const offsetMeters = useAppSelector(selectOffsetMeters);
  const remainingSeconds = useAppSelector(selectRemainingSeconds);

  if (!route || remainingSeconds === null) {
    return null;
  }

  const duration = formatters.formatTravelTime(remainingSeconds);
  const distance = formatters.formatDistance(
    getLengthMeters(route.line) - offsetMeters
  );
  const time = formatters.formatClockTime(nowMs + remainingSeconds * SECOND_MS);
  return (
    <View
      accessible
      aria-label={t('guidance.summary', { duration, distance, time })}
    >
      <AppText variant="headline" isCentered>
        {duration}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t('guidance.distanceAndTime', { distance, time })}
      </AppText>
    </View>
  );
}
