// Says what the state of the location permission means for sharing.
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsGranted } from '../../store/permissions/permissionsSlice';
import { selectSendingShares } from '../../store/sharing/sharingSelectors';
import { PermissionNotice } from './PermissionNotice';

export function LocationNotices(): ReactElement | null {
  const isGranted = useAppSelector(state => selectIsGranted(state, 'location'));
  const isSharing = useAppSelector(
    state => selectSendingShares(state).length > 0
  );
  if (!isGranted) {
    return <PermissionNotice name="location" isDeniedOnly={!isSharing} />;
  }
  if (!isSharing) {
    return null;
  }
  return (
    <>
      <PermissionNotice name="preciseLocation" />
      <PermissionNotice name="backgroundLocation" />
    </>
  );
}
