import type { Unsubscribe } from './subscription';

/**
 * `internal` is the phone's own storage. `library` is a directory that the phone's own photos live
 * in, such as `DCIM` on Android.
 */
export const LOCATION_KINDS = ['external', 'internal', 'cloud', 'library'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export interface ResolvedBookmark {
  /** Valid until `releaseHandle`. Each call of `resolveBookmark` returns a new handle. */
  handle: string;
  /** The bookmark to store from now on, when the system reported the given one as stale. */
  refreshedBookmark: string | null;
}

export interface VolumeInfo {
  volumeName: string;
  volumeUuid: string | null;
  /** The directory's path within its volume, such as `/Photo Backup`; `/` for the root. */
  displayPath: string;
  locationKind: LocationKind;
  totalByteCount: number | null;
  maxFileByteSize: number | null;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  byteSize: number;
}

export interface FileDigest {
  byteSize: number;
  /** SHA-256 in lowercase hexadecimal. */
  contentHash: string;
}

/**
 * Paths are relative to the directory of `handle`, with `/` as separator; the empty path is that
 * directory. A path that leaves it is rejected with `invalidPath`.
 *
 * After an unplug any call can reject with any drive code, `notFound` included.
 */
export interface Drive {
  /** Shows the system picker. Resolves to a bookmark, or to null when the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Rejects with `driveUnavailable` or `bookmarkStale`. */
  resolveBookmark(bookmark: string): Promise<ResolvedBookmark>;
  releaseHandle(handle: string): Promise<void>;
  /** Gives up the persisted access that the bookmark stands for. */
  releaseBookmark(bookmark: string): Promise<void>;
  getVolumeInfo(handle: string): Promise<VolumeInfo>;
  /** In bytes; null when unknown. */
  getFreeSpace(handle: string): Promise<number | null>;
  listDirectory(handle: string, relativePath: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents, but never the directory of `handle`. Accepts an existing directory. */
  createDirectory(handle: string, relativePath: string): Promise<void>;
  /**
   * Moves a file or a directory into an existing directory, then flushes it. Never replaces:
   * rejects with `alreadyExists`, also when the existing name differs only by case.
   */
  moveFile(handle: string, sourcePath: string, targetPath: string): Promise<void>;
  flushFile(handle: string, relativePath: string): Promise<void>;
  /** Deletes one file, never a directory. Rejects with `notFound` when it is absent. */
  deleteFile(handle: string, relativePath: string): Promise<void>;
  /** Sets the creation and modification dates (epoch milliseconds). Returns whether they applied. */
  setFileDates(handle: string, relativePath: string, date: number): Promise<boolean>;
  /** Reads from the drive and not from the cache, where the system allows. */
  hashFile(requestId: string, handle: string, relativePath: string): Promise<FileDigest>;
  /** Makes a `hashFile` request reject with `cancelled`. Ignores an unknown `requestId`. */
  cancelRequest(requestId: string): Promise<void>;
  /** Decodes UTF-8, replacing invalid bytes. Rejects with `fileTooLarge` without reading. */
  readTextFile(handle: string, relativePath: string, maxByteSize: number): Promise<string>;
  /**
   * Creates or replaces a metadata file and flushes it. Where the system can replace atomically,
   * the temporary file is `<relativePath>.photo-backup.partial`.
   */
  writeTextFile(handle: string, relativePath: string, text: string): Promise<void>;
  /** A URI for `Image` that outlives `handle`, or null when there is no thumbnail. */
  getFileThumbnailUri(handle: string, relativePath: string, pixelSize: number): Promise<string | null>;
  openInFileBrowser(handle: string): Promise<void>;
  /** A hint that a volume may have been mounted or unmounted. iOS has no such event and polls. */
  onConnectionChange(listener: () => void): Unsubscribe;
}
