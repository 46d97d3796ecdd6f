import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createSharing } from '@/platform/native/sharing';

const mockFileUris = new Set<string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FileSystemEntry {
    exists = true;
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
    write() {
      mockFileUris.add(this.uri);
    }
    delete() {
      for (const uri of mockFileUris) if (uri.startsWith(`${this.uri}/`)) mockFileUris.delete(uri);
    }
  }
  return {
    Directory: FileSystemEntry,
    File: FileSystemEntry,
    Paths: { cache: { uri: 'file:///cache' } },
  };
});

const SHARED_FILE = {
  fileName: 'agency.xlsx',
  mimeType: 'application/zip',
  bytes: new Uint8Array(1),
};

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  mockFileUris.clear();
});
afterEach(() => jest.useRealTimers());

test('the file exists while the share sheet is open', async () => {
  shareAsync.mockImplementation((uri) => mockFileUris.has(uri));
  await createSharing().shareFile(SHARED_FILE);
  expect(shareAsync).toHaveReturnedWith(true);
});

test('the file outlives the share sheet only on Android', async () => {
  await createSharing().shareFile(SHARED_FILE);
  expect(mockFileUris.size).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('the file is deleted within ten minutes, also when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed'));
  await expect(createSharing().shareFile(SHARED_FILE)).rejects.toThrow();
  jest.advanceTimersByTime(10 * 60_000);
  expect(mockFileUris.size).toBe(0);
});

test('a launch deletes the file of a process that ended during sharing', () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  void createSharing().shareFile(SHARED_FILE);
  createSharing();
  expect(mockFileUris.size).toBe(0);
});

test('text is shared with its title as the mail subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createSharing().shareText('Hookers', 'Three players');
  expect(share).toHaveBeenCalledWith(
    { title: 'Hookers', message: 'Three players' },
    expect.objectContaining({ subject: 'Hookers' }),
  );
});
