// Crashlytics has no web version.
export function startCrashReports(): void {}

export function reportCrash(_thrown: unknown): void {}
