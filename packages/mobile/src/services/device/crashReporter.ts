// Crashlytics. A report holds an error's name and stack frames, never its
// message, which can quote a response, a position or a user's text.

import {
  getCrashlytics,
  log,
  recordError,
  type Crashlytics,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './types';

function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const redactedError = new Error(error.name);
  const frames = (error.stack ?? '')
    .replace(`: ${error.message}`, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

function callCrashlytics(operation: (crashlytics: Crashlytics) => void): void {
  try {
    operation(getCrashlytics());
  } catch {
    // getCrashlytics throws in a build without a Firebase configuration file.
  }
}

// getCrashlytics installs a global handler, which reports messages verbatim.
function redactUncaughtErrors(crashlytics: Crashlytics): void {
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal)
    );
  }
}

export function createCrashReporter(): CrashReporter {
  callCrashlytics(redactUncaughtErrors);
  return {
    recordError: error =>
      callCrashlytics(crashlytics =>
        recordError(crashlytics, redactError(error))
      ),
    logBreadcrumb: message =>
      callCrashlytics(crashlytics => log(crashlytics, message)),
  };
}
