// Shows a notification, or a banner inside the app when the system may not show one.
import { showBanner } from '../../services/banners';
import type { LocalNotification } from '../../services/device/notificationTypes';
import { selectIsForeground } from '../connection/connectionSlice';
import { linkReceived } from '../links/linksSlice';
import type { AppThunk } from '../types';

/** Resolves to false when the user could not be shown anything. */
export function presentNotification(
  notification: LocalNotification
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device }) => {
    if (
      (await device.permissions.checkPermission('notifications')) === 'granted'
    ) {
      await device.localNotifications.displayNotification(notification);
      return true;
    }
    if (selectIsForeground(getState())) {
      showBanner({
        ...notification,
        onPress: () => dispatch(linkReceived(notification.url)),
      });
      return true;
    }
    return false;
  };
}
