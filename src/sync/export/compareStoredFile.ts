import type { ExportedFile } from '../../database/itemRepository';
import type { FileDigest } from '../../ports/drive';
import { getErrorCode } from '../../ports/errors';
import type { Resource } from '../../ports/photoLibrary';
import { waitForBoth } from '../concurrency';
import { catchIsolatedError, hashDriveFile, isSameContent, isSourceUnavailable } from '../driveAccess';
import { isStored, type ItemJob } from './ItemJob';
import { isEdit } from './resources';

/** `outdated`: the file is intact, but its source has changed. */
export type Comparison = 'current' | 'outdated' | 'damaged' | 'missing';

interface DriveCopy {
  file: ExportedFile;
  relativePath: string;
  /** Its size is wrong, an earlier run found it damaged, or this run compares every file. */
  needsHashing: boolean;
}

/** Returns null, and records the damage, when the drive does not list the file. */
export async function findDriveCopy(job: ItemJob, storedFile: ExportedFile): Promise<DriveCopy | null> {
  const directory = await job.context.tree.getDirectory(storedFile.subdirectory);
  const entry = directory.listing.findEntry(storedFile.fileName);
  if (entry === undefined || entry.isDirectory) {
    await markDamaged(job, storedFile);
    return null;
  }

  // The drive can list a name in another letter case or Unicode form.
  const file = { ...storedFile, fileName: entry.name };
  if (file.fileName !== storedFile.fileName) job.setFile(file);
  const needsHashing =
    job.context.run.kind !== 'sync' || file.state === 'damaged' || file.byteSize !== entry.byteSize;
  return { file, relativePath: directory.getPath(entry.name), needsHashing };
}

/** Compares a stored file with its source, and with its recorded hash where the source is unavailable. */
export async function compareStoredFile(job: ItemJob, resource: Resource): Promise<Comparison> {
  const file = job.findFile(resource.kind);
  if (!isStored(file)) return 'missing';
  const copy = await findDriveCopy(job, file);
  if (copy === null) return 'missing';
  if (!copy.needsHashing && !maySourceHaveChanged(job, resource, file)) return 'current';

  const [sourceDigest, driveDigest] = await waitForBoth(
    hashSourceIfAvailable(job, resource, file),
    copy.needsHashing ? hashDriveCopy(job, copy) : Promise.resolve(file),
  );
  if (driveDigest !== null && isSameContent(driveDigest, sourceDigest ?? file)) {
    const sourceVersion = sourceDigest === null ? file.sourceVersion : job.entry.sourceVersion;
    recordIntactFile(job, copy.file, { ...driveDigest, sourceVersion });
    return 'current';
  }
  if (driveDigest !== null && isSameContent(driveDigest, file)) {
    // Without a version, a later run compares it again if this one ends before the copy.
    job.setFile({ ...copy.file, state: 'done', sourceVersion: null });
    await job.saveCheckpoint();
    return 'outdated';
  }
  await markDamaged(job, copy.file);
  return 'damaged';
}

/** Compares a stored file with its recorded hash only. */
export async function verifyDriveCopy(job: ItemJob, copy: DriveCopy): Promise<'current' | 'damaged'> {
  if (!copy.needsHashing) return 'current';
  const driveDigest = await hashDriveCopy(job, copy);
  if (driveDigest === null || !isSameContent(driveDigest, copy.file)) {
    await markDamaged(job, copy.file);
    return 'damaged';
  }
  recordIntactFile(job, copy.file, copy.file);
  return 'current';
}

/** A new version is only a hint, since viewing a photo changes its modification date. */
function maySourceHaveChanged(job: ItemJob, resource: Resource, file: ExportedFile): boolean {
  const hasOtherSize = resource.byteSize !== null && resource.byteSize !== file.byteSize;
  const hasOtherVersion = file.sourceVersion !== job.entry.sourceVersion;
  return hasOtherSize || file.sourceVersion === null || (resource.isMutable && hasOtherVersion);
}

/**
 * Returns null when the source cannot be read and the recorded hash can stand in for it: it is not
 * thought to have changed, or it is an original that has moved to iCloud.
 */
async function hashSourceIfAvailable(
  job: ItemJob,
  resource: Resource,
  file: ExportedFile,
): Promise<FileDigest | null> {
  try {
    return await job.hashSource(resource);
  } catch (error) {
    const isOriginalInCloud = getErrorCode(error) === 'cloudOnly' && !isEdit(resource);
    if (isOriginalInCloud || (isSourceUnavailable(error) && !maySourceHaveChanged(job, resource, file)))
      return null;
    throw error;
  }
}

/** Returns null for a file that cannot be read from a connected drive. */
function hashDriveCopy({ context }: ItemJob, copy: DriveCopy): Promise<FileDigest | null> {
  return catchIsolatedError(context, hashDriveFile(context, copy.relativePath));
}

function recordIntactFile(
  job: ItemJob,
  file: ExportedFile,
  { byteSize, contentHash, sourceVersion }: FileDigest & Pick<ExportedFile, 'sourceVersion'>,
): void {
  const isUnchanged =
    file.state === 'done' && file.contentHash === contentHash && file.sourceVersion === sourceVersion;
  if (!isUnchanged) job.setFile({ ...file, state: 'done', byteSize, contentHash, sourceVersion });
}

/** Commits at once: an interrupted repair must not leave the item shown as backed up. */
async function markDamaged(job: ItemJob, file: ExportedFile): Promise<void> {
  job.setFile({ ...file, state: 'damaged' });
  await job.saveCheckpoint();
}
