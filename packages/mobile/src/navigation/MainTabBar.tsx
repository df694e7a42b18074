// The tab bar, under the indicators that every main screen shows.
import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SharingIndicator } from '../components/sharing/SharingIndicator';

export function MainTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <SharingIndicator />
      <BottomTabBar {...props} />
    </>
  );
}
