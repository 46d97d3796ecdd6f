import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { Biometrics } from './biometrics';
import type { DateTimePicker } from './date-time-picker';
import type { AppStateMonitor, Clock, Connectivity, Linking, RandomSource } from './device';
import type { DocumentPicker } from './document-picker';
import type { DocumentWebViewProps } from './document-web-view';
import type { Notifications } from './notifications';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface PlatformAdapters {
  apiBaseUrl: string;
  appVersion: string;
  appState: AppStateMonitor;
  biometrics: Biometrics;
  clock: Clock;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  notifications: Notifications;
  random: RandomSource;
  secureStorage: SecureStorage;
  sharing: Sharing;
  /** Hides the app's content in the system's app switcher. */
  enableScreenPrivacy(): Promise<void>;
  hideSplashScreen(): void;
  playLightHaptic(): void;
  DocumentWebView: ComponentType<DocumentWebViewProps>;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
