// Android's Back button in a Jest test of either platform.
import { BackHandler } from 'react-native';
import type { TestApp } from './TestApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call it before rendering. Returns the function that presses the button. */
export function installBackButton(): (app: TestApp) => Promise<void> {
  const listeners = new Set<BackListener>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return app =>
    app.runAndWait(() =>
      [...listeners]
        .reverse()
        .some(listener =>
          listener({ type: 'hardwareBackPress', timeStamp: Date.now() })
        )
    );
}
