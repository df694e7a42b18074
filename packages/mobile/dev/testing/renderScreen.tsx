// Starts the app in a Jest test and renders one screen, alone in its navigator.

import {
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { renderView } from './renderView';
import type { AppOptions } from './startApp';
import type { TestApp } from './TestApp';

interface ScreenTestApp extends TestApp {
  /** Each attempt to leave: `{ type: 'NAVIGATE', payload: { name, params } }`, `{ type: 'GO_BACK' }`. */
  navigationActions: NavigationAction[];
}

const Stack = createNativeStackNavigator();

export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { params, ...options }: AppOptions & { params?: object } = {}
): Promise<ScreenTestApp> {
  const navigationActions: NavigationAction[] = [];
  const app = await renderView(
    <NavigationContainer
      onUnhandledAction={action => navigationActions.push(action)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="ScreenUnderTest"
          component={Screen as ComponentType}
          initialParams={params}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    options
  );
  return Object.assign(app, { navigationActions });
}
