import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDocumentPicker } from '@/platform/native/document-picker';
import { DocumentWebView } from '@/platform/native/document-web-view';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

describe('document picker', () => {
  const deleteFile = jest.fn();
  beforeEach(() => {
    deleteFile.mockReset();
    File.mockImplementation((uri) => ({ exists: true, delete: () => deleteFile(uri) }));
    Directory.mockImplementation((parent, name) => new File(`${parent}/${name}`));
  });

  function pickAsset(overrides = {}) {
    const asset = { uri: 'file:///tmp/a.pdf', name: 'a.pdf', size: 9, ...overrides };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    return createDocumentPicker().pickFile(['application/pdf']);
  }

  test('a copy in the cache directory is requested on Android only', async () => {
    await pickAsset();
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: ['application/pdf'],
      copyToCacheDirectory: Platform.OS === 'android',
    });
  });

  test('cancelling resolves to null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createDocumentPicker().pickFile([])).toBeNull();
  });

  test.each([0, null])('a size of %s is unknown', async (size) => {
    expect((await pickAsset({ size })).sizeBytes).toBeNull();
  });

  test('the body has the fields first, then a file part that always has a type', async () => {
    const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
    (await pickAsset({ mimeType: null })).createUploadBody({ title: 'Passport' });
    expect(append.mock.calls).toEqual([
      ['title', 'Passport'],
      ['file', { uri: 'file:///tmp/a.pdf', name: 'a.pdf', type: 'application/octet-stream' }],
    ]);
    append.mockRestore();
  });

  test('the picked copy is deleted', async () => {
    (await pickAsset()).deleteCopy();
    expect(deleteFile).toHaveBeenCalledWith('file:///tmp/a.pdf');
  });

  test('the copies of a killed app are deleted at launch', () => {
    createDocumentPicker();
    expect(deleteFile).toHaveBeenCalledWith('file:///cache/DocumentPicker');
  });

  test('a failure to delete the copy is ignored', async () => {
    deleteFile.mockImplementation(() => {
      throw new Error('Permission denied');
    });
    expect((await pickAsset()).deleteCopy).not.toThrow();
  });
});

describe('document WebView', () => {
  const LINK_URL = 'https://atlas.example/document-links/token/viewer';

  function renderWebView(onFailure = jest.fn()) {
    render(<DocumentWebView url={LINK_URL} onLoad={jest.fn()} onFailure={onFailure} />);
    return screen.root.props;
  }

  test('it is incognito and uncached from the first render', () => {
    expect(renderWebView()).toMatchObject({ incognito: true, cacheEnabled: false });
  });

  test('no URL is handed to the browser or previewed', () => {
    expect(renderWebView()).toMatchObject({ originWhitelist: ['*'], allowsLinkPreview: false });
  });

  test.each([
    [LINK_URL, true],
    [`${LINK_URL}#page=2`, true],
    ['https://atlas.example/document-links/token/content', false],
    ['https://club.example/', false],
  ])('navigation to %s is allowed: %s', (url, expected) => {
    expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
  });

  test.each([
    ['onHttpError', { statusCode: 410 }, 'expired'],
    ['onHttpError', { statusCode: 502 }, 'failed'],
    ['onMessage', { data: 'expired' }, 'expired'],
    ['onMessage', { data: 'failed' }, 'failed'],
    ['onError', {}, 'failed'],
    ['onContentProcessDidTerminate', {}, 'failed'],
    ['onRenderProcessGone', {}, 'failed'],
  ])('%s with %j reports %s', (eventName, nativeEvent, expectedFailure) => {
    const onFailure = jest.fn();
    renderWebView(onFailure)[eventName]({ nativeEvent });
    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });
});
