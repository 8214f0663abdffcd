import { listActiveDirectories, setChecksumListHash } from '../../database/directoryRepository';
import {
  listItemsByIds,
  saveItemRow,
  saveItemWithFiles,
  type ExportedItem,
} from '../../database/itemRepository';
import { AppError, getErrorCode } from '../../ports/errors';
import type { TaskContext } from '../context';
import { catchNotFound, hashDriveFile, isSameContent, rethrowIfFatal } from '../driveAccess';
import { joinPath } from '../naming/directoryNames';
import type { DeletionResult } from '../types';

/**
 * The only code that deletes a photo from the drive. An item that cannot be deleted stays flagged
 * with its error. `onDeleted` is awaited after each deleted item.
 */
export async function deleteFlaggedFiles(
  context: TaskContext,
  itemIds: number[],
  onDeleted?: () => Promise<void>,
): Promise<DeletionResult> {
  const { database } = context;
  const directories = await listActiveDirectories(database);
  const pathByDirectoryId = new Map(directories.map(({ id, relativePath }) => [id, relativePath]));
  const result: DeletionResult = { deletedCount: 0, failedCount: 0, errorCode: null };

  for (const itemId of itemIds) {
    const item = await findFlaggedItem(context, itemId);
    if (item === undefined) continue;
    try {
      const relativePaths = await listVerifiedPaths(context, item, pathByDirectoryId);
      // Hashing a video takes long enough for the user to choose Keep meanwhile.
      if ((await findFlaggedItem(context, itemId)) === undefined) continue;
      await deleteItem(context, item, relativePaths);
      result.deletedCount += 1;
      await onDeleted?.();
    } catch (error) {
      await rethrowIfFatal(context, error);
      const errorCode = getErrorCode(error);
      await saveItemRow(database, { ...item, errorCode, requiresReview: errorCode === 'fileChanged' });
      result.failedCount += 1;
      result.errorCode ??= errorCode;
    }
  }
  return result;
}

async function findFlaggedItem({ database }: TaskContext, itemId: number): Promise<ExportedItem | undefined> {
  const items = await listItemsByIds(database, [itemId]);
  return items.find(({ status }) => status === 'flagged');
}

/** The paths of the item's files that still exist. Throws unless each has its recorded size and hash. */
async function listVerifiedPaths(
  context: TaskContext,
  item: ExportedItem,
  pathByDirectoryId: Map<number, string>,
): Promise<string[]> {
  const relativePaths: string[] = [];
  for (const file of item.files.filter(({ state }) => state !== 'reserved')) {
    const directoryPath = pathByDirectoryId.get(file.directoryId);
    if (directoryPath === undefined) {
      throw new AppError(
        'databaseDamaged',
        `directoryId=${file.directoryId} is not on the active destination`,
      );
    }
    const relativePath = joinPath(directoryPath, file.fileName);
    const digest = await catchNotFound(context, hashDriveFile(context, relativePath));
    if (digest === null) continue;
    if (!isSameContent(digest, file)) {
      throw new AppError(
        'fileChanged',
        `relativePath=${relativePath}: expected contentHash=${file.contentHash}, found ${digest.contentHash}`,
      );
    }
    relativePaths.push(relativePath);
  }
  return relativePaths;
}

async function deleteItem(context: TaskContext, item: ExportedItem, relativePaths: string[]): Promise<void> {
  const { database, drive, handle } = context;
  // Marked first, so that after a crash no checksum list goes on naming a deleted file.
  for (const { directoryId } of item.files) await setChecksumListHash(database, directoryId, null);
  for (const relativePath of relativePaths)
    await catchNotFound(context, drive.deleteFile(handle, relativePath));
  await database.runTransaction((transaction) =>
    saveItemWithFiles(transaction, {
      ...item,
      status: 'deleted',
      errorCode: null,
      sourceVersion: null,
      files: [],
    }),
  );
}
