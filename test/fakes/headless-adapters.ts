import { randomUUID } from 'node:crypto';

import { createFakeBiometrics } from './biometrics';
import { createFakeAppState, createFakeClock, createFakeLinking } from './device';
import { createFakeDocumentPicker } from './document-picker';
import { createFakeNotifications } from './notifications';
import { createFakeSharing } from './sharing';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './storage';

/** The adapters that services use. They import no React Native code, so they also run in Node. */
export function createHeadlessAdapters(network) {
  const clock = createFakeClock();
  return {
    apiBaseUrl: network.baseUrl,
    appVersion: '1.0.0',
    appState: createFakeAppState(),
    biometrics: createFakeBiometrics(),
    clock,
    connectivity: network,
    documentPicker: createFakeDocumentPicker(),
    keyValueStorage: createFakeKeyValueStorage(),
    linking: createFakeLinking(),
    notifications: createFakeNotifications(clock),
    random: { createUuid: randomUUID },
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    enableScreenPrivacy: async () => {},
    hideSplashScreen: () => {},
    playLightHaptic: () => {},
  };
}
