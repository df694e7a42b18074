// Asks "Still there?" about the report that the driver has just passed.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findReportToConfirm } from '../../helpers/guidance/routeReports';
import { useActiveReports } from '../../hooks/guidance/useActiveReports';
import { selectIsOffline } from '../../store/connection/connectionSlice';
import {
  selectIsTracking,
  selectOffsetMeters,
} from '../../store/guidance/guidanceSelectors';
import { voteOnReport } from '../../store/guidance/reportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FloatingCard } from '../map/FloatingCard';
import { RoadReportIcon } from './RoadReportIcon';

export function ReportVoteCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canVote = useAppSelector(
    state => selectIsTracking(state) && !selectIsOffline(state)
  );
  const offsetMeters = useAppSelector(selectOffsetMeters);
  const answeredIds = useAppSelector(state => state.guidance.answeredReportIds);
  const unansweredReports = useActiveReports().filter(
    ({ id }) => !answeredIds.includes(id)
  );
  const report = findReportToConfirm(unansweredReports, offsetMeters);

  if (!report || !canVote) {
    return null;
  }

  return (
    <FloatingCard aria-live="polite" style={styles.card}>
      <RoadReportIcon type={report.type} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <AppText variant="button">{t('reports.stillThere')}</AppText>
        <AppText variant="secondary">
          {t(`reports.types.${report.type}`)}
        </AppText>
      </View>
      <Button
        label={t('reports.deny')}
        variant="secondary"
        style={styles.button}
        onPress={() => dispatch(voteOnReport(report.id, false))}
      />
      <Button
        label={t('reports.confirm')}
        style={styles.button}
        onPress={() => dispatch(voteOnReport(report.id, true))}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  button: {
    minHeight: sizes.drivingTouchTarget,
    minWidth: sizes.drivingTouchTarget + spacing.sm,
  },
});
