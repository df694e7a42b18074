// Shows the launch view until the session is known, then the navigator, and opens pending links.
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { LaunchView } from '../components/auth/LaunchView';
import { useAppearance, usePalette } from '../context/AppearanceContext';
import { useDevice } from '../context/DeviceContext';
import { useIsRightToLeft } from '../hooks/common/useLocale';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { linkOpened } from '../store/links/linksSlice';
import { selectSessionPhase } from '../store/session/sessionSelectors';
import { parseLink } from './linkConfig';
import { RootNavigator } from './RootNavigator';
import type { RootRouteParams } from './routeParams';

export function NavigationRoot(): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDevice();
  const appearance = useAppearance();
  const palette = usePalette();
  const isRightToLeft = useIsRightToLeft();
  const phase = useAppSelector(selectSessionPhase);
  const pendingUrl = useAppSelector(state => state.links.pendingUrl);
  const navigation = useNavigationContainerRef<RootRouteParams>();
  const [areTabsMounted, setAreTabsMounted] = useState(false);

  const theme = useMemo(() => {
    const baseTheme = appearance === 'dark' ? DarkTheme : DefaultTheme;
    const { accent, background, border, text } = palette;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: accent,
        card: background,
        background,
        border,
        text,
      },
    };
  }, [appearance, palette]);

  useEffect(() => {
    if (areTabsMounted && pendingUrl !== null) {
      dispatch(linkOpened());
      const action = parseLink(pendingUrl);
      if (action) {
        navigation.dispatch(action);
      }
    }
  }, [areTabsMounted, dispatch, navigation, pendingUrl]);

  function handleStateChange(): void {
    setAreTabsMounted(navigation.getRootState()?.routes[0]?.name === 'Tabs');
    crashReporter.logBreadcrumb(
      `Screen: ${navigation.getCurrentRoute()?.name}`
    );
  }

  if (phase === 'loading' || phase === 'keychainFailed') {
    return <LaunchView hasKeychainFailed={phase === 'keychainFailed'} />;
  }
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <RootNavigator phase={phase} />
    </NavigationContainer>
  );
}
