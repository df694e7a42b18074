// Speaks one alert for each road report that comes within the alert distance.

import { isAnyOf } from '@reduxjs/toolkit';
import {
  listActiveReports,
  listUpcomingReports,
} from '../../helpers/guidance/routeReports';
import { describeDistance } from '../../helpers/guidance/spokenMeasures';
import { getServerTimeMs } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import {
  selectSettings,
  selectTranslator,
  selectUnits,
} from '../preferences/preferenceSelectors';
import { speakText } from '../voice/speechThunks';
import {
  selectOffsetMeters,
  selectRouteReports,
  selectRouteStatus,
} from './guidanceSelectors';
import {
  conditionsRefreshed,
  progressChanged,
  reportAlerted,
} from './guidanceSlice';

export function startReportAlertListeners({
  dispatch,
  getState,
  onAction,
}: ListenerContext): void {
  function speakDueAlerts(): void {
    const state = getState();
    if (
      selectRouteStatus(state) !== 'onRoute' ||
      selectSettings(state)?.reportAlerts === false
    ) {
      return;
    }
    const t = selectTranslator(state);
    const offsetMeters = selectOffsetMeters(state);
    const activeReports = listActiveReports(
      selectRouteReports(state),
      getServerTimeMs(state)
    );
    const dueReports = listUpcomingReports(activeReports, offsetMeters).filter(
      ({ id }) => !state.guidance.alertedReportIds.includes(id)
    );
    for (const report of dueReports) {
      const distance = describeDistance(
        report.offsetMeters - offsetMeters,
        t,
        selectUnits(state)
      );
      dispatch(reportAlerted(report.id));
      dispatch(speakText(t(`reports.alerts.${report.type}`, { distance })));
    }
  }

  onAction(isAnyOf(progressChanged, conditionsRefreshed), speakDueAlerts);
}
