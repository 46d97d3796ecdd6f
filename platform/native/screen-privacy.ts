import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Android's FLAG_SECURE also blocks screenshots. Each call fails on the other platform. */
export function enableScreenPrivacy(): Promise<void> {
  return Platform.OS === 'ios'
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.preventScreenCaptureAsync();
}
