// Crashlytics has no web version.

export const startCrashReports = (): void => undefined;

export const reportCrash: (thrown: unknown) => void = () => undefined;
