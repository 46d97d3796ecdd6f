import { afterEach } from 'node:test';

import { createSimulatedDevice } from './simulated-device';

/** Returns a function that starts a synced device for an agent. Devices close after each test. */
export function setUpDevices(server) {
  const devices = [];
  afterEach(() => devices.splice(0).forEach((device) => device.close()));

  return async function startDevice(agent) {
    const device = await createSimulatedDevice(server.baseUrl, agent);
    devices.push(device);
    return device;
  };
}

export function queueNote(device, body, overrides = {}) {
  const input = { body, clientId: null, opportunityId: null, ...overrides };
  return device.services.queuedEdits.createNote(input, device.agent.id);
}

export function reconnectDevice(device) {
  device.network.chooseFault = () => undefined;
  device.network.setOnline(true);
  return device.syncAndReplay();
}
