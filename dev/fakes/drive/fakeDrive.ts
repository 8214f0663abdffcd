import { existsSync, realpathSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import type {
  DirectoryEntry,
  Drive,
  FileDigest,
  ResolvedBookmark,
  VolumeInfo,
} from '../../../src/ports/drive';
import { AppError } from '../../../src/ports/errors';
import { createEmitter, type Unsubscribe } from '../../../src/ports/subscription';
import { createTaskQueue } from '../../../src/ports/taskQueue';
import { runAsync } from '../deferred';
import { RequestRegistry } from '../requestRegistry';
import type { CreateThumbnailUri } from '../thumbnails';
import { CaseInsensitivePaths } from './caseInsensitivePaths';
import { DriveDirectory, type DriveContext } from './driveDirectory';
import { convertToDriveError } from './driveErrors';
import { FakeVolume, type VolumeOptions } from './fakeVolume';
import type { WritableFile } from './writableFile';

/** Holds no process state, so that a stored bookmark resolves after a restart. */
const BookmarkSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ volumeDirectory: v.string(), relativePath: v.string(), grantGeneration: v.number() }),
);

export interface PickerAnswer {
  volume: FakeVolume;
  /** An existing directory within the volume. Default: its root. */
  relativePath?: string;
}

export interface FakeDriveOptions {
  shouldFsync: boolean;
  createThumbnailUri: CreateThumbnailUri;
}

export class FakeDrive implements Drive {
  readonly volumes: FakeVolume[] = [];
  /** What the system picker returns from now on; null cancels it. The first volume sets it. */
  pickerAnswer: PickerAnswer | null = null;
  /** Host paths passed to `openInFileBrowser`. */
  readonly openedDirectories: string[] = [];

  private readonly context: DriveContext;
  private readonly directoriesByHandle = new Map<string, DriveDirectory>();
  private readonly releasedBookmarks = new Set<string>();
  private readonly requests = new RequestRegistry();
  private readonly connectionChanges = createEmitter();
  private createdHandleCount = 0;

  constructor(private readonly options: FakeDriveOptions) {
    const { shouldFsync } = options;
    this.context = { paths: new CaseInsensitivePaths(), enqueueTask: createTaskQueue(), shouldFsync };
  }

  get openHandleCount(): number {
    return this.directoriesByHandle.size;
  }

  /** Adds a volume that is plugged in. */
  addVolume(options: VolumeOptions): FakeVolume {
    const volumeOptions = { ...options, directory: realpathSync(options.directory) };
    const volume = new FakeVolume(volumeOptions, this.connectionChanges.emit);
    if (this.volumes.length === 0) this.pickerAnswer = { volume };
    this.volumes.push(volume);
    this.connectionChanges.emit();
    return volume;
  }

  /** Drops the requests and handles of a process that has ended. */
  releaseProcessResources(): void {
    this.requests.cancelAllRequests();
    this.directoriesByHandle.clear();
  }

  /** For `FakePhotoLibrary.exportResource`, which writes to the drive as the native module does. */
  createFile(handle: string, relativePath: string): Promise<WritableFile> {
    return this.runOperation(handle, (directory) => directory.createFile(relativePath));
  }

  pickDirectory(): Promise<string | null> {
    return runAsync(() => {
      if (this.pickerAnswer?.volume.isPlugged !== true) return null;
      const { volume, relativePath = '' } = this.pickerAnswer;
      const { directory: volumeDirectory, grantGeneration } = volume;
      // As on Android, picking a directory again returns the same bookmark and renews its grant.
      const bookmark = JSON.stringify({ volumeDirectory, relativePath, grantGeneration });
      this.releasedBookmarks.delete(bookmark);
      return bookmark;
    });
  }

  resolveBookmark(bookmark: string): Promise<ResolvedBookmark> {
    return runAsync(() => {
      const result = v.safeParse(BookmarkSchema, bookmark);
      if (!result.success) throw new AppError('bookmarkStale', `bookmark=${bookmark} is malformed`);
      const { volumeDirectory, relativePath, grantGeneration } = result.output;

      const volume = this.volumes.find(({ directory }) => directory === volumeDirectory);
      if (volume?.isPlugged !== true) throw new AppError('driveUnavailable', `bookmark=${bookmark}`);

      const rootPath = path.join(volumeDirectory, relativePath);
      const isGranted = grantGeneration === volume.grantGeneration && !this.releasedBookmarks.has(bookmark);
      if (!isGranted || !existsSync(rootPath)) throw new AppError('bookmarkStale', `bookmark=${bookmark}`);

      this.createdHandleCount += 1;
      const handle = `handle-${this.createdHandleCount}`;
      this.directoriesByHandle.set(handle, new DriveDirectory(volume, rootPath, this.context));
      return { handle, refreshedBookmark: null };
    });
  }

