// What the rider does next, in large type: the next stop and the stops that remain.

import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildInstruction } from '../../helpers/transit/instructions';
import { getLeg } from '../../helpers/transit/progress';
import type { TransitTrip } from '../../helpers/transit/transitTrip';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import {
  selectTransitFormatters,
  selectTransitProgress,
  selectTransitSummary,
} from '../../store/transit/transitSelectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';
import { VEHICLE_ICONS } from './vehicleIcons';

interface InstructionHeadlineProps {
  trip: TransitTrip;
}

export function InstructionHeadline({
  trip,
}: InstructionHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const progress = useAppSelector(selectTransitProgress);
  const formatters = useAppSelector(selectTransitFormatters);
  useAnnouncement(useAppSelector(selectTransitSummary)?.title);

  if (progress.disruption) {
    return (
      <View style={styles.headline}>
        <View style={styles.texts}>
          <AppText role="heading" variant="screenTitle">
            {t(`transit.disruptions.${progress.disruption}`)}
          </AppText>
          <AppText variant="row" color="secondaryText">
            {t('transit.disruptionHint')}
          </AppText>
        </View>
        <IconTile glyph={TriangleAlert} tone="warning" />
      </View>
    );
  }

  const { type, placeName, detail } = buildInstruction(
    trip,
    progress,
    t,
    formatters
  );
  const leg = getLeg(trip.legs, progress.legIndex);
  const legIcon =
    leg.kind === 'ride'
      ? VEHICLE_ICONS[leg.vehicleType]
      : TRAVEL_MODE_ICONS.walk;
  const isAlighting = type === 'alightNext' || type === 'alightNow';
  const tone = isAlighting ? 'warning' : 'accent';

  return (
    <View style={styles.headline}>
      <View style={styles.texts}>
        <AppText variant="row" color={tone}>
          {t(`transit.instructions.${type}.label`)}
        </AppText>
        <AppText role="heading" variant="headline">
          {placeName}
        </AppText>
        <AppText variant="row" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <IconTile glyph={isAlighting ? BellRing : legIcon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
