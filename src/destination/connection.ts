import type { Database } from '../database/database';
import {
  getActiveDestination,
  listDestinations,
  saveDestination,
  setActiveDestination,
  type Destination,
  type DestinationState,
} from '../database/destinationRepository';
import type { Drive } from '../ports/drive';
import { AppError, getErrorCode, type ErrorCode } from '../ports/errors';
import type { Services } from '../ports/services';
import { readMarker } from './marker';

export interface AppContext extends Services {
  database: Database;
  installationId: string;
}

/** An open destination whose marker has been verified. */
export interface DriveContext extends AppContext {
  destination: Destination;
  handle: string;
}

const STATE_BY_ERROR_CODE: Partial<Record<ErrorCode, DestinationState>> = {
  bookmarkStale: 'stale',
  otherInstallation: 'otherInstallation',
  newerFormat: 'newerFormat',
};

/** The caller must call `closeDestination`. */
export async function openDestination(context: AppContext, destination: Destination): Promise<DriveContext> {
  const { handle, refreshedBookmark } = await context.drive.resolveBookmark(destination.bookmark);
  try {
    await verifyMarker(context, handle, destination.id);
    await verifyVolume(context.drive, handle, destination);
    return {
      ...context,
      handle,
      destination: { ...destination, bookmark: refreshedBookmark ?? destination.bookmark },
    };
  } catch (error) {
    await releaseHandle(context.drive, handle);
    throw error;
  }
}

export function closeDestination(context: DriveContext): Promise<void> {
  return releaseHandle(context.drive, context.handle);
}

/** Never rejects: the handle of an unplugged drive is gone either way. */
export function releaseHandle(drive: Drive, handle: string): Promise<void> {
  return drive.releaseHandle(handle).catch(() => undefined);
}

export async function requireActiveDestination(database: Database): Promise<Destination> {
  const destination = await getActiveDestination(database);
  if (destination === undefined) throw new AppError('driveUnavailable', 'no destination has been chosen');
  return destination;
}

export async function withActiveDestination<Result>(
  context: AppContext,
  task: (driveContext: DriveContext) => Promise<Result>,
): Promise<Result> {
  const driveContext = await openDestination(context, await requireActiveDestination(context.database));
  try {
    return await task(driveContext);
  } finally {
    await closeDestination(driveContext);
  }
}

async function verifyMarker(context: AppContext, handle: string, destinationId: string): Promise<void> {
  const marker = await readMarker(context.drive, handle);
  if (marker === null) {
    throw new AppError('bookmarkStale', `destinationId=${destinationId}: the marker is absent or damaged`);
  }
  if (marker.destinationId !== destinationId) {
    // Drives with equal labels mount at the same path, so a bookmark can resolve to another drive.
    throw new AppError(
      'driveUnavailable',
      `expected destinationId=${destinationId}, found ${marker.destinationId}`,
    );
  }
  if (marker.installationId !== context.installationId) {
    throw new AppError(
      'otherInstallation',
      `destinationId=${destinationId} is used by ${marker.installationId}`,
    );
  }
}

/** A copy of the backup on another drive has the same marker, but not necessarily the same files. */
async function verifyVolume(drive: Drive, handle: string, destination: Destination): Promise<void> {
  const { volumeUuid } = await drive.getVolumeInfo(handle);
  if (!areDifferentVolumes(destination.volumeUuid, volumeUuid)) return;
  throw new AppError(
    'bookmarkStale',
    `expected volumeUuid=${String(destination.volumeUuid)}, found ${String(volumeUuid)}`,
  );
}

export function areDifferentVolumes(firstUuid: string | null, secondUuid: string | null): boolean {
  return firstUuid !== null && secondUuid !== null && firstUuid !== secondUuid;
}

/** After an unplug a call can fail with any code, so only the marker tells whether the drive is there. */
export async function isDriveConnected(context: DriveContext): Promise<boolean> {
  try {
    const marker = await readMarker(context.drive, context.handle);
    return marker?.destinationId === context.destination.id;
  } catch {
    return false;
  }
}

export async function requireDriveConnection(context: DriveContext): Promise<void> {
  if (await isDriveConnected(context)) return;
  throw new AppError('driveUnavailable', `destinationId=${context.destination.id}: the marker is unreadable`);
}

/**
 * Stores each destination's state. When the active one is missing and another one is plugged in,
 * that one becomes active. Returns whether anything that the user can see has changed.
 */
export async function refreshDestinations(context: AppContext): Promise<boolean> {
  let hasChanged = false;
  const destinations: Destination[] = [];
  for (const stored of await listDestinations(context.database)) {
    const current = await probeDestination(context, stored);
    await saveDestination(context.database, current);
    hasChanged ||=
      JSON.stringify({ ...current, lastVerifiedAt: stored.lastVerifiedAt }) !== JSON.stringify(stored);
    destinations.push(current);
  }

  const isActiveMissing = !destinations.some(({ isActive, state }) => isActive && state !== 'missing');
  const connected = destinations.find(({ state }) => state === 'connected');
  if (!isActiveMissing || connected === undefined) return hasChanged;
  await setActiveDestination(context.database, connected.id);
  return true;
}

/** The destination as it is now. Never rejects. */
export async function probeDestination(context: AppContext, destination: Destination): Promise<Destination> {
  let driveContext: DriveContext | undefined;
  try {
    driveContext = await openDestination(context, destination);
    return { ...driveContext.destination, ...(await describeVolume(context, driveContext.handle)) };
  } catch (error) {
    return { ...destination, state: STATE_BY_ERROR_CODE[getErrorCode(error)] ?? 'missing' };
  } finally {
    if (driveContext !== undefined) await closeDestination(driveContext);
  }
}

export async function describeVolume({ drive, device }: AppContext, handle: string) {
  const { volumeName, volumeUuid, displayPath, totalByteCount } = await drive.getVolumeInfo(handle);
  const freeByteCount = await drive.getFreeSpace(handle);
  const lastVerifiedAt = device.getCurrentTime();
  const state: DestinationState = 'connected';
  return { volumeName, volumeUuid, displayPath, totalByteCount, freeByteCount, lastVerifiedAt, state };
}
