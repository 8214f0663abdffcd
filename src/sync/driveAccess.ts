import { requireDriveConnection, type DriveContext } from '../destination/connection';
import { PARTIAL_FILE_SUFFIX } from '../destination/metadataFiles';
import type { DirectoryEntry, FileDigest } from '../ports/drive';
import { getErrorCode, type ErrorCode } from '../ports/errors';
import type { TaskContext } from './context';
import { joinPath } from './naming/directoryNames';

const RUN_ERROR_CODES: ErrorCode[] = [
  'databaseError',
  'databaseDamaged',
  'driveFull',
  'permissionDenied',
  'locationPermissionDenied',
];

const DRIVE_ERROR_CODES: ErrorCode[] = [
  'driveIoError',
  'driveUnavailable',
  'notWritable',
  'notFound',
  'alreadyExists',
];

const SOURCE_ERROR_CODES: ErrorCode[] = [
  'cloudOnly',
  'networkUnavailable',
  'assetNotFound',
  'sourceUnreadable',
];

/** Returns only if `error` concerns a single file, so that the task can continue with the others. */
export async function rethrowIfFatal(context: TaskContext, error: unknown): Promise<void> {
  context.control.throwIfCancelled();
  const errorCode = getErrorCode(error);
  if (RUN_ERROR_CODES.includes(errorCode)) throw error;
  if (!isSourceUnavailable(error)) await requireDriveConnection(context);
}

/** Resolves to null when the operation fails for a cause that concerns only its own file or directory. */
export async function catchIsolatedError<Result>(
  context: TaskContext,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    await rethrowIfFatal(context, error);
    return null;
  }
}

export function isDriveError(error: unknown): boolean {
  return DRIVE_ERROR_CODES.includes(getErrorCode(error));
}

export function isSourceUnavailable(error: unknown): boolean {
  return SOURCE_ERROR_CODES.includes(getErrorCode(error));
}

/** Resolves to null when the path is absent from a drive that is verifiably connected. */
export async function catchNotFound<Result>(
  context: DriveContext,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (getErrorCode(error) !== 'notFound') throw error;
    await requireDriveConnection(context);
    return null;
  }
}

/** An absent directory is empty. */
export async function listEntries(context: DriveContext, directoryPath: string): Promise<DirectoryEntry[]> {
  return (await catchNotFound(context, context.drive.listDirectory(context.handle, directoryPath))) ?? [];
}

/** Call it only while nothing is being written into the directory. */
export async function listEntriesAndDeletePartials(
  context: TaskContext,
  directoryPath: string,
): Promise<DirectoryEntry[]> {
  const entries = await listEntries(context, directoryPath);
  const partialFiles = entries.filter(isPartialFile);
  if (partialFiles.length === 0) return entries;
  for (const { name } of partialFiles) {
    await catchIsolatedError(
      context,
      context.drive.deleteFile(context.handle, joinPath(directoryPath, name)),
    );
  }
  return entries.filter((entry) => !isPartialFile(entry));
}

function isPartialFile(entry: DirectoryEntry): boolean {
  return entry.name.endsWith(PARTIAL_FILE_SUFFIX) && !entry.isDirectory;
}

/** False for directories and for system files such as `.DS_Store`. */
export function isVisibleFile(entry: DirectoryEntry): boolean {
  return !entry.isDirectory && !entry.name.startsWith('.');
}

export function hashDriveFile(
  { control, drive, handle }: TaskContext,
  relativePath: string,
): Promise<FileDigest> {
  return control.runRequest(drive, (requestId) => drive.hashFile(requestId, handle, relativePath));
}

export function isSameContent(first: FileDigest, second: FileDigest): boolean {
  return first.byteSize === second.byteSize && first.contentHash === second.contentHash;
}
