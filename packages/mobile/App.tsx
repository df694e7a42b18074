// The root view: the navigator inside the app's providers.
import type { ReactElement } from 'react';
import type { Application } from './src/application';
import { AppProviders } from './src/AppProviders';
import { NavigationRoot } from './src/navigation/NavigationRoot';

interface AppProps {
  application: Application;
}

export function App({ application }: AppProps): ReactElement {
  return (
    <AppProviders application={application}>
      <NavigationRoot />
    </AppProviders>
  );
}
