// Converts between an outing and the form that creates or edits it.
import { MAX_TITLE_LENGTH } from '../../config/limits';
import { MINUTE_MS } from '../../config/time';
import type {
  OutingDetails,
  OutingKind,
  OutingResponse,
} from '../../services/api/generatedApi';
import type { GeoPoint } from '../geo';
import {
  buildSharingWindow,
  DEFAULT_SHARING_WINDOW,
  type SharingWindow,
} from '../sharing/sharingWindow';
import { truncateText } from '../text';
import { getDestinationPoint } from './participants';

export interface Destination {
  name: string;
  point: GeoPoint;
}

export interface OutingDraft {
  destination: Destination;
  /** Empty stands for the destination's name. */
  title: string;
  kind: OutingKind;
  startAt: string;
  sharingWindow: SharingWindow;
}

const DEFAULT_LEAD_TIME_MS = 30 * MINUTE_MS;
const START_TIME_STEP_MS = 15 * MINUTE_MS;

export function createOutingDraft(
  destination: Destination,
  nowMs: number
): OutingDraft {
  const startTimeMs =
    Math.ceil((nowMs + DEFAULT_LEAD_TIME_MS) / START_TIME_STEP_MS) *
    START_TIME_STEP_MS;
  return {
    destination,
    title: '',
    kind: 'meetup',
    startAt: new Date(startTimeMs).toISOString(),
    sharingWindow: DEFAULT_SHARING_WINDOW,
  };
}

export function convertToDraft(outing: OutingResponse): OutingDraft {
  return {
    destination: { name: outing.destName, point: getDestinationPoint(outing) },
    title: outing.title === outing.destName ? '' : outing.title,
    kind: outing.kind,
    startAt: outing.startAt,
    sharingWindow: buildSharingWindow(
      outing.shareMode,
      outing.startAt,
      outing.shareUntil
    ),
  };
}

export function convertToOutingDetails(draft: OutingDraft): OutingDetails {
  const { destination, title, kind, startAt, sharingWindow } = draft;
  const shareEnd = new Date(
    Date.parse(startAt) + sharingWindow.customMinutes * MINUTE_MS
  );
  return {
    title: title.trim() || truncateText(destination.name, MAX_TITLE_LENGTH),
    kind,
    destLat: destination.point.lat,
    destLng: destination.point.lng,
    destName: destination.name,
    startAt,
    shareMode: sharingWindow.shareMode,
    shareUntil:
      sharingWindow.shareMode === 'custom' ? shareEnd.toISOString() : null,
  };
}
