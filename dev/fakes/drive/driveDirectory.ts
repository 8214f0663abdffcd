import { lstatSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { DirectoryEntry, FileDigest } from '../../../src/ports/drive';
import { AppError } from '../../../src/ports/errors';
import type { EnqueueTask } from '../../../src/ports/taskQueue';
import { runAsync } from '../deferred';
import { hashChunks, readFileChunks } from '../fileChunks';
import type { Cancellation } from '../requestRegistry';
import type { CaseInsensitivePaths } from './caseInsensitivePaths';
import type { FakeVolume } from './fakeVolume';
import { requireValidName, splitRelativePath } from './relativePaths';
import { WritableFile } from './writableFile';

const PARTIAL_SUFFIX = '.photo-backup.partial';
/** The phone lists a directory on another thread, so a listing must not block this one for long. */
const ENTRIES_PER_TASK = 256;

export interface DriveContext {
  paths: CaseInsensitivePaths;
  /** Makes each lookup atomic with the change that depends on it. */
  enqueueTask: EnqueueTask;
  shouldFsync: boolean;
}

/** The file operations of one handle. They throw Node's errors, which `FakeDrive` converts. */
export class DriveDirectory {
  private readonly mountId: symbol | null;

  constructor(
    readonly volume: FakeVolume,
    readonly rootPath: string,
    private readonly context: DriveContext,
  ) {
    this.mountId = volume.mountId;
  }

  requireMounted(): void {
    if (this.volume.mountId !== this.mountId) {
      throw new AppError('driveUnavailable', `volumeName=${this.volume.name} was unplugged`);
    }
  }

  findHostPath(relativePath: string): Promise<string> {
    return this.context.enqueueTask(() => this.resolveExistingPath(relativePath));
  }

  async listDirectory(relativePath: string): Promise<DirectoryEntry[]> {
    const directory = await this.findHostPath(relativePath);
    this.context.paths.discardIndex(directory);
    const entries: DirectoryEntry[] = [];
    for (const [index, name] of (await fs.readdir(directory)).entries()) {
      if (index % ENTRIES_PER_TASK === ENTRIES_PER_TASK - 1) await setImmediate();
      const stats = lstatSync(`${directory}/${name}`, { throwIfNoEntry: false });
      if (stats === undefined) continue;
      entries.push({
        name: this.volume.listsNamesInNfd ? name.normalize('NFD') : name,
        isDirectory: stats.isDirectory(),
        byteSize: stats.isDirectory() ? 0 : stats.size,
      });
    }
    return entries;
  }

  createDirectory(relativePath: string): Promise<void> {
    return this.context.enqueueTask(async () => {
      await this.resolveExistingPath('');
      let parentPath = this.rootPath;
      for (const name of splitRelativePath(relativePath)) {
        const { hostPath, isExisting } = await this.context.paths.resolvePath(path.join(parentPath, name));
        if (!isExisting) {
          await this.requireCreatable(hostPath);
          await fs.mkdir(hostPath);
          await this.context.paths.recordChange({ addedPath: hostPath });
        } else if (!(await fs.lstat(hostPath)).isDirectory()) {
          throw new AppError('alreadyExists', `relativePath=${relativePath}: ${name} is a file`);
        }
        parentPath = hostPath;
      }
    });
  }

  createFile(relativePath: string): Promise<WritableFile> {
    return this.context.enqueueTask(async () => {
      const hostPath = await this.resolveNewPath(relativePath);
      const fileHandle = await fs.open(hostPath, 'wx');
      this.volume.unflushedPaths.add(hostPath);
      await this.context.paths.recordChange({ addedPath: hostPath });
      return new WritableFile(this, hostPath, fileHandle);
    });
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const hostPath = await this.context.enqueueTask(async () =>
      this.renameEntry(await this.resolveExistingPath(sourcePath), await this.resolveNewPath(targetPath)),
    );
    await this.flushHostPath(hostPath);
  }

  async flushFile(relativePath: string): Promise<void> {
    await this.flushHostPath(await this.findHostPath(relativePath));
  }

  async flushOpenFile(hostPath: string, fileHandle: fs.FileHandle): Promise<void> {
    await this.volume.onBeforeFlush?.(hostPath);
    if (this.context.shouldFsync) await fileHandle.sync();
    this.requireMounted();
    this.volume.unflushedPaths.delete(hostPath);
  }

  deleteFile(relativePath: string): Promise<void> {
    return this.context.enqueueTask(async () => {
      const hostPath = await this.resolveExistingPath(relativePath);
      const { size } = await fs.lstat(hostPath);
      this.requireWritable();
      await fs.unlink(hostPath);
      this.volume.releaseSpace(size);
      this.volume.unflushedPaths.delete(hostPath);
      await this.context.paths.recordChange({ removedPath: hostPath });
    });
  }

  async setFileDates(relativePath: string, date: number): Promise<boolean> {
    const hostPath = await this.findHostPath(relativePath);
    this.requireWritable();
    if (!this.volume.canSetFileDates) return false;
    await fs.utimes(hostPath, new Date(date), new Date(date));
    return true;
  }

  async hashFile(relativePath: string, cancellation: Cancellation): Promise<FileDigest> {
    const hostPath = await this.findHostPath(relativePath);
    return hashChunks(
      (consumeChunk) => readFileChunks(hostPath, consumeChunk),
      () => runAsync(cancellation.throwIfCancelled),
    );
  }

  async readTextFile(relativePath: string, maxByteSize: number): Promise<string> {
    const hostPath = await this.findHostPath(relativePath);
    const { size } = await fs.lstat(hostPath);
    if (size > maxByteSize) {
      throw new AppError('fileTooLarge', `relativePath=${relativePath}: ${size} bytes, limit ${maxByteSize}`);
    }
    return fs.readFile(hostPath, 'utf8');
  }

  async writeTextFile(relativePath: string, text: string): Promise<void> {
    const partialPath = relativePath + PARTIAL_SUFFIX;
    const partialFile = await this.context.enqueueTask(() => this.resolvePath(partialPath));
    if (partialFile.isExisting) await this.deleteFile(partialPath);

    const file = await this.createFile(partialPath);
    try {
      await file.write(Buffer.from(text));
      await file.flush();
    } finally {
      await file.close();
    }

    const hostPath = await this.context.enqueueTask(async () => {
      const target = await this.resolvePath(relativePath);
      if (target.isExisting) this.volume.releaseSpace((await fs.lstat(target.hostPath)).size);
      return this.renameEntry(file.hostPath, target.hostPath);
    });
    await this.flushHostPath(hostPath);
  }

  private async renameEntry(removedPath: string, addedPath: string): Promise<string> {
    const isFile = (await fs.lstat(removedPath)).isFile();
    this.requireWritable();
    await fs.rename(removedPath, addedPath);
    this.volume.unflushedPaths.delete(removedPath);
    if (isFile && this.volume.mountId === this.mountId) this.volume.unflushedPaths.add(addedPath);
    await this.context.paths.recordChange({ removedPath, addedPath });
    return addedPath;
  }

  private async flushHostPath(hostPath: string): Promise<void> {
    const fileHandle = await fs.open(hostPath, 'r');
    try {
      await this.flushOpenFile(hostPath, fileHandle);
    } finally {
      await fileHandle.close();
    }
  }

  private resolvePath(relativePath: string): Promise<{ hostPath: string; isExisting: boolean }> {
    this.requireMounted();
    return this.context.paths.resolvePath(path.join(this.rootPath, ...splitRelativePath(relativePath)));
  }

  private async resolveExistingPath(relativePath: string): Promise<string> {
    const { hostPath, isExisting } = await this.resolvePath(relativePath);
    if (!isExisting) throw new AppError('notFound', `relativePath=${relativePath}`);
    return hostPath;
  }

  private async resolveNewPath(relativePath: string): Promise<string> {
    const { hostPath, isExisting } = await this.resolvePath(relativePath);
    if (isExisting) throw new AppError('alreadyExists', `relativePath=${relativePath}`);
    await this.requireCreatable(hostPath);
    return hostPath;
  }

  private async requireCreatable(hostPath: string): Promise<void> {
    requireValidName(path.basename(hostPath));
    const { maxDirectoryEntryCount } = this.volume;
    if (maxDirectoryEntryCount !== null) {
      const entryCount = await this.context.paths.countEntries(path.dirname(hostPath));
      if (entryCount >= maxDirectoryEntryCount) {
        throw new AppError('directoryFull', `hostPath=${hostPath}: its directory has ${entryCount} entries`);
      }
    }
    this.requireWritable();
  }

  private requireWritable(): void {
    this.requireMounted();
    if (this.volume.isReadOnly) throw new AppError('notWritable', `volumeName=${this.volume.name}`);
  }
}
