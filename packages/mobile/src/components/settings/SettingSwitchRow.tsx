// A switch that is bound to one of the account's settings.

import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/settings/useSetting';
import type { ListRowProps } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

interface SettingSwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  name:
    | 'emailNotifications'
    | 'reportAlerts'
    | 'trafficContribution'
    | 'voiceAlerts';
}

export function SettingSwitchRow({
  name,
  ...rowProps
}: SettingSwitchRowProps): ReactElement {
  const [isOn = false, setIsOn] = useSetting(name);

  return <SwitchRow {...rowProps} isOn={isOn} onChange={setIsOn} />;
}
