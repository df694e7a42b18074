// The reports along the guided route, on the map.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveReports } from '../../hooks/guidance/useActiveReports';
import { MapMarker } from '../map/MapMarker';
import { RoadReportIcon } from './RoadReportIcon';

const MARKER_SIZE = 36;

export function RoadReportMarkers(): ReactElement[] {
  const { t } = useTranslation();

  return useActiveReports().map(report => (
    <MapMarker
      key={report.id}
      point={report}
      accessibilityLabel={t(`reports.types.${report.type}`)}
    >
      <RoadReportIcon type={report.type} size={MARKER_SIZE} />
    </MapMarker>
  ));
}
