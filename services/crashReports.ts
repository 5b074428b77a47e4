import Constants, { ExecutionEnvironment } from 'expo-constants';

const STACK_FRAME = /^\s+at /;

let record: ((error: Error) => void) | undefined;

/** The kind of error and where it was thrown. A message can quote what a member typed, so it stays behind. */
function withoutMessage(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const lines = stack.replace(message, '').split('\n');
  return Object.assign(new Error(name), {
    stack: [name, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n'),
  });
}

/** Does nothing unless the app was built with the facility's Firebase files. */
export function startCrashReports(): void {
  const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  if (inExpoGo || Constants.expoConfig?.extra?.crashReports !== true) return;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws where it is not linked
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  record = (error) => firebase.recordError(crashlytics, error);

  // Crashlytics has just taken over uncaught errors.
  const reportUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    reportUncaught(__DEV__ ? error : withoutMessage(error), fatal),
  );
}

export function reportCrash(thrown: unknown): void {
  record?.(withoutMessage(thrown));
}
