import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import {
  listDirectoriesOfAlbum,
  saveListingSummary,
  type Directory,
} from '../../database/directoryRepository';
import { listItemIdsOfMismatchedFiles } from '../../database/fileRepository';
import { markItemsPending } from '../../database/itemRepository';
import { enqueueMismatchedItems } from '../../database/runQueueRepository';
import { forEachConcurrently } from '../concurrency';
import type { RunContext } from '../context';
import { isVisibleFile, listEntriesAndDeletePartials, rethrowIfFatal } from '../driveAccess';
import { discoverDirectories } from './discoverDirectories';

// One directory is listed while the previous one is compared.
const MAX_CONCURRENT_DIRECTORY_COUNT = 2;

/** Queues each item that has a file that is missing from the drive or has the wrong size. */
export async function runQuickCompare(context: RunContext, album: AlbumDirectory): Promise<void> {
  await discoverDirectories(context, album);
  const directories = await listDirectoriesOfAlbum(context.database, album.id);
  await forEachConcurrently(directories, MAX_CONCURRENT_DIRECTORY_COUNT, (directory) =>
    compareDirectory(context, directory),
  );
}

async function compareDirectory(context: RunContext, directory: Directory): Promise<void> {
  const { database, run, control } = context;
  control.throwIfCancelled();
  const entries = await listEntriesAndDeletePartials(context, directory.relativePath).catch(
    async (error: unknown) => {
      await rethrowIfFatal(context, error);
      // All items of an unreadable directory are queued. Each lists it again before it concludes
      // that a file is gone, and fails if it cannot.
      return [];
    },
  );

  const files = entries.filter(isVisibleFile);
  const itemIds = await listItemIdsOfMismatchedFiles(database, directory.id, files);
  await database.runTransaction(async (transaction) => {
    await saveListingSummary(transaction, directory.id, {
      listedFileCount: files.length,
      mismatchedFileCount: itemIds.length,
    });
    if (itemIds.length === 0) return;
    await markItemsPending(transaction, itemIds);
    await enqueueMismatchedItems(
      transaction,
      { runId: run.id, albumDirectoryId: directory.albumDirectoryId },
      itemIds,
    );
  });
}
