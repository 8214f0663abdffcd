import { listDamagedPathKeys } from '../../database/damagedFileRepository';
import { setPartialFileFlag, type Directory } from '../../database/directoryRepository';
import { listOrphanFiles, listRecordedFileNames, type OrphanFile } from '../../database/fileRepository';
import type { DirectoryEntry } from '../../ports/drive';
import { forEachInSlices } from '../../ports/forEachInSlices';
import { parseDirectoryHashes, readChecksumText } from '../checksums/checksumFiles';
import { getChecksumListName } from '../checksums/checksumFormat';
import type { TaskContext } from '../context';
import { catchNotFound, isVisibleFile, listEntriesAndDeletePartials } from '../driveAccess';
import { Listing } from '../Listing';
import { joinPath } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';

/** A file that no existing asset's row tracks. */
export interface UntrackedFile {
  directory: OpenDirectory;
  entry: DirectoryEntry;
  /** The row that tracks it for an asset id that is not in the library. */
  orphan?: OrphanFile;
  /** Set once the file has been read. */
  actualHash?: string;
}

/** A directory that was listed once, and whose listing the run keeps up to date as it writes. */
export class OpenDirectory {
  private readonly recordedNameKeys = new Set<string>();
  private readonly untrackedFileByNameKey = new Map<string, UntrackedFile>();
  private writePreparation?: Promise<void>;
  private listedHashes?: Promise<Map<string, string>>;
  private hasOrphanedPartialFile = false;

  private constructor(
    private readonly context: TaskContext,
    readonly row: Directory,
    readonly listing: Listing,
  ) {}

  static async open(context: TaskContext, row: Directory): Promise<OpenDirectory> {
    const entries = await listEntriesAndDeletePartials(context, row.relativePath);
    const directory = new OpenDirectory(context, row, await Listing.create(entries));
    await directory.loadRecordedNames(entries);
    return directory;
  }

  private async loadRecordedNames(entries: DirectoryEntry[]): Promise<void> {
    const { storedNames, reservedNames } = await listRecordedFileNames(this.context.database, this.row.id);
    const orphanByNameKey = new Map<string, OrphanFile>();
    await forEachInSlices(await listOrphanFiles(this.context.database, this.row.id), (orphan) =>
      orphanByNameKey.set(getNameKey(orphan.fileName), orphan),
    );

    await forEachInSlices(storedNames, this.reserveName);
    await forEachInSlices(entries, (entry) => {
      const nameKey = getNameKey(entry.name);
      const orphan = orphanByNameKey.get(nameKey);
      if (isVisibleFile(entry) && (orphan !== undefined || !this.recordedNameKeys.has(nameKey))) {
        this.untrackedFileByNameKey.set(nameKey, { directory: this, entry, orphan });
      }
    });
    await forEachInSlices(reservedNames, this.reserveName);
  }

  getPath(fileName: string): string {
    return joinPath(this.row.relativePath, fileName);
  }

  readonly isNameTaken = (fileName: string): boolean =>
    this.listing.hasName(fileName) || this.recordedNameKeys.has(getNameKey(fileName));

  readonly reserveName = (fileName: string): void => {
    this.recordedNameKeys.add(getNameKey(fileName));
  };

  releaseName(fileName: string): void {
    this.recordedNameKeys.delete(getNameKey(fileName));
  }

  listUntrackedFiles(): UntrackedFile[] {
    return [...this.untrackedFileByNameKey.values()];
  }

  isUntracked(fileName: string): boolean {
    return this.untrackedFileByNameKey.has(getNameKey(fileName));
  }

  markTracked(fileName: string): void {
    this.untrackedFileByNameKey.delete(getNameKey(fileName));
  }

  /** The hashes of the directory's checksum list, by name key. */
  getListedHashes(): Promise<Map<string, string>> {
    this.listedHashes ??= this.readListedHashes();
    return this.listedHashes;
  }

  private async readListedHashes(): Promise<Map<string, string>> {
    const { context, row } = this;
    const text = await readChecksumText(context, getChecksumListName(row.relativePath));
    const damagedPathKeys = new Set(await listDamagedPathKeys(context.database, context.destination.id));
    const hashByNameKey = new Map<string, string>();
    await forEachInSlices(await parseDirectoryHashes(text ?? '', row.relativePath), ([name, contentHash]) => {
      if (!damagedPathKeys.has(getNameKey(this.getPath(name))))
        hashByNameKey.set(getNameKey(name), contentHash);
    });
    return hashByNameKey;
  }

  /** Creates the directory, and records that a crash from now on can leave a partial file in it. */
  prepareForWriting(): Promise<void> {
    const { database, drive, handle } = this.context;
    this.writePreparation ??= setPartialFileFlag(database, this.row.id, { mayHavePartialFiles: true }).then(
      () => drive.createDirectory(handle, this.row.relativePath),
    );
    return this.writePreparation;
  }

  /** Never rejects: a partial file that cannot be deleted now is left for the next run. */
  async deletePartialFile(partialPath: string): Promise<void> {
    await catchNotFound(this.context, this.context.drive.deleteFile(this.context.handle, partialPath)).catch(
      () => {
        this.hasOrphanedPartialFile = true;
      },
    );
  }

  async close(): Promise<void> {
    if (this.writePreparation === undefined || this.hasOrphanedPartialFile) return;
    await setPartialFileFlag(this.context.database, this.row.id, { mayHavePartialFiles: false });
  }
}
