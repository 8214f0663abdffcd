import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import {
  listDirectoriesOfAlbum,
  saveListingSummary,
  type Directory,
} from '../../database/directoryRepository';
import { listItemIdsOfMismatchedFiles } from '../../database/fileRepository';
import { markItemsPending } from '../../database/itemRepository';
import { enqueueMismatchedItems, enqueueResizedCopies } from '../../database/runQueueRepository';
import { forEachConcurrently } from '../concurrency';
import type { RunContext } from '../context';
import { catchIsolatedError, isVisibleFile, listEntriesAndDeletePartials } from '../driveAccess';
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
  // All items of an unreadable directory are queued. Each lists it again before it concludes that
  // a file is gone, and fails if it cannot.
  const entries = await catchIsolatedError(
    context,
    listEntriesAndDeletePartials(context, directory.relativePath),
  );
  const files = entries?.filter(isVisibleFile) ?? [];
  const itemIds = await listItemIdsOfMismatchedFiles(database, directory.id, files);
  await database.runTransaction(async (transaction) => {
    await saveListingSummary(transaction, directory.id, {
      listedFileCount: files.length,
      mismatchedFileCount: itemIds.length,
    });
    if (itemIds.length === 0) return;
    const queueKey = { runId: run.id, albumDirectoryId: directory.albumDirectoryId };
    await markItemsPending(transaction, itemIds);
    await enqueueMismatchedItems(transaction, queueKey, itemIds);
    await enqueueResizedCopies(transaction, queueKey, { directoryId: directory.id, entries: files });
  });
}
