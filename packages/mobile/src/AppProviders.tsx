// Everything that a screen expects above it, except the navigator.
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Application } from './application';
import { BannerHost } from './components/common/BannerHost';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { SheetHost } from './components/common/SheetHost';
import { PermissionPromptProvider } from './components/permissions/PermissionPromptProvider';
import { AppearanceProvider } from './context/AppearanceContext';
import { DeviceContext } from './context/DeviceContext';

interface AppProvidersProps {
  application: Application;
  children: ReactNode;
}

export function AppProviders({
  application,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={application.device}>
          <Provider store={application.store}>
            <AppearanceProvider>
              <ErrorBoundary device={application.device}>
                <SheetHost>
                  <PermissionPromptProvider>
                    {children}
                  </PermissionPromptProvider>
                </SheetHost>
                <BannerHost />
              </ErrorBoundary>
            </AppearanceProvider>
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
