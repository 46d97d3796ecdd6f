import { TEST_START_TIME } from '@/apps/api/test/constants';

import { createEmitter } from './emitter';

export function createFakeClock() {
  let wallTime = Date.parse(TEST_START_TIME);
  let monotonicTime = 0;
  return {
    getTime: () => wallTime,
    getMonotonicTime: () => monotonicTime,
    /** Changes the wall clock only, as the user can in the system settings. */
    setTime: (time) => void (wallTime = new Date(time).getTime()),
    advanceTime(durationMs) {
      wallTime += durationMs;
      monotonicTime += durationMs;
    },
  };
}

export function createFakeAppState() {
  const { subscribe, emitEvent } = createEmitter();
  let state = 'active';
  return {
    subscribe,
    getState: () => state,
    setState(nextState) {
      state = nextState;
      emitEvent(state);
    },
  };
}

export function createFakeLinking() {
  const { subscribe, emitEvent } = createEmitter();
  const linking = {
    initialUrl: null,
    openedUrls: [],
    settingsOpenCount: 0,
    subscribe,
    /** Delivers a link to the running app. */
    receiveUrl: emitEvent,
    getInitialUrl: async () => linking.initialUrl,
    openUrl: async (url) => void linking.openedUrls.push(url),
    openSystemSettings: async () => void (linking.settingsOpenCount += 1),
  };
  return linking;
}
