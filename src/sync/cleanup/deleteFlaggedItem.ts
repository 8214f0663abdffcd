import { getFilePath, setChecksumListHash } from '../../database/directoryRepository';
import {
  listItemsByIds,
  saveItemRow,
  saveItemWithFiles,
  type ExportedItem,
} from '../../database/itemRepository';
import { AppError, getErrorCode, type ErrorCode } from '../../ports/errors';
import type { TaskContext } from '../context';
import { catchNotFound, hashDriveFile, isSameContent, rethrowIfFatal } from '../driveAccess';

export type DeletionOutcome = 'deleted' | 'noLongerFlagged' | { errorCode: ErrorCode };

/** The only code that deletes a photo from the drive. After a failure the item stays flagged, with its error. */
export async function deleteFlaggedItem(context: TaskContext, itemId: number): Promise<DeletionOutcome> {
  const item = await findFlaggedItem(context, itemId);
  if (item === undefined) return 'noLongerFlagged';
  try {
    const relativePaths = await listVerifiedPaths(context, item);
    // Hashing a video takes long enough for the user to choose Keep meanwhile.
    if ((await findFlaggedItem(context, itemId)) === undefined) return 'noLongerFlagged';
    await deleteFiles(context, item, relativePaths);
    return 'deleted';
  } catch (error) {
    await rethrowIfFatal(context, error);
    const errorCode = getErrorCode(error);
    await saveItemRow(context.database, { ...item, errorCode, requiresReview: errorCode === 'fileChanged' });
    return { errorCode };
  }
}

async function findFlaggedItem({ database }: TaskContext, itemId: number): Promise<ExportedItem | undefined> {
  const items = await listItemsByIds(database, [itemId]);
  return items.find(({ status }) => status === 'flagged');
}

/** The paths of the item's files that still exist. Throws unless each has its recorded size and hash. */
async function listVerifiedPaths(context: TaskContext, item: ExportedItem): Promise<string[]> {
  const relativePaths: string[] = [];
  for (const file of item.files.filter(({ state }) => state !== 'reserved')) {
    const relativePath = await getFilePath(context.database, file);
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

async function deleteFiles(context: TaskContext, item: ExportedItem, relativePaths: string[]): Promise<void> {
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
