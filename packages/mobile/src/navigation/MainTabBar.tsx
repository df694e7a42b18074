// The tab bar, under the indicators that every main screen shows.
import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GuidanceIndicator } from '../components/guidance/GuidanceIndicator';
import { SharingIndicator } from '../components/sharing/SharingIndicator';
import { SosIndicator } from '../components/sos/SosIndicator';

export function MainTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <SosIndicator />
      <GuidanceIndicator />
      <SharingIndicator />
      <BottomTabBar {...props} />
    </>
  );
}
