// Explains what a missing permission prevents, and offers the way to grant it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../services/device/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  changePermission,
  selectIsRefused,
} from '../../store/permissions/permissionsSlice';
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
  const status = useAppSelector(state => state.permissions[name]);

  const isRefused = useAppSelector(state => selectIsRefused(state, name));
  if (!isRefused && (isDeniedOnly || status !== 'requestable')) {
    return null;
  }
  const action = {
    label: t(
      status === 'denied' ? 'permissions.openSettings' : 'permissions.allow'
    ),
    onPress: () => dispatch(changePermission(name)),
  };
  return (
    <Notice
      message={message ?? t(`permissions.${name}.missing`)}
      action={action}
    />
  );
}
