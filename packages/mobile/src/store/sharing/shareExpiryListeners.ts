// Ends shares on the phone at `endsAt`, offline too, and warns their owner beforehand.
import { buildLink } from '../../config/links';
import { MINUTE_MS } from '../../config/time';
import {
  generatedApi,
  type OwnShareResponse,
} from '../../services/api/generatedApi';
import {
  getServerTimeMs,
  selectClockOffsetMs,
  selectIsForeground,
} from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectVisibleShares } from '../positions/positionSelectors';
import { selectTranslator } from '../preferences/preferenceSelectors';
import { selectOpenShares, selectSendingShares } from './sharingSelectors';

const EXPIRY_WARNING_LEAD_MS = 5 * MINUTE_MS;

const { invalidateTags, updateQueryData } = generatedApi.util;

export function startShareExpiryListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  const { localNotifications } = context.device;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let warnedShareIds: string[] = [];

  function removeExpiredShares(): void {
    const nowMs = getServerTimeMs(getState());
    const isOpen = (share: { endsAt: string }): boolean =>
      Date.parse(share.endsAt) > nowMs;
    dispatch(
      updateQueryData('listOwnShares', undefined, shares =>
        shares.filter(isOpen)
      )
    );
    dispatch(
      updateQueryData('listVisibleShares', undefined, shares =>
        shares.filter(isOpen)
      )
    );
    dispatch(invalidateTags(['outings']));
    scheduleNextExpiry();
  }

  function scheduleNextExpiry(): void {
    const state = getState();
    const shares = [...selectOpenShares(state), ...selectVisibleShares(state)];
    clearTimeout(expiryTimer);
    if (shares.length > 0) {
      const endTimeMs = Math.min(
        ...shares.map(share => Date.parse(share.endsAt))
      );
      expiryTimer = setTimeout(
        removeExpiredShares,
        endTimeMs - getServerTimeMs(state)
      );
    }
  }

  async function scheduleWarning(share: OwnShareResponse): Promise<void> {
    const t = selectTranslator(getState());
    const timeMs =
      Date.parse(share.endsAt) -
      EXPIRY_WARNING_LEAD_MS -
      selectClockOffsetMs(getState());
    if (timeMs > Date.now()) {
      await localNotifications.scheduleNotification(
        {
          id: share.id,
          channel: 'updates',
          title: t('sharing.expiryWarningTitle'),
          body: t('sharing.expiryWarningBody'),
          url: buildLink('shares'),
          action: { name: 'extendShare', resourceId: share.id },
        },
        new Date(timeMs)
      );
    }
  }

  function updateWarnings(shares: OwnShareResponse[]): Promise<unknown> {
    const closedIds = warnedShareIds.filter(
      id => !shares.some(share => share.id === id)
    );
    warnedShareIds = shares.map(share => share.id);
    return Promise.all([
      ...closedIds.map(id => localNotifications.cancelNotification(id)),
      ...shares
        .filter(share => share.shareMode !== 'trip')
        .map(scheduleWarning),
    ]);
  }

  context.watchState(selectOpenShares, scheduleNextExpiry);
  context.watchState(selectVisibleShares, scheduleNextExpiry);
  context.watchState(selectClockOffsetMs, scheduleNextExpiry);
  // Timers do not advance while the app is suspended.
  context.watchState(selectIsForeground, scheduleNextExpiry);
  context.watchState(selectSendingShares, updateWarnings);
  context.addCleanup(() => clearTimeout(expiryTimer));
}
