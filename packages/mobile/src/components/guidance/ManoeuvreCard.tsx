// The next manoeuvre with its distance and road, or else what guidance is waiting for.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import {
  formatInstruction,
  formatShortInstruction,
} from '../../helpers/guidance/instructionText';
import { useFormatters } from '../../hooks/common/useFormatters';
import {
  selectGuidancePhase,
  type GuidancePhase,
} from '../../store/guidance/guidancePhase';
import {
  selectNextStep,
  selectOffsetMeters,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { sizes } from '../../theme/tokens';
import { Icon, type IconGlyph } from '../common/Icon';
import { INSTRUCTION_SYMBOL_SIZE, InstructionCard } from './InstructionCard';
import { ManoeuvreIcon } from './ManoeuvreIcon';

interface ManoeuvreCardProps {
  destinationName: string;
}

/** The other phases show a spinner. */
const PHASE_ICONS: Partial<Record<GuidancePhase, IconGlyph>> = {
  arrived: CircleCheck,
  joining: Route,
  noRoute: RouteOff,
  offRoute: RouteOff,
};

export function ManoeuvreCard({
  destinationName,
}: ManoeuvreCardProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDistance } = useFormatters();
  const phase = useAppSelector(selectGuidancePhase);
  const step = useAppSelector(selectNextStep);
  const offsetMeters = useAppSelector(selectOffsetMeters);

  if (phase !== 'onRoute') {
    const glyph = PHASE_ICONS[phase];
    return (
      <InstructionCard
        symbol={
          glyph ? (
            <Icon glyph={glyph} color="onFill" size={sizes.touchTarget} />
          ) : (
            <ActivityIndicator size="large" color={palette.onFill} />
          )
        }
        headline={t(`guidance.statuses.${phase}`)}
        headlineVariant="screenTitle"
        detail={destinationName}
      />
    );
  }
  if (!step) {
    return null;
  }

  const distance = formatDistance(
    Math.max(0, step.offsetMeters - offsetMeters)
  );
  return (
    <InstructionCard
      symbol={<ManoeuvreIcon step={step} size={INSTRUCTION_SYMBOL_SIZE} />}
      headline={distance}
      headlineVariant="headline"
      detail={
        step.type === 'arrive'
          ? destinationName
          : formatShortInstruction(step, t)
      }
      accessibilityLabel={`${distance}, ${formatInstruction(step, t)}`}
    />
  );
}
