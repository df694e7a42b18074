// Starts the app in a Jest test and renders one element inside its providers.

import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/AppProviders';
import { startApp, type AppOptions } from './startApp';
import type { TestApp } from './TestApp';

export function renderView(
  element: ReactElement,
  options?: AppOptions
): Promise<TestApp> {
  return startApp(
    options,
    application =>
      render(<AppProviders application={application}>{element}</AppProviders>)
        .unmount
  );
}
