import { TextInput } from 'react-native';

import type { PlatformAdapters } from '@/platform/adapters';
import { nativeAppState, systemClock } from '@/platform/native/device';

import { version } from '../package.json';
import { previewBiometrics } from './biometrics';
import { previewDateTimePicker } from './date-time-picker';
import {
  previewConnectivity,
  previewKeyValueStorage,
  previewLinking,
  previewSecureStorage,
} from './device';
import { previewDocumentPicker } from './document-picker';
import { PreviewDocumentWebView } from './document-web-view';
import { createPreviewNotifications } from './notifications';
import { previewSharing } from './sharing';

/** Browser stand-ins for the device. A browser has no app switcher, splash screen or haptics. */
export function createPreviewAdapters(): PlatformAdapters {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_BASE_URL ?? window.location.origin,
    appVersion: version,
    appState: nativeAppState,
    biometrics: previewBiometrics,
    clock: systemClock,
    connectivity: previewConnectivity,
    dateTimePicker: previewDateTimePicker,
    documentPicker: previewDocumentPicker,
    keyValueStorage: previewKeyValueStorage,
    linking: previewLinking,
    notifications: createPreviewNotifications(),
    random: { createUuid: () => crypto.randomUUID() },
    secureStorage: previewSecureStorage,
    sharing: previewSharing,
    enableScreenPrivacy: async () => {},
    hideSplashScreen: () => {},
    playLightHaptic: () => {},
    DocumentWebView: PreviewDocumentWebView,
    SheetTextInput: TextInput,
  };
}
