// Presses a control in a Jest test, as a screen reader would find it.
import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import type { TestApp } from './TestApp';

export function pressControl(
  app: TestApp,
  name: string | RegExp,
  role: Role = 'button'
): Promise<void> {
  return app.runAndWait(() =>
    fireEvent.press(screen.getByRole(role, { name }))
  );
}
