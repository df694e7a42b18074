import {
  getCrashlytics,
  log,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

const crashlytics = { isCrashlyticsCollectionEnabled: true };

beforeEach(() => getCrashlytics.mockReturnValue(crashlytics));

function recordAndReadReport(error: unknown): string {
  createCrashReporter().recordError(error);
  const [, reportedError] = recordError.mock.lastCall;
  return `${reportedError.message}\n${reportedError.stack}`;
}

test('reports the name and the stack frames', () => {
  expect(recordAndReadReport(new TypeError('failed'))).toMatch(
    /TypeError\n {4}at .*crashReporter\.test/
  );
});

test.each([
  new Error('No route from 51.58421'),
  new Error('Meet me\n    at 51.58421'),
  { lat: 51.58421 },
])('omits the content of %p', error => {
  expect(recordAndReadReport(error)).not.toContain('51.58421');
});

test('omits the message of an uncaught error', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('code 123456'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    new Error('RangeError'),
    true
  );
});

test('logs a breadcrumb', () => {
  createCrashReporter().logBreadcrumb('screen Home');

  expect(log).toHaveBeenCalledWith(crashlytics, 'screen Home');
});

test('does not throw without a Firebase configuration', () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  expect(() => createCrashReporter().recordError(new Error())).not.toThrow();
});
