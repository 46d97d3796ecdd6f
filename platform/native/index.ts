import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';

import type { PlatformAdapters } from '../adapters';
import { nativeBiometrics } from './biometrics';
import { createDateTimePicker } from './date-time-picker';
import { createConnectivity, nativeAppState, nativeLinking, systemClock } from './device';
import { createDocumentPicker } from './document-picker';
import { DocumentWebView } from './document-web-view';
import { createNotifications } from './notifications';
import { enableScreenPrivacy } from './screen-privacy';
import { nativeSecureStorage } from './secure-storage';
import { createSharing } from './sharing';

/** Call once, before the first render. The splash screen stays until `hideSplashScreen`. */
export function createNativeAdapters(): PlatformAdapters {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') {
    throw new Error('extra.apiBaseUrl is missing: set API_BASE_URL when building the app');
  }
  void SplashScreen.preventAutoHideAsync();

  return {
    apiBaseUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    appState: nativeAppState,
    biometrics: nativeBiometrics,
    clock: systemClock,
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    documentPicker: createDocumentPicker(),
    keyValueStorage: AsyncStorage,
    linking: nativeLinking,
    notifications: createNotifications(),
    random: { createUuid: randomUUID },
    secureStorage: nativeSecureStorage,
    sharing: createSharing(),
    enableScreenPrivacy,
    hideSplashScreen: SplashScreen.hide,
    playLightHaptic: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    DocumentWebView,
    SheetTextInput: BottomSheetTextInput,
  };
}
