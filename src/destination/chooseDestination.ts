import {
  deleteDestination,
  listDestinations,
  saveDestination,
  setActiveDestination,
  type Destination,
} from '../database/destinationRepository';
import type { Drive, VolumeInfo } from '../ports/drive';
import { AppError } from '../ports/errors';
import {
  areDifferentVolumes,
  describeVolume,
  probeDestination,
  releaseHandle,
  requireActiveDestination,
  type AppContext,
} from './connection';
import { readMarker, writeMarker } from './marker';
import type { DestinationCandidate } from './types';
import { runWriteTest } from './writeTest';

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
    const volume = await describeVolume(context, handle);
    const knownDestinations = await listDestinations(database);
    const keepsId = marker !== null && !(await isCopyOfKnownBackup(context, marker.destinationId, volume));
    const id = keepsId ? marker.destinationId : await device.generateUuid();

    if (!keepsId || marker.installationId !== installationId) {
      // Another installation may have changed the files, so our rows no longer describe them.
      // They are deleted first: after a crash the marker then still asks the user.
      await deleteDestination(database, id);
      await writeMarker(drive, handle, { destinationId: id, installationId });
    }

    await database.runTransaction(async (transaction) => {
      for (const known of knownDestinations) {
        if (known.id !== id && isSameLocation(known, volume)) await deleteDestination(transaction, known.id);
      }
      await saveDestination(transaction, { id, bookmark, canSetFileDates, ...volume });
      await setActiveDestination(transaction, id);
    });
    for (const known of knownDestinations) await releaseUnusedBookmark(context, known.bookmark);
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

/** On Android a grant also keeps its directory out of the photo library. */
export async function releaseUnusedBookmark(
  { drive, database }: AppContext,
  bookmark: string,
): Promise<void> {
  const destinations = await listDestinations(database);
  if (destinations.some((destination) => destination.bookmark === bookmark)) return;
  // A grant that cannot be released does no harm.
  await drive.releaseBookmark(bookmark).catch(() => undefined);
}

type Location = Pick<Destination, 'volumeUuid' | 'displayPath'>;

/** A backup that was moved keeps its id. A copy needs its own, as the two will differ from now on. */
async function isCopyOfKnownBackup(
  context: AppContext,
  destinationId: string,
  location: Location,
): Promise<boolean> {
  const known = (await listDestinations(context.database)).find(({ id }) => id === destinationId);
  if (known === undefined) return false;
  if (areDifferentVolumes(known.volumeUuid, location.volumeUuid)) return true;
  const { state, displayPath } = await probeDestination(context, known);
  return state === 'connected' && displayPath !== location.displayPath;
}

/** True when a directory has lost or changed its marker, which makes its earlier rows useless. */
function isSameLocation(first: Location, second: Location): boolean {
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
