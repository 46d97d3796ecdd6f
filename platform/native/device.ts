import NetInfo from '@react-native-community/netinfo';
import * as ExpoLinking from 'expo-linking';
import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStateMonitor, Clock, Connectivity, Linking } from '../device';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};

function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const nativeAppState: AppStateMonitor = {
  getState: () => toAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(toAppState(status)),
    );
    return () => subscription.remove();
  },
};

export function createConnectivity(): Connectivity {
  // The default reachability check polls a third-party host. `configure` drops existing
  // subscriptions, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let previousNetwork: string | undefined;
      // NetInfo also emits on subscription and for signal-strength changes.
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const network = isConnected ? type : 'none';
        if (previousNetwork !== undefined && network !== previousNetwork) listener();
        previousNetwork = network;
      });
    },
  };
}

export const nativeLinking: Linking = {
  getInitialUrl: ExpoLinking.getInitialURL,
  subscribe(listener) {
    const subscription = ExpoLinking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: ExpoLinking.openURL,
  openSystemSettings: ExpoLinking.openSettings,
};
