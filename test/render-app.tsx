import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';

import { App } from '@/app';
import { storeSession } from '@/services/session-storage';

import { createFakeDateTimePicker } from './fakes/date-time-picker';
import { FakeDocumentWebView } from './fakes/document-web-view';
import { createHeadlessAdapters } from './fakes/headless-adapters';
import { startFakeNetwork } from './fakes/network';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  wide: { width: 1180, height: 820 },
};

const openNetworks = [];

export function setWindowSize(name) {
  const size = { ...WINDOW_SIZES[name], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

beforeEach(() => setWindowSize('tablet'));
afterEach(() => openNetworks.splice(0).forEach((network) => network.close()));

/** Returns the fake adapters of one device, plus its `network`. It is signed in when given `agent`. */
export async function createDevice(api, agent?) {
  const network = await startFakeNetwork(api.baseUrl);
  openNetworks.push(network);
  const device = {
    ...createHeadlessAdapters(network),
    network,
    dateTimePicker: createFakeDateTimePicker(),
    DocumentWebView: FakeDocumentWebView,
    SheetTextInput: TextInput,
  };
  if (agent) await storeSession(device, agent);
  return device;
}

export function renderApp(device) {
  return render(<App adapters={device} />);
}

/** Waits until Today shows its records. */
export function waitForToday(queries = screen) {
  return queries.findByText('To-dos');
}

/** Launches the app on a new device that is signed in as `agent`, and returns the device. */
export async function launchApp(api, agent) {
  const device = await createDevice(api, agent);
  renderApp(device);
  await waitForToday();
  return device;
}

/** Ends the app and launches it again with the same storage. */
export function relaunchApp(device) {
  screen.unmount();
  return renderApp(device);
}
