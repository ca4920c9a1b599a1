// Crashlytics has no SDK for browsers, so nothing leaves the computer.

export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}

export function setCrashStall(_stallId: string | null): void {}