  releaseHandle(handle: string): Promise<void> {
    this.directoriesByHandle.delete(handle);
    return Promise.resolve();
  }

  releaseBookmark(bookmark: string): Promise<void> {
    this.releasedBookmarks.add(bookmark);
    return Promise.resolve();
  }

  getVolumeInfo(handle: string): Promise<VolumeInfo> {
    return this.runOperation(handle, async ({ volume, rootPath }) => {
      const { blocks, bsize } = await statfs(rootPath);
      return {
        volumeName: volume.name,
        volumeUuid: volume.uuid,
        displayPath: `/${path.relative(volume.directory, rootPath)}`,
        locationKind: volume.locationKind,
        totalByteCount: volume.totalByteCount ?? blocks * bsize,
        maxFileByteSize: volume.maxFileByteSize,
      };
    });
  }

  getFreeSpace(handle: string): Promise<number | null> {
    return this.runOperation(handle, async ({ volume, rootPath }) => {
      if (!volume.reportsFreeSpace) return null;
      const { bavail, bsize } = await statfs(rootPath);
      return volume.freeByteCount ?? bavail * bsize;
    });
  }

  listDirectory(handle: string, relativePath: string): Promise<DirectoryEntry[]> {
    return this.runOperation(handle, (directory) => directory.listDirectory(relativePath));
  }

  createDirectory(handle: string, relativePath: string): Promise<void> {
    return this.runOperation(handle, (directory) => directory.createDirectory(relativePath));
  }

  moveFile(handle: string, sourcePath: string, targetPath: string): Promise<void> {
    return this.runOperation(handle, (directory) => directory.moveFile(sourcePath, targetPath));
  }

  flushFile(handle: string, relativePath: string): Promise<void> {
    return this.runOperation(handle, (directory) => directory.flushFile(relativePath));
  }

  deleteFile(handle: string, relativePath: string): Promise<void> {
    return this.runOperation(handle, (directory) => directory.deleteFile(relativePath));
  }

  setFileDates(handle: string, relativePath: string, date: number): Promise<boolean> {
    return this.runOperation(handle, (directory) => directory.setFileDates(relativePath, date));
  }

  hashFile(requestId: string, handle: string, relativePath: string): Promise<FileDigest> {
    return this.requests.runRequest(requestId, (cancellation) =>
      this.runOperation(handle, (directory) => directory.hashFile(relativePath, cancellation)),
    );
  }

  cancelRequest(requestId: string): Promise<void> {
    this.requests.cancelRequest(requestId);
    return Promise.resolve();
  }

  readTextFile(handle: string, relativePath: string, maxByteSize: number): Promise<string> {
    return this.runOperation(handle, (directory) => directory.readTextFile(relativePath, maxByteSize));
  }

  writeTextFile(handle: string, relativePath: string, text: string): Promise<void> {
    return this.runOperation(handle, (directory) => directory.writeTextFile(relativePath, text));
  }

  getFileThumbnailUri(handle: string, relativePath: string, pixelSize: number): Promise<string | null> {
    return this.runOperation(handle, async (directory) =>
      this.options.createThumbnailUri(await directory.findHostPath(relativePath), pixelSize),
    );
  }

  openInFileBrowser(handle: string): Promise<void> {
    return this.runOperation(handle, async (directory) => {
      this.openedDirectories.push(await directory.findHostPath(''));
    });
  }

  onConnectionChange(listener: () => void): Unsubscribe {
    return this.connectionChanges.subscribe(listener);
  }

  private async runOperation<Result>(
    handle: string,
    operation: (directory: DriveDirectory) => Promise<Result>,
  ): Promise<Result> {
    const directory = this.directoriesByHandle.get(handle);
    if (directory === undefined) throw new AppError('driveUnavailable', `handle=${handle} is not open`);
    try {
      directory.requireMounted();
      return await operation(directory);
    } catch (error) {
      const driveError = convertToDriveError(error);
      // Linux's FAT32 driver reports ENOENT after an unplug, so callers must not trust `notFound`.
      if (driveError.code === 'driveUnavailable' && directory.volume.reportsNotFoundAfterUnplug) {
        throw new AppError('notFound', driveError.message);
      }
      throw driveError;
    }
  }
}
