// Relates road reports to a position on the route.

import type {
  RoadReportResponse,
  RouteReport,
} from '../../services/api/generatedApi';
import { isSameDirection, listProjections, type RouteLine } from './routeLine';

const ALERT_DISTANCE_METERS = 500;
const VOTE_DISTANCE_METERS = 300;
/** Wider than the distance within which the server puts a report on a route. */
const NEAR_ROUTE_METERS = 60;

export function listActiveReports(
  reports: RouteReport[],
  nowMs: number
): RouteReport[] {
  return reports.filter(report => Date.parse(report.expiresAt) > nowMs);
}

/** Returns the reports within the alert distance ahead, nearest first. */
export function listUpcomingReports(
  reports: RouteReport[],
  offsetMeters: number
): RouteReport[] {
  return reports.filter(
    report =>
      report.offsetMeters > offsetMeters &&
      report.offsetMeters - offsetMeters <= ALERT_DISTANCE_METERS
  );
}

/** Returns a report that the driver has just passed and has not voted on. */
export function findReportToConfirm(
  reports: RouteReport[],
  offsetMeters: number
): RouteReport | undefined {
  return reports.find(
    report =>
      !report.hasVoted &&
      report.offsetMeters <= offsetMeters &&
      offsetMeters - report.offsetMeters <= VOTE_DISTANCE_METERS
  );
}

export function isNearRemainingRoute(
  report: RoadReportResponse,
  line: RouteLine,
  offsetMeters: number
): boolean {
  return listProjections(line, report, offsetMeters, Infinity).some(
    ({ distanceMeters, bearing }) =>
      distanceMeters <= NEAR_ROUTE_METERS &&
      isSameDirection(bearing, report.heading)
  );
}
