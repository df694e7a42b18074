// Four large tiles. One tap files a report at the place where the picker was opened.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ROAD_REPORT_TYPES } from '../../config/roadReports';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { hasErrorCode } from '../../services/api/apiError';
import type { RoadReportType } from '../../services/api/generatedApi';
import type { DirectedPoint } from '../../store/guidance/guidanceSelectors';
import { fileReport } from '../../store/guidance/reportThunks';
import { useAppDispatch } from '../../store/hooks';
import { speakGuidance } from '../../store/voice/speechThunks';
import { replyChanged } from '../../store/voice/voiceSlice';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ErrorNotice } from '../common/ErrorNotice';
import { ModalSheet } from '../common/ModalSheet';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { RoadReportIcon } from './RoadReportIcon';

interface RoadReportPickerProps {
  point: DirectedPoint;
  onClose(): void;
}

export function RoadReportPicker({
  point,
  onClose,
}: RoadReportPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const [selectedType, setSelectedType] = useState<RoadReportType>();
  const filing = useAsyncAction(async (type: RoadReportType) => {
    setSelectedType(type);
    await dispatch(fileReport(type, point));
    const confirmation = t(`reports.confirmations.${type}`);
    dispatch(speakGuidance(confirmation));
    dispatch(replyChanged(confirmation));
    onClose();
  });

  return (
    <ModalSheet title={t('reports.pickerTitle')} onClose={onClose}>
      {hasErrorCode(filing.error, 'rate_limited') ? (
        <Notice tone="danger" message={t('reports.rateLimited')} />
      ) : (
        <ErrorNotice error={filing.error} />
      )}
      <View style={styles.grid}>
        {ROAD_REPORT_TYPES.map(type => (
          <Touchable
            key={type}
            disabled={filing.isRunning}
            onPress={() => filing.run(type)}
            style={styles.tile}
          >
            {filing.isRunning && type === selectedType ? (
              <ActivityIndicator size="large" style={styles.spinner} />
            ) : (
              <RoadReportIcon type={type} size={sizes.drivingTouchTarget} />
            )}
            <AppText variant="button" isCentered>
              {t(`reports.types.${type}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ModalSheet>
  );
}

const createStyles = defineStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: palette.field,
  },
  spinner: { height: sizes.drivingTouchTarget },
}));
