import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Android's FLAG_SECURE also blocks screenshots. Each platform's call fails on the other. */
export async function enableScreenPrivacy(): Promise<void> {
  if (Platform.OS === 'ios') {
    return ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  }
  // A re-created activity has no FLAG_SECURE, and the library skips a key that it still holds.
  await ScreenCapture.allowScreenCaptureAsync();
  await ScreenCapture.preventScreenCaptureAsync();
}
