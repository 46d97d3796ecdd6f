import { Directory, type File, Paths } from 'expo-file-system';

export function deleteTemporaryEntry(entry: Directory | File): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The system also purges the cache and temporary directories.
  }
}

/** Call at launch: deletes the files of a process that ended before it could delete them. */
export function resetCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  deleteTemporaryEntry(directory);
  return directory;
}
