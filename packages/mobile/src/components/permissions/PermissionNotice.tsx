// Explains what a missing permission prevents, and offers the way to grant it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import type { PermissionName } from '../../services/device/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestPermission } from '../../store/permissions/permissionsSlice';
import { Notice } from '../common/Notice';

interface PermissionNoticeProps {
  name: PermissionName;
  message?: string;
  /** True where the feature is not in use yet, so that only a refusal is mentioned. */
  isDeniedOnly?: boolean;
}

export function PermissionNotice({
  name,
  message,
  isDeniedOnly = false,
}: PermissionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useDevice();
  const status = useAppSelector(state => state.permissions[name]);

  if (status !== 'denied' && (isDeniedOnly || status !== 'requestable')) {
    return null;
  }
  const action =
    status === 'denied'
      ? {
          label: t('permissions.openSettings'),
          onPress: () => permissions.openAppSettings(),
        }
      : {
          label: t('permissions.allow'),
          onPress: () => dispatch(requestPermission(name)),
        };
  return (
    <Notice
      message={message ?? t(`permissions.${name}.missing`)}
      action={action}
    />
  );
}
