import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.openside.agent';
const NAVY = '#0F172A';
const FACE_ID_PERMISSION = 'Openside uses Face ID to keep your clients’ records private.';
/** Android's default of 6 MB is too small for the replica of a large agency. */
const ASYNC_STORAGE_SIZE_MB = '200';

/** Expo CLI sets NODE_ENV to `production` when it bundles a release. */
function readApiBaseUrl(): string | undefined {
  const apiBaseUrl = process.env.API_BASE_URL?.replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !apiBaseUrl?.startsWith('https://')) {
    throw new Error(`API_BASE_URL must be an https URL in a release build, received ${apiBaseUrl}`);
  }
  return apiBaseUrl;
}

const apiBaseUrl = readApiBaseUrl();
/** The host whose invite links open the app directly, as universal links and app links. */
const appLinkHost = process.env.APP_LINK_HOST;

const config: ExpoConfig = {
  name: 'Openside',
  slug: 'openside',
  scheme: 'openside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    intentFilters: appLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: appLinkHost, pathPrefix: '/invite/' }],
          },
        ]
      : undefined,
  },
  plugins: [
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: NAVY },
    ],
  ],
  extra: { apiBaseUrl },
};

export default withGradleProperties(config, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    ASYNC_STORAGE_SIZE_MB,
  );
  return gradleConfig;
});
