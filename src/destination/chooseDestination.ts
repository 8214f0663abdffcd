import {
  deleteDestination,
  listDestinations,
  saveDestination,
  setActiveDestination,
  type Destination,
} from '../database/destinationRepository';
import type { Drive, VolumeInfo } from '../ports/drive';
import { AppError, getErrorCode } from '../ports/errors';
import { describeVolume, releaseHandle, requireActiveDestination, type AppContext } from './connection';
import { readMarker, writeMarker } from './marker';
import { METADATA_DIRECTORY, PARTIAL_FILE_SUFFIX } from './metadataFiles';
import type { DestinationCandidate } from './types';

const TEST_FILE_PATH = `${METADATA_DIRECTORY}/write-test${PARTIAL_FILE_SUFFIX}`;
// A full drive still accepts an empty file.
const TEST_FILE_TEXT = 'Photo Backup USB write test\n';
const TEST_FILE_DATE = Date.UTC(2020, 0, 1, 12);

export async function pickDestination(context: AppContext): Promise<DestinationCandidate | null> {
  const bookmark = await context.drive.pickDirectory();
  if (bookmark === null) return null;

  try {
    return await withBookmark(context.drive, bookmark, async (handle) => {
      const { volumeName, displayPath, locationKind } = await getAllowedVolume(context.drive, handle);
      const marker = await readMarker(context.drive, handle);
      return {
        bookmark,
        volumeName,
        displayPath,
        isPhoneStorage: locationKind === 'internal',
        hasOtherInstallationBackup: marker !== null && marker.installationId !== context.installationId,
      };
    });
  } catch (error) {
    await releaseUnusedBookmark(context, bookmark);
    throw error;
  }
}

export function confirmDestination(context: AppContext, bookmark: string): Promise<Destination> {
  const { drive, database, device, installationId } = context;
  return withBookmark(drive, bookmark, async (handle) => {
    await getAllowedVolume(drive, handle);
    const marker = await readMarker(drive, handle);
    const canSetFileDates = await runWriteTest(drive, handle);
    const id = marker?.destinationId ?? (await device.generateUuid());

    if (marker?.installationId !== installationId) {
      // Another installation may have changed the files, so our rows no longer describe them.
      // They are deleted first: after a crash the marker then still asks the user.
      await deleteDestination(database, id);
      await writeMarker(drive, handle, { destinationId: id, installationId });
    }

    const volume = await describeVolume(context, handle);
    await database.runTransaction(async (transaction) => {
      for (const known of await listDestinations(transaction)) {
        if (known.id !== id && isSameLocation(known, volume)) await deleteDestination(transaction, known.id);
      }
      await saveDestination(transaction, { id, bookmark, canSetFileDates, ...volume });
      await setActiveDestination(transaction, id);
    });
    return requireActiveDestination(database);
  });
}

/** Deletes the destination's rows and no file. */
export async function forgetDestination(context: AppContext, destinationId: string): Promise<void> {
  const { database } = context;
  const destinations = await listDestinations(database);
  const forgotten = destinations.find(({ id }) => id === destinationId);
  if (forgotten === undefined) return;

  await database.runTransaction(async (transaction) => {
    await deleteDestination(transaction, destinationId);
    await setActiveDestination(transaction, destinations.find(({ id }) => id !== destinationId)?.id ?? null);
  });
  await releaseUnusedBookmark(context, forgotten.bookmark);
}

async function releaseUnusedBookmark({ drive, database }: AppContext, bookmark: string): Promise<void> {
  const destinations = await listDestinations(database);
  if (destinations.some((destination) => destination.bookmark === bookmark)) return;
  // A grant that cannot be released does no harm.
  await drive.releaseBookmark(bookmark).catch(() => undefined);
}

/** True when a directory has lost or changed its marker, which makes its earlier rows useless. */
function isSameLocation(
  first: Destination,
  second: Pick<Destination, 'volumeUuid' | 'displayPath'>,
): boolean {
  return (
    first.volumeUuid !== null &&
    first.volumeUuid === second.volumeUuid &&
    first.displayPath === second.displayPath
  );
}

async function withBookmark<Result>(
  drive: Drive,
  bookmark: string,
  task: (handle: string) => Promise<Result>,
): Promise<Result> {
  const { handle } = await drive.resolveBookmark(bookmark);
  try {
    return await task(handle);
  } finally {
    await releaseHandle(drive, handle);
  }
}

async function getAllowedVolume(drive: Drive, handle: string): Promise<VolumeInfo> {
  const volume = await drive.getVolumeInfo(handle);
  const location = `volumeName=${volume.volumeName} displayPath=${volume.displayPath}`;
  if (volume.locationKind === 'cloud')
    throw new AppError('cloudLocation', `${location} is on a cloud provider`);
  if (volume.locationKind === 'library')
    throw new AppError('libraryLocation', `${location} holds the phone's photos`);
  return volume;
}

/** Writes and deletes a file. Returns whether the drive keeps file dates. */
async function runWriteTest(drive: Drive, handle: string): Promise<boolean> {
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
