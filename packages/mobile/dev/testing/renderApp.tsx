// Starts the app in a Jest test and renders all of it. It imports every screen, so prefer `renderScreen`.

import { render } from '@testing-library/react-native';
import { App } from '../../App';
import { startApp, type AppOptions } from './startApp';
import type { TestApp } from './TestApp';

export function renderApp(options?: AppOptions): Promise<TestApp> {
  return startApp(
    options,
    application => render(<App application={application} />).unmount
  );
}
