import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  findLoadedDocument,
  openDocumentsTab,
  pressPdfRow,
  uploadPdf,
} from '@/test/document-interactions';
import { pressButton } from '@/test/interactions';
import { setUpTestApi } from '@/test/test-api';

const FIVE_MINUTES_MS = 300_000;

const api = setUpTestApi();
let device;
beforeEach(async () => {
  ({ device } = await openDocumentsTab(api));
  await uploadPdf(device);
  await pressPdfRow();
  await findLoadedDocument();
});

test('a reload after 5 minutes shows "Link expired – reopen", and reopening works', async () => {
  await api.advanceTime(FIVE_MINUTES_MS);
  device.clock.advanceTime(FIVE_MINUTES_MS);

  fireEvent.press(screen.getByRole('button', { name: 'Reload' }));
  expect(await screen.findByText('Link expired – reopen')).toBeOnTheScreen();
  expect(screen.queryByText(/^Loaded /)).toBeNull();

  await pressButton('Reopen');
  expect(await findLoadedDocument()).toBeOnTheScreen();
});

test('the server clock alone expires the link', async () => {
  await api.advanceTime(FIVE_MINUTES_MS);

  await pressButton('Reload');

  expect(await screen.findByText('Link expired – reopen')).toBeOnTheScreen();
});

test('a document left open in the background has expired after unlock', async () => {
  device.appState.setState('background');
  device.clock.advanceTime(FIVE_MINUTES_MS);
  device.appState.setState('active');

  expect(await screen.findByText('Link expired – reopen')).toBeOnTheScreen();
  expect(screen.queryByText(/^Loaded /, { includeHiddenElements: true })).toBeNull();
});

test('the WebView is given the bytes on iOS, and only the viewer page on Android', async () => {
  const expectedType = { ios: 'application/pdf', android: 'text/html' }[Platform.OS];
  expect(await findLoadedDocument()).toHaveTextContent(`Loaded ${expectedType}`);
});
