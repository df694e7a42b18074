// The current speed, in the user's units.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { METERS_PER_MILE } from '../../helpers/formatting/formatters';
import { selectRouteProgress } from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/preferences/preferenceSelectors';
import { radii, sizes } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../map/FloatingCard';

const UNITS_PER_MPS = { km: 3.6, mi: 3600 / METERS_PER_MILE };

export function SpeedBadge(): ReactElement | null {
  const { t } = useTranslation();
  const units = useAppSelector(selectUnits);
  const speedMps = useAppSelector(state =>
    state.guidance.hasLostSignal
      ? null
      : selectRouteProgress(state)?.fix?.speedMps
  );

  if (speedMps == null) {
    return null;
  }

  return (
    <FloatingCard accessible style={styles.badge}>
      <AppText variant="screenTitle">
        {Math.round(speedMps * UNITS_PER_MPS[units])}
      </AppText>
      <AppText variant="detail">{t(`guidance.speedUnits.${units}`)}</AppText>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.drivingTouchTarget,
    minHeight: sizes.drivingTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: radii.circle,
  },
});
