import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { nativeBiometrics } from '@/platform/native/biometrics';
import { enableScreenPrivacy } from '@/platform/native/screen-privacy';
import { nativeSecureStorage } from '@/platform/native/secure-storage';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('biometrics', () => {
  test.each([
    ['authentication_failed', 'failure'],
    ['lockout', 'lockout'],
    ['not_enrolled', 'unavailable'],
    ['not_available', 'unavailable'],
    ['passcode_not_set', 'unavailable'],
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['timeout', 'cancelled'],
    ['unknown: -1004, User interaction required', 'cancelled'],
  ])('the error code %s gives %s', async (error, expectedResult) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await nativeBiometrics.authenticateUser('Unlock')).toBe(expectedResult);
  });

  test('the prompt keeps the default passcode fallback and security level', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
    expect(await nativeBiometrics.authenticateUser('Unlock')).toBe('success');
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      requireConfirmation: false,
    });
  });

  test('an earlier prompt is cancelled on Android only', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
    await nativeBiometrics.authenticateUser('Unlock');
    expect(LocalAuthentication.cancelAuthenticate).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 1 }),
    );
  });

  test('a rejected prompt is unavailable', async () => {
    LocalAuthentication.authenticateAsync.mockRejectedValue(new Error('Missing activity'));
    expect(await nativeBiometrics.authenticateUser('Unlock')).toBe('unavailable');
  });

  test('a rejected enrolment check means not enrolled', async () => {
    LocalAuthentication.isEnrolledAsync.mockRejectedValue(new Error('React context lost'));
    expect(await nativeBiometrics.isEnrolled()).toBe(false);
  });

  test.each([
    ['FINGERPRINT', { ios: 'Touch ID', android: 'fingerprint' }],
    ['FACIAL_RECOGNITION', { ios: 'Face ID', android: 'face recognition' }],
  ])('%s has the name that the platform uses', async (type, expectedNames) => {
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([
      LocalAuthentication.AuthenticationType[type],
    ]);
    expect(await nativeBiometrics.getMethodName()).toBe(Platform.select(expectedNames));
  });
});

test('screen privacy makes only the calls of its platform, in order', async () => {
  const calledNames = [];
  const expectedNames = {
    ios: ['enableAppSwitcherProtectionAsync'],
    android: ['allowScreenCaptureAsync', 'preventScreenCaptureAsync'],
  };
  for (const name of Object.values(expectedNames).flat()) {
    ScreenCapture[name].mockImplementation(async () => calledNames.push(name));
  }

  await enableScreenPrivacy();

  expect(calledNames).toEqual(Platform.select(expectedNames));
});

describe('secure storage', () => {
  test('values are bound to this device', async () => {
    await nativeSecureStorage.setItem('key', 'value');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  test('a value that cannot be decrypted reads as absent', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
    expect(await nativeSecureStorage.getItem('key')).toBeNull();
  });
});
