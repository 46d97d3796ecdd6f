import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity, nativeAppState } from '@/platform/native/device';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { type: 'wifi', isConnected: true };

test('the third-party reachability check is off before anything subscribes', () => {
  NetInfo.addEventListener.mockClear();

  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  ['ignores the initial state', [WIFI], 0],
  ['ignores a change of signal strength', [WIFI, { ...WIFI, details: { strength: 20 } }], 0],
  ['reports another network type', [WIFI, { type: 'cellular', isConnected: true }], 1],
  ['reports that the same network became usable', [{ ...WIFI, isConnected: false }, WIFI], 1],
])('connectivity %s', (_behaviour, states, expectedCallCount) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('an app state other than active and background is inactive', () => {
  const listener = jest.fn();
  nativeAppState.subscribe(listener);

  ['background', 'unknown', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener.mock.calls).toEqual([['background'], ['inactive'], ['active']]);
});
