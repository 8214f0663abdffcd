import { existsSync, statSync, truncateSync } from 'node:fs';
import type { LocationKind } from '../../../src/ports/drive';
import { AppError } from '../../../src/ports/errors';

const FAT32_MAX_FILE_BYTE_SIZE = 2 ** 32 - 1;
const FAT32_MAX_DIRECTORY_ENTRY_COUNT = 65_534;

export interface VolumeOptions {
  /** An existing directory that is the volume's root. */
  directory: string;
  name?: string;
  uuid?: string | null;
  locationKind?: LocationKind;
}

/** One drive. Tests and the preview assign its public fields directly. */
export class FakeVolume {
  readonly directory: string;
  name: string;
  uuid: string | null;
  locationKind: LocationKind;

  isReadOnly = false;
  canSetFileDates = true;
  /** Apple's file systems can list `é` as `e` and a combining accent. */
  listsNamesInNfd = false;
  /** Null reports the figure of the host's file system. */
  totalByteCount: number | null = null;
  /** Writes lower it and deletions raise it. Null reports the figure of the host's file system. */
  freeByteCount: number | null = null;
  /** False makes `getFreeSpace` return null, as some Android providers do. */
  reportsFreeSpace = true;
  /** Makes calls on an unplugged drive reject with `notFound` in place of `driveUnavailable`. */
  reportsNotFoundAfterUnplug = false;
  maxFileByteSize: number | null = null;
  maxDirectoryEntryCount: number | null = null;
  /** Called before each flush, with the file's path on the host. It can wait, unplug or throw. */
  onBeforeFlush: ((hostPath: string) => Promise<void> | void) | null = null;

  /** Bookmarks of an earlier generation are stale. */
  grantGeneration = 0;
  /** Identifies the current mount, or is null while unplugged. A handle is valid for one mount. */
  mountId: symbol | null = Symbol('mount');
  /** Host paths of the files that were written or renamed and not flushed since. */
  readonly unflushedPaths = new Set<string>();

  constructor(
    options: VolumeOptions,
    private readonly emitConnectionChange: () => void,
  ) {
    this.directory = options.directory;
    this.name = options.name ?? 'USB DRIVE';
    this.uuid = options.uuid ?? null;
    this.locationKind = options.locationKind ?? 'external';
  }

  get isPlugged(): boolean {
    return this.mountId !== null;
  }

  plug(): void {
    this.mountId ??= Symbol('mount');
    this.emitConnectionChange();
  }

  /** Removes the drive without ejecting it. As on FAT32, each unflushed file is left with 0 bytes. */
  unplug(): void {
    for (const hostPath of this.unflushedPaths) {
      if (!existsSync(hostPath)) continue;
      this.releaseSpace(statSync(hostPath).size);
      truncateSync(hostPath);
    }
    this.eject();
  }

  /** Removes the drive after the system has written its cache. */
  eject(): void {
    this.unflushedPaths.clear();
    this.mountId = null;
    this.emitConnectionChange();
  }

  /** Makes every existing bookmark reject with `bookmarkStale`, until the user picks again. */
  invalidateBookmarks(): void {
    this.grantGeneration += 1;
  }

  applyFat32Limits(): void {
    this.maxFileByteSize = FAT32_MAX_FILE_BYTE_SIZE;
    this.maxDirectoryEntryCount = FAT32_MAX_DIRECTORY_ENTRY_COUNT;
  }

  /** Throws unless a file can grow by `addedByteCount` to `fileByteSize`. */
  requireSpace(fileByteSize: number, addedByteCount: number): void {
    if (fileByteSize > (this.maxFileByteSize ?? Infinity)) {
      throw new AppError('fileTooLarge', `byteSize=${fileByteSize}: limit ${String(this.maxFileByteSize)}`);
    }
    if (addedByteCount > (this.freeByteCount ?? Infinity)) {
      throw new AppError('driveFull', `byteCount=${addedByteCount}: ${String(this.freeByteCount)} free`);
    }
  }

  allocateSpace(fileByteSize: number, addedByteCount: number): void {
    this.requireSpace(fileByteSize, addedByteCount);
    if (this.freeByteCount !== null) this.freeByteCount -= addedByteCount;
  }

  releaseSpace(byteCount: number): void {
    if (this.freeByteCount !== null) this.freeByteCount += byteCount;
  }
}
