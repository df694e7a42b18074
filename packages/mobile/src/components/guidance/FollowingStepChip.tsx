// The manoeuvre after the next one, when it follows closely.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { formatInstruction } from '../../helpers/guidance/instructionText';
import {
  selectFollowingStep,
  selectNextStep,
  selectRouteStatus,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../map/FloatingCard';
import { ManoeuvreIcon } from './ManoeuvreIcon';

const MAX_GAP_METERS = 300;
const ICON_SIZE = 28;

export function FollowingStepChip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const status = useAppSelector(selectRouteStatus);
  const nextStep = useAppSelector(selectNextStep);
  const step = useAppSelector(selectFollowingStep);

  if (
    status !== 'onRoute' ||
    !nextStep ||
    !step ||
    step.offsetMeters - nextStep.offsetMeters > MAX_GAP_METERS
  ) {
    return null;
  }

  return (
    <FloatingCard
      accessible
      aria-label={`${t('guidance.then')}: ${formatInstruction(step, t)}`}
      style={styles.chip}
    >
      <AppText variant="button" color="onFill">
        {t('guidance.then')}
      </AppText>
      <ManoeuvreIcon step={step} size={ICON_SIZE} />
    </FloatingCard>
  );
}

const createStyles = defineStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: palette.deepAccentFill,
  },
}));
