// Opens the report picker for the place that the driver is passing.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectGuidedPoint,
  type DirectedPoint,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { FloatingButton } from '../map/FloatingButton';
import { RoadReportPicker } from './RoadReportPicker';

export function RoadReportButton(): ReactElement {
  const { t } = useTranslation();
  const currentPoint = useAppSelector(selectGuidedPoint);
  const [reportPoint, setReportPoint] = useState<DirectedPoint | null>(null);
  const handleClose = useCallback(() => setReportPoint(null), []);

  return (
    <>
      {currentPoint && (
        <FloatingButton
          icon={TriangleAlert}
          iconColor="warning"
          label={t('reports.report')}
          onPress={() => setReportPoint(currentPoint)}
        />
      )}
      {reportPoint && (
        <RoadReportPicker point={reportPoint} onClose={handleClose} />
      )}
    </>
  );
}
