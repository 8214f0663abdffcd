import type { Drive } from '../ports/drive';
import { getErrorCode } from '../ports/errors';

export const METADATA_DIRECTORY = '.photo-backup';

/** Other tools use `.partial` too, so only files with this suffix are ours to delete. */
export const PARTIAL_FILE_SUFFIX = '.photo-backup.partial';

export const MAX_METADATA_BYTES = 64_000_000;

/** Returns null for a file that is absent or too large to be ours. */
export async function readMetadataFile(
  drive: Drive,
  handle: string,
  relativePath: string,
): Promise<string | null> {
  try {
    return await drive.readTextFile(handle, relativePath, MAX_METADATA_BYTES);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'notFound' || errorCode === 'fileTooLarge') return null;
    throw error;
  }
}
