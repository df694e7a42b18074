// Sets each permission as the phone's settings would.

import type { ReactElement } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/device/types';
import { Section, type PhoneSectionProps } from './Section';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location',
  preciseLocation: 'Precise location',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
  microphone: 'Microphone',
};
const PERMISSION_NAMES = Object.keys(PERMISSION_LABELS) as PermissionName[];

export function PermissionsSection({ phone }: PhoneSectionProps): ReactElement {
  return (
    <Section title="Permissions">
      {PERMISSION_NAMES.map(name => (
        <label key={name}>
          {PERMISSION_LABELS[name]}
          <select
            value={phone.device.permissions.statuses[name]}
            onChange={({ target }) =>
              phone.setPermissions({ [name]: target.value as PermissionStatus })
            }
          >
            <option value="granted">Granted</option>
            <option value="requestable">Not asked yet</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      ))}
    </Section>
  );
}
