import { requireDriveConnection, type DriveContext } from '../../destination/connection';
import { readMetadataFile } from '../../destination/metadataFiles';
import { catchNotFound } from '../driveAccess';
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

/** A list that is absent, too large or unreadable is empty: that costs time, never correctness. */
export async function readChecksumText(context: DriveContext, listName: string): Promise<string> {
  const text = await readMetadataFile(context.drive, context.handle, getChecksumListPath(listName)).catch(
    () => null,
  );
  if (text === null) await requireDriveConnection(context);
  return text ?? '';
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

/** Maps the name keys of the directory's listed files to their hashes. */
export function parseDirectoryHashes(text: string, directoryPath: string): Map<string, string> {
  const directoryKey = getNameKey(directoryPath);
  const hashByNameKey = new Map<string, string>();
  for (const [relativePath, contentHash] of parseChecksumList(text)) {
    const pathKey = splitPath(getNameKey(relativePath));
    if (pathKey.directoryPath === directoryKey) hashByNameKey.set(pathKey.fileName, contentHash);
  }
  return hashByNameKey;
}

/** Carries the lines of untracked files through a rename. Safe to repeat after a crash. */
export async function moveChecksumList(
  context: DriveContext,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const sourceListName = getChecksumListName(sourcePath);
  const checksums: Checksums = new Map();
  for (const [relativePath, contentHash] of parseChecksumList(
    await readChecksumText(context, sourceListName),
  )) {
    checksums.set(joinPath(targetPath, splitPath(relativePath).fileName), contentHash);
  }
  if (checksums.size > 0) {
    await writeChecksumText(context, getChecksumListName(targetPath), formatChecksumList(checksums));
  }
  await writeChecksumText(context, sourceListName, '');
}
