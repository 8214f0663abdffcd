import type { Drive } from '../ports/drive';
import { AppError, getErrorCode } from '../ports/errors';
import { METADATA_DIRECTORY, PARTIAL_FILE_SUFFIX } from './metadataFiles';

const TEST_FILE_PATH = `${METADATA_DIRECTORY}/write-test${PARTIAL_FILE_SUFFIX}`;
// A full drive still accepts an empty file.
const TEST_FILE_TEXT = 'Photo Backup USB write test\n';
const TEST_FILE_DATE = Date.UTC(2020, 0, 1, 12);

/** Writes and deletes a file. Returns whether the drive keeps file dates. */
export async function runWriteTest(drive: Drive, handle: string): Promise<boolean> {
  try {
    await drive.createDirectory(handle, METADATA_DIRECTORY);
    await drive.writeTextFile(handle, TEST_FILE_PATH, TEST_FILE_TEXT);
    const canSetFileDates = await drive
      .setFileDates(handle, TEST_FILE_PATH, TEST_FILE_DATE)
      .catch(() => false);
    await drive.deleteFile(handle, TEST_FILE_PATH);
    return canSetFileDates;
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'driveFull' || errorCode === 'driveUnavailable') throw error;
    throw new AppError('notWritable', `relativePath=${TEST_FILE_PATH}: ${String(error)}`, { cause: error });
  }
}
