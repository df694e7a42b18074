// Fills a text field in a Jest test, found by its label.

import { fireEvent, screen } from '@testing-library/react-native';

import type { TestApp } from './TestApp';

export function typeText(
  app: TestApp,
  label: string | RegExp,
  text: string
): Promise<void> {
  return app.runAndWait(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}
