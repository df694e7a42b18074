// Starts a trip to the saved destination, after asking for the location permissions.

import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { useAppDispatch } from '../../store/hooks';
import { startHomeTrip } from '../../store/sharing/sharingThunks';

/** The function resolves to the outing's id, or to null if location is refused. */
export function useHomeTripStarter(): () => Promise<string | null> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();

  return async () => {
    if (!(await ensurePermission('location'))) {
      return null;
    }
    await ensurePermission('backgroundLocation');
    // A new id per press is safe: the server replaces a running home trip.
    const id = generateUuid();
    await dispatch(
      startHomeTrip({
        id,
        title: t('destinations.headingHome'),
        destName: t('destinations.home'),
      })
    );
    return id;
  };
}
