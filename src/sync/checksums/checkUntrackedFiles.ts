import { deleteOtherDamagedFiles, insertDamagedFile } from '../../database/damagedFileRepository';
import { listActiveDirectories } from '../../database/directoryRepository';
import { listRecordedFileNames } from '../../database/fileRepository';
import { deleteUntrackedFileResults, saveUntrackedFileResult } from '../../database/runQueueRepository';
import { getErrorCode, type ErrorCode } from '../../ports/errors';
import { forEachInSlices } from '../../ports/forEachInSlices';
import type { RunContext } from '../context';
import { catchNotFound, hashDriveFile, isVisibleFile, listEntries, rethrowIfFatal } from '../driveAccess';
import { joinPath, splitPath } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';
import { readChecksumText } from './checksumFiles';
import {
  CHECKSUM_DIRECTORY,
  CHECKSUM_LIST_EXTENSION,
  parseChecksumList,
  REPLACED_FILES_LIST_NAME,
  type Checksums,
} from './checksumFormat';

/** Verifies the files that only a checksum list knows, such as photos from an earlier phone. */
export async function checkUntrackedFiles(context: RunContext, checksums: Checksums): Promise<void> {
  const { database, run, destination, progress } = context;
  const damagedPathKeys: string[] = [];
  await deleteUntrackedFileResults(database, run.id);
  for (const [relativePath, contentHash] of checksums) {
    progress.startUntrackedFile(splitPath(relativePath).fileName);
    const errorCode = await findFileError(context, relativePath, contentHash);
    await database.runTransaction(async (transaction) => {
      await saveUntrackedFileResult(transaction, run.id, { relativePath, errorCode });
      if (errorCode !== null) await insertDamagedFile(transaction, destination.id, getNameKey(relativePath));
    });
    if (errorCode !== null) damagedPathKeys.push(getNameKey(relativePath));
    progress.finishUntrackedFile();
  }
  await deleteOtherDamagedFiles(database, destination.id, damagedPathKeys);
}

async function findFileError(
  context: RunContext,
  relativePath: string,
  contentHash: string,
): Promise<ErrorCode | null> {
  try {
    const digest = await catchNotFound(context, hashDriveFile(context, relativePath));
    return digest?.contentHash === contentHash ? null : 'fileDamaged';
  } catch (error) {
    await rethrowIfFatal(context, error);
    return getErrorCode(error);
  }
}

export async function listUntrackedChecksums(context: RunContext): Promise<Checksums> {
  const trackedPathKeys = new Set<string>();
  for (const directory of await listActiveDirectories(context.database)) {
    const { storedNames } = await listRecordedFileNames(context.database, directory.id);
    await forEachInSlices(storedNames, (name) =>
      trackedPathKeys.add(getNameKey(joinPath(directory.relativePath, name))),
    );
  }

  const checksums: Checksums = new Map();
  for (const { name } of (await listEntries(context, CHECKSUM_DIRECTORY)).filter(isVisibleFile)) {
    if (!name.endsWith(CHECKSUM_LIST_EXTENSION) || name === REPLACED_FILES_LIST_NAME) continue;
    const listedChecksums = await parseChecksumList((await readChecksumText(context, name)) ?? '');
    await forEachInSlices(listedChecksums, ([relativePath, contentHash]) => {
      if (!trackedPathKeys.has(getNameKey(relativePath))) checksums.set(relativePath, contentHash);
    });
  }
  return checksums;
}
