import { createCoreServices } from '../../services/core-services';
import { storeSession } from '../../services/session-storage';
import { createHeadlessAdapters } from '../../test/fakes/headless-adapters';
import { startFakeNetwork } from '../../test/fakes/network';

/** Runs the real services on `adapters` until `terminate`, after which they have no effect. */
function startProcess(adapters) {
  const storage = adapters.keyValueStorage;
  let resolveTermination;
  const termination = new Promise((resolve) => (resolveTermination = resolve));

  function interceptWrite(write) {
    return (...parameters) => {
      if (appProcess.remainingWriteCount === 0) appProcess.terminate();
      appProcess.remainingWriteCount -= 1;
      return appProcess.isRunning ? write(...parameters) : new Promise(() => {});
    };
  }

  const services = createCoreServices({
    ...adapters,
    keyValueStorage: {
      ...storage,
      setItem: interceptWrite(storage.setItem),
      removeItem: interceptWrite(storage.removeItem),
    },
  });

  const appProcess = {
    services,
    isRunning: true,
    /** The number of storage writes that complete before the process terminates. */
    remainingWriteCount: Infinity,
    /** Resolves to the result of `operation`, or to undefined when the process terminates first. */
    awaitOperation: (operation) => Promise.race([operation, termination]),
    terminate() {
      appProcess.isRunning = false;
      services.sync.stopSync();
      // Without a session, the HTTP client sends no request and discards every response.
      services.stores.session.setState({ session: null });
      resolveTermination();
    },
  };
  return appProcess;
}

/** Returns a signed-in device whose storage outlives its app process. */
export async function createSimulatedDevice(apiBaseUrl, { sessionToken, agent }) {
  const network = await startFakeNetwork(apiBaseUrl);
  const adapters = createHeadlessAdapters(network);
  await storeSession(adapters, { sessionToken, agent });

  const device = {
    agent,
    network,
    storage: adapters.keyValueStorage,
    appProcess: undefined,
    get services() {
      return device.appProcess.services;
    },
    getQueue: () => device.services.stores.queue.getState(),
    getReplica: () => device.services.stores.records.getState().replica,
    runOperation: (operation) => device.appProcess.awaitOperation(operation(device.services)),
    signIn: () =>
      device.runOperation(({ session }) => session.beginSession({ sessionToken, agent })),
    syncAndReplay: () =>
      device.runOperation(async ({ sync, queue }) => {
        await sync.refreshReplica();
        await queue.replayQueue();
      }),
    async restartProcess() {
      device.appProcess?.terminate();
      device.appProcess = startProcess(adapters);
      const { session, stores } = device.services;
      await session.restoreSession();
      if (!stores.session.getState().session) await device.signIn();
    },
    close() {
      device.appProcess.terminate();
      network.close();
    },
  };
  await device.restartProcess();
  return device;
}
