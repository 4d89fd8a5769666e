import { Platform } from 'react-native';

/** Defines the suite in the Jest project of `platform` only. */
export function describeOn(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

/** A rejection of a native module. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
