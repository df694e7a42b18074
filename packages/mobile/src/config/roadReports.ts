// The types of road report. A phrase that names several is taken for the first.

import type { RoadReportType } from '../services/api/generatedApi';

export const ROAD_REPORT_TYPES: RoadReportType[] = [
  'crash',
  'police',
  'stopped_vehicle',
  'hazard',
];
