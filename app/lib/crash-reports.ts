import type * as Firebase from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

let record: ((error: Error) => void) | undefined;

/** Only the kind of error and where it happened: a message can quote a phone, a place or a chat. */
function withoutMessage(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(`${name}: ${message}`, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

/** Crashlytics is linked only into a build that had the Firebase files, and its import throws in any other. */
export function startCrashReports(): void {
  if (record || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Firebase;
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;
  record = (error) => recordError(crashlytics, error);
  // Crashlytics has just installed this handler, and would send an uncaught error's message as it is.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, fatal) => report(withoutMessage(thrown), fatal));
}

export const reportCrash = (thrown: unknown): void => record?.(withoutMessage(thrown));
