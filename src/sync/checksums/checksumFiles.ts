import { requireDriveConnection, type DriveContext } from '../../destination/connection';
import { readMetadataFile } from '../../destination/metadataFiles';
import { forEachInSlices } from '../../ports/forEachInSlices';
import type { TaskContext } from '../context';
import { catchIsolatedError, catchNotFound } from '../driveAccess';
import { joinPath, splitPath } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';
import {
  CHECKSUM_DIRECTORY,
  formatChecksumList,
  getChecksumListName,
  parseChecksumList,
  type Checksums,
} from './checksumFormat';

export function getChecksumListPath(listName: string): string {
  return joinPath(CHECKSUM_DIRECTORY, listName);
}

/**
 * An absent or oversized list is empty. Resolves to null for an unreadable one, which must not be
 * rewritten: it can hold the only hashes of an earlier phone's files.
 */
export function readChecksumText(context: TaskContext, listName: string): Promise<string | null> {
  const reading = readMetadataFile(context.drive, context.handle, getChecksumListPath(listName));
  return catchIsolatedError(
    context,
    reading.then(async (text) => {
      if (text === null) await requireDriveConnection(context);
      return text ?? '';
    }),
  );
}

export async function writeChecksumText(
  context: DriveContext,
  listName: string,
  text: string,
): Promise<void> {
  const { drive, handle } = context;
  if (text === '') {
    // `sha256sum -c` rejects an empty list.
    await catchNotFound(context, drive.deleteFile(handle, getChecksumListPath(listName)));
    return;
  }
  await drive.createDirectory(handle, CHECKSUM_DIRECTORY);
  await drive.writeTextFile(handle, getChecksumListPath(listName), text);
}

/** Maps the names of the directory's listed files to their hashes. */
export async function parseDirectoryHashes(
  text: string,
  directoryPath: string,
): Promise<Map<string, string>> {
  const directoryKey = getNameKey(directoryPath);
  const hashByName = new Map<string, string>();
  await forEachInSlices(await parseChecksumList(text), ([relativePath, contentHash]) => {
    const listed = splitPath(relativePath);
    if (getNameKey(listed.directoryPath) === directoryKey) hashByName.set(listed.fileName, contentHash);
  });
  return hashByName;
}

/** Carries the lines of untracked files through a rename. Safe to repeat after a crash. */
export async function moveChecksumList(
  context: TaskContext,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const sourceListName = getChecksumListName(sourcePath);
  const text = await readChecksumText(context, sourceListName);
  if (text === null) return;

  const checksums: Checksums = new Map();
  await forEachInSlices(await parseChecksumList(text), ([relativePath, contentHash]) => {
    checksums.set(joinPath(targetPath, splitPath(relativePath).fileName), contentHash);
  });
  if (checksums.size > 0) {
    await writeChecksumText(context, getChecksumListName(targetPath), await formatChecksumList(checksums));
  }
  await writeChecksumText(context, sourceListName, '');
}
