import { MINUTE_MS } from '@openside/domain';

import { createFailure } from '@/services/api-result';
import { createCoreServices } from '@/services/core-services';
import { createDocumentViewer } from '@/services/documents/document-viewer';
import { createUploadService } from '@/services/documents/upload-service';
import { createFakeClock } from '@/test/fakes/device';
import { createFakeDocumentApi } from '@/test/fakes/document-api';
import { createHeadlessAdapters } from '@/test/fakes/headless-adapters';

let adapters;
let api;
beforeEach(() => {
  jest.useFakeTimers();
  adapters = createHeadlessAdapters({ baseUrl: '' });
  api = createFakeDocumentApi(adapters.clock);
});
afterEach(() => jest.useRealTimers());

describe('viewer', () => {
  async function openViewer(documentApi = api) {
    const viewer = createDocumentViewer(adapters, documentApi, 'document-id');
    viewer.watchExpiry();
    await viewer.requestLink();
    return viewer;
  }

  function advanceTime(durationMs) {
    adapters.clock.advanceTime(durationMs);
    jest.advanceTimersByTime(durationMs);
  }

  test('a link stays open in its last second', async () => {
    const { store } = await openViewer();
    advanceTime(5 * MINUTE_MS - 1000);
    expect(store.getState()).toMatchObject({ status: 'open', remainingMinutes: 1 });
  });

  test('a link expires after 5 minutes without a reload, and is not renewed', async () => {
    const { store } = await openViewer();
    advanceTime(5 * MINUTE_MS);
    expect(store.getState()).toEqual({ status: 'expired', message: 'Link expired – reopen' });
    expect(api.getValidLinks()).toEqual([]);
  });

  test('a link expires on resume, although timers and the monotonic clock had stopped', async () => {
    const { store } = await openViewer();
    adapters.appState.setState('background');
    adapters.clock.setTime(adapters.clock.getTime() + 5 * MINUTE_MS);
    adapters.appState.setState('active');
    expect(store.getState().status).toBe('expired');
  });

  test('setting the device clock back does not extend a link', async () => {
    const { store } = await openViewer();
    adapters.clock.setTime('2020-01-01');
    advanceTime(5 * MINUTE_MS);
    expect(store.getState().status).toBe('expired');
  });

  test('a device clock ahead of the server does not shorten a link', async () => {
    adapters.clock.setTime('2030-01-01');
    const { store } = await openViewer(createFakeDocumentApi(createFakeClock()));
    expect(store.getState()).toMatchObject({ status: 'open', remainingMinutes: 5 });
  });

  test('reopening gives a new link for another 5 minutes', async () => {
    const { store, requestLink } = await openViewer();
    advanceTime(5 * MINUTE_MS);
    await requestLink();
    const [link] = api.getValidLinks();
    expect(store.getState()).toEqual({ status: 'open', link, remainingMinutes: 5 });
  });
});

describe('uploads', () => {
  let core;
  let service;
  beforeEach(() => {
    core = createCoreServices(adapters);
    core.stores.session.setState({ session: { sessionToken: 'token' } });
    service = createUploadService(core, api);
    adapters.documentPicker.nextFile = { name: 'Passport.pdf', bytes: Buffer.alloc(1) };
  });

  const getUploads = () => service.uploadStore.getState().uploads;
  const getToast = () => core.stores.feedback.getState().toast;

  async function startUpload() {
    await service.startUpload('client-id');
    return api.uploadRequests.at(-1);
  }

  async function runUpload(result) {
    (await startUpload()).resolve(result);
    await jest.advanceTimersByTimeAsync(0);
  }

  test('progress is published', async () => {
    (await startUpload()).onProgress(0.4);
    expect(getUploads()).toMatchObject([{ title: 'Passport.pdf', progress: 0.4 }]);
  });

  test.each([
    ['success', { ok: true }],
    ['a refusal', createFailure('UNSUPPORTED_MEDIA_TYPE')],
  ])('the copy of the picker is deleted after %s', async (_outcome, result) => {
    await runUpload(result);
    expect(adapters.documentPicker.deletedCopyCount).toBe(1);
  });

  test('cancelling aborts the request and deletes the copy without an error', async () => {
    const { id, signal } = await startUpload();
    service.cancelUpload(id);
    await jest.advanceTimersByTimeAsync(0);
    expect([signal.aborted, adapters.documentPicker.deletedCopyCount]).toEqual([true, 1]);
    expect(getToast()).toBeNull();
  });

  test('sign-out cancels an upload', async () => {
    const { signal } = await startUpload();
    await core.session.endSession('session_ended');
    expect([signal.aborted, getUploads()]).toEqual([true, []]);
  });

  test('Retry after a timeout sends the same id from the retained copy', async () => {
    await runUpload(createFailure('TIMEOUT'));
    getToast().action.onPress();
    expect(api.uploadRequests[1].id).toBe(api.uploadRequests[0].id);
    expect(adapters.documentPicker.deletedCopyCount).toBe(0);
  });

  test('a file reported as over 25 MB is refused without a request', async () => {
    adapters.documentPicker.nextFile.sizeBytes = 26_214_401;
    expect(await startUpload()).toBeUndefined();
    expect(getToast().message).toBe('Not uploaded: the file is larger than 25 MB.');
  });

  test('closing the picker starts nothing', async () => {
    adapters.documentPicker.nextFile = null;
    await startUpload();
    expect([getUploads(), getToast()]).toEqual([[], null]);
  });

  test('a picker failure is shown', async () => {
    adapters.documentPicker.pickFile = () => Promise.reject(new Error('Provider unavailable'));
    await startUpload();
    expect(getToast().message).toBe('This file could not be opened. Try again.');
  });
});
