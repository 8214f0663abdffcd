import type { SqlExecutor } from '../../database/database';
import {
  detachItem,
  saveItemRow,
  saveItemWithFiles,
  type ExportedFile,
  type ExportedItem,
} from '../../database/itemRepository';
import type { QueueEntry } from '../../database/runQueueRepository';
import type { FileDigest } from '../../ports/drive';
import type { Resource, ResourceKind, ResourceRequest } from '../../ports/photoLibrary';
import type { RunContext } from '../context';
import { rethrowIfFatal } from '../driveAccess';
import type { AlbumTree } from './AlbumTree';
import type { ReplacedFiles } from './ReplacedFiles';
import type { SpaceBudget } from './SpaceBudget';

/** What the items of one pass over an album's queue share. */
export interface PassContext extends RunContext {
  tree: AlbumTree;
  spaceBudget: SpaceBudget;
  replacedFiles: ReplacedFiles;
  isNetworkAllowed: boolean;
}

export interface FileFailure {
  /** Null when the failure is the whole item's. */
  kind: ResourceKind | null;
  error: unknown;
}

type StoredFile = ExportedFile & { state: 'done' | 'damaged' };

/** Whether the file was once completely written to the drive. */
export function isStored(file: ExportedFile | undefined): file is StoredFile {
  return file?.state === 'done' || file?.state === 'damaged';
}

function createItem(albumDirectoryId: number, entry: QueueEntry): ExportedItem {
  return {
    albumDirectoryId,
    assetId: entry.assetId,
    status: 'pending',
    errorCode: null,
    sourceVersion: null,
    mediaType: entry.mediaType,
    creationDate: entry.creationDate,
    omitsPairedVideo: false,
    omitsEdits: false,
    requiresReview: false,
    isRetained: false,
    files: [],
  };
}

/** The working state of one queued item: its row, what went wrong and what was transferred. */
export class ItemJob {
  readonly failures: FileFailure[] = [];
  resources: Resource[] = [];
  readByteCount = 0;
  copiedByteCount = 0;
  hasWrittenFile = false;
  wasRepaired = false;
  readonly item: ExportedItem;
  /** The item as the database has it; undefined before its first save. */
  private savedItem?: ExportedItem;

  constructor(
    readonly context: PassContext,
    readonly entry: QueueEntry,
    storedItem?: ExportedItem,
  ) {
    this.item = storedItem ?? createItem(context.tree.album.id, entry);
    this.savedItem = storedItem && { ...storedItem };
  }

  findFile(kind: ResourceKind | null): ExportedFile | undefined {
    return this.item.files.find((file) => file.kind === kind);
  }

  findResource(kind: ResourceKind): Resource | undefined {
    return this.resources.find((resource) => resource.kind === kind);
  }

  setFile(file: ExportedFile): void {
    this.item.files = [...this.item.files.filter(({ kind }) => kind !== file.kind), file];
  }

  removeFile(kind: ResourceKind): void {
    this.item.files = this.item.files.filter((file) => file.kind !== kind);
  }

  /** Records the failure of one file, so that the item's other files are still processed. */
  async isolateFailure(kind: ResourceKind | null, task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      await rethrowIfFatal(this.context, error);
      this.failures.push({ kind, error });
    }
  }

  /** Writes only what has changed since the last save. */
  async saveItem(transaction: SqlExecutor): Promise<void> {
    const { item, savedItem } = this;
    if (JSON.stringify(item.files) !== JSON.stringify(savedItem?.files ?? []))
      await saveItemWithFiles(transaction, item);
    else if (JSON.stringify(item) !== JSON.stringify(savedItem)) await saveItemRow(transaction, item);
    this.savedItem = { ...item };
  }

  /** Commits the files so far. The item does not count as backed up until its result is saved. */
  saveCheckpoint(): Promise<void> {
    if (this.item.status === 'done') this.item.status = 'pending';
    return this.context.database.runTransaction((transaction) => this.saveItem(transaction));
  }

  /** Leaves the stored files on the drive as the copy of a photo that has left the phone, and starts afresh. */
  async detachStoredCopy(): Promise<void> {
    await detachItem(this.context.database, this.item);
    Object.assign(this.item, createItem(this.item.albumDirectoryId, this.entry));
    this.savedItem = undefined;
  }

  hashSource(resource: Resource): Promise<FileDigest> {
    return this.readSource(resource, (request) => this.context.photoLibrary.hashResource(request));
  }

  /** Runs a cancellable photo library request and reports its progress. */
  async readSource(
    resource: Resource,
    read: (request: ResourceRequest) => Promise<FileDigest>,
  ): Promise<FileDigest> {
    const { control, photoLibrary, progress, isNetworkAllowed } = this.context;
    const digest = await control.runRequest(photoLibrary, (requestId) => {
      progress.startRequest(this.entry, requestId, resource.fileName);
      return read({ requestId, assetId: resource.assetId, kind: resource.kind, isNetworkAllowed });
    });
    this.readByteCount += digest.byteSize;
    progress.setReadByteCount(this.entry, this.readByteCount);
    return digest;
  }
}
