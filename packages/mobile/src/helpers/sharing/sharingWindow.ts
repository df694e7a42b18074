// How long a share lasts, as the forms hold it.
import { MINUTE_MS } from '../../config/time';
import { MAX_SHARE_MINUTES, MIN_SHARE_MINUTES } from '../../config/limits';
import type { ShareMode } from '../../services/api/generatedApi';

export interface SharingWindow {
  shareMode: ShareMode;
  /** Applies only while `shareMode` is custom. */
  customMinutes: number;
}

export const DEFAULT_SHARING_WINDOW: SharingWindow = {
  shareMode: 'trip',
  customMinutes: 30,
};

export function buildSharingWindow(
  shareMode: ShareMode,
  startsAt: string,
  endsAt: string | null
): SharingWindow {
  if (shareMode !== 'custom' || endsAt === null) {
    return { ...DEFAULT_SHARING_WINDOW, shareMode };
  }
  const minutes = Math.round(
    (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS
  );
  return {
    shareMode,
    customMinutes: Math.min(
      MAX_SHARE_MINUTES,
      Math.max(MIN_SHARE_MINUTES, minutes)
    ),
  };
}
