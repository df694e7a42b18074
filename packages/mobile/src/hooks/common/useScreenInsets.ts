// The safe area that a screen must keep clear.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenInsets {
  top: number;
  bottom: number;
  isAboveTabBar: boolean;
}

export function useScreenInsets(): ScreenInsets {
  const { top, bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return { top, bottom: isAboveTabBar ? 0 : bottom, isAboveTabBar };
}
