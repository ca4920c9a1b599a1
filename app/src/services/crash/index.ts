import {TurboModuleRegistry} from 'react-native';
import {scrub} from './scrub';

let sdk: typeof import('@react-native-firebase/crashlytics') | undefined;

export function startCrashReports(): void {
  // A build without Firebase's config files leaves it unlinked, and importing it would throw.
  if (__DEV__ || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return;
  }
  sdk = require('@react-native-firebase/crashlytics');
  // This installs Crashlytics' own handler, which sends messages as they are. Ours goes in front.
  sdk?.getCrashlytics();
  const send = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => send(scrub(error), fatal));
}

export function reportError(error: unknown): void {
  sdk?.recordError(sdk.getCrashlytics(), scrub(error));
}

export function setCrashStall(stallId: string | null): void {
  void sdk?.setAttribute(sdk.getCrashlytics(), 'stallId', stallId ?? '');
}
