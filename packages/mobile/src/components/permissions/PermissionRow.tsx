// The status of one permission. A press asks for it, or opens the phone's settings.
import Bell from 'lucide-react-native/icons/bell';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../services/device/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  changePermission,
  selectIsGranted,
} from '../../store/permissions/permissionsSlice';
import type { IconGlyph } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface PermissionRowProps {
  name: PermissionName;
}

const PERMISSION_ICONS: Record<PermissionName, IconGlyph> = {
  location: MapPin,
  preciseLocation: LocateFixed,
  backgroundLocation: Lock,
  notifications: Bell,
  microphone: Mic,
};

export function PermissionRow({ name }: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector(state => selectIsGranted(state, name));
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      title={t(`permissions.${name}.name`)}
      subtitle={t(`permissions.${name}.purpose`)}
      value={t(isGranted ? 'common.on' : 'common.off')}
      onPress={() => dispatch(changePermission(name))}
    />
  );
}
