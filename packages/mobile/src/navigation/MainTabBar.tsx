// The tab bar, under the indicators that every main screen shows.
import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SharingIndicator } from '../components/sharing/SharingIndicator';
import { SosIndicator } from '../components/sos/SosIndicator';

export function MainTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <SosIndicator />
      <SharingIndicator />
      <BottomTabBar {...props} />
    </>
  );
}
