// The nearest report ahead and its distance. It shows while alerts are muted too.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listUpcomingReports } from '../../helpers/guidance/routeReports';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useActiveReports } from '../../hooks/guidance/useActiveReports';
import {
  selectIsTracking,
  selectOffsetMeters,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../map/FloatingCard';
import { RoadReportIcon } from './RoadReportIcon';

export function UpcomingReportChip(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isTracking = useAppSelector(selectIsTracking);
  const offsetMeters = useAppSelector(selectOffsetMeters);
  const [report] = listUpcomingReports(useActiveReports(), offsetMeters);

  if (!report || !isTracking) {
    return null;
  }

  return (
    <FloatingCard accessible style={styles.chip}>
      <RoadReportIcon type={report.type} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <AppText variant="sheetTitle">
          {formatDistance(report.offsetMeters - offsetMeters)}
        </AppText>
        <AppText variant="row">{t(`reports.types.${report.type}`)}</AppText>
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
