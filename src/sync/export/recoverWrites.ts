import { getFilePath, listActiveDirectories, setPartialFileFlag } from '../../database/directoryRepository';
import {
  listItemsWithUnconfirmedFiles,
  saveItemWithFiles,
  type ExportedFile,
  type ExportedItem,
} from '../../database/itemRepository';
import type { TaskContext } from '../context';
import {
  catchIsolatedError,
  catchNotFound,
  hashDriveFile,
  isSameContent,
  listEntriesAndDeletePartials,
  rethrowIfFatal,
} from '../driveAccess';

export interface ConfirmedWrite {
  item: ExportedItem;
  file: ExportedFile;
}

/**
 * Settles the writes that a crash or an unplug cut short, in selected albums and others alike.
 * Returns those that had completed.
 */
export async function recoverWrites(context: TaskContext): Promise<ConfirmedWrite[]> {
  const { database } = context;
  const directories = await listActiveDirectories(database);

  for (const { id, relativePath } of directories.filter((directory) => directory.mayHavePartialFiles)) {
    const entries = await catchIsolatedError(context, listEntriesAndDeletePartials(context, relativePath));
    if (entries !== null) await setPartialFileFlag(database, id, { mayHavePartialFiles: false });
  }

  const confirmedWrites: ConfirmedWrite[] = [];
  for (const item of await listItemsWithUnconfirmedFiles(database)) {
    for (const file of item.files.filter(({ state }) => state === 'unconfirmed')) {
      file.state = await confirmFile(context, item, file, await getFilePath(database, file));
      if (file.state === 'done') confirmedWrites.push({ item, file });
    }
    await database.runTransaction((transaction) => saveItemWithFiles(transaction, item));
  }
  return confirmedWrites;
}

async function confirmFile(
  context: TaskContext,
  item: ExportedItem,
  file: ExportedFile,
  relativePath: string,
): Promise<ExportedFile['state']> {
  const { drive, handle } = context;
  try {
    const digest = await catchNotFound(context, hashDriveFile(context, relativePath));
    if (digest !== null && isSameContent(digest, file)) {
      await drive.flushFile(handle, relativePath);
      return 'done';
    }
    // On FAT32, an unplug between the rename and its flush leaves an empty file.
    if (digest?.byteSize === 0) await drive.deleteFile(handle, relativePath);
    // A copy outside its album is only ever written to repair it.
    return item.status === 'flagged' || item.status === 'retained' ? 'damaged' : 'reserved';
  } catch (error) {
    await rethrowIfFatal(context, error);
    return 'damaged';
  }
}
