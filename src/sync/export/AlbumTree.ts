import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import { ensureDirectory, listLinkableSubdirectories } from '../../database/directoryRepository';
import { forEachInSlices } from '../../ports/forEachInSlices';
import type { Resource } from '../../ports/photoLibrary';
import { createTaskQueue } from '../../ports/taskQueue';
import { discoverDirectories } from '../albums/discoverDirectories';
import type { TaskContext } from '../context';
import { catchIsolatedError } from '../driveAccess';
import { getLinkKey, getPreferredFileName } from '../naming/fileNames';
import { OpenDirectory, type UntrackedFile } from './OpenDirectory';

/** The directories of one album, opened on demand for one pass over its queue. */
export class AlbumTree {
  /** Links run one at a time, so that two assets never take the same file. */
  readonly enqueueLink = createTaskQueue();
  private readonly directoryBySubdirectory = new Map<string, Promise<OpenDirectory>>();
  private readonly openDirectories: OpenDirectory[] = [];
  private readonly untrackedFilesByLinkKey = new Map<string, UntrackedFile[]>();
  private linkableDirectoriesOpening?: Promise<void>;

  constructor(
    private readonly context: TaskContext,
    readonly album: AlbumDirectory,
  ) {}

  getDirectory(subdirectory: string): Promise<OpenDirectory> {
    const directory = this.directoryBySubdirectory.get(subdirectory) ?? this.openDirectory(subdirectory);
    this.directoryBySubdirectory.set(subdirectory, directory);
    return directory;
  }

  private async openDirectory(subdirectory: string): Promise<OpenDirectory> {
    const row = await ensureDirectory(this.context.database, this.album.id, subdirectory);
    const directory = await OpenDirectory.open(this.context, row);
    await forEachInSlices(directory.listUntrackedFiles(), (file) => {
      const linkKey = getLinkKey(file.entry.name);
      const files = this.untrackedFilesByLinkKey.get(linkKey) ?? [];
      files.push(file);
      this.untrackedFilesByLinkKey.set(linkKey, files);
    });
    this.openDirectories.push(directory);
    return directory;
  }

  /**
   * The untracked files that have the name of `resource`, with or without a suffix, and its size if
   * that is known. Searches the open directories and each one that can hold an untracked file.
   */
  async findLinkCandidates(original: Resource, resource: Resource): Promise<UntrackedFile[]> {
    this.linkableDirectoriesOpening ??= this.openLinkableDirectories();
    await this.linkableDirectoriesOpening;
    if (this.untrackedFilesByLinkKey.size === 0) return [];
    const files =
      this.untrackedFilesByLinkKey.get(getLinkKey(getPreferredFileName(original, resource))) ?? [];
    return files.filter(
      ({ directory, entry }) =>
        (resource.byteSize ?? entry.byteSize) === entry.byteSize && directory.isUntracked(entry.name),
    );
  }

  private async openLinkableDirectories(): Promise<void> {
    await discoverDirectories(this.context, this.album);
    for (const subdirectory of await listLinkableSubdirectories(this.context.database, this.album.id)) {
      this.context.control.throwIfCancelled();
      // An unreadable directory fails only the items that belong in it.
      await catchIsolatedError(this.context, this.getDirectory(subdirectory));
    }
  }

  async close(): Promise<void> {
    for (const directory of this.openDirectories) await directory.close();
  }
}
