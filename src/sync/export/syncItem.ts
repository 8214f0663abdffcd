import type { ExportedFile } from '../../database/itemRepository';
import { AppError } from '../../ports/errors';
import type { Resource } from '../../ports/photoLibrary';
import { compareStoredFile, findDriveCopy, verifyDriveCopy } from './compareStoredFile';
import { exportFile } from './exportFile';
import { isStored, type ItemJob } from './ItemJob';
import { linkExistingFile } from './linkExistingFile';
import { getItemDirectory, planFileNames, releaseUnusedNames } from './planFileNames';
import { isRequired } from './resources';

/** Makes the drive hold each required file of an album's item: by comparing, linking or exporting. */
export async function syncItem(job: ItemJob, original: Resource): Promise<void> {
  const requiredResources = job.resources.filter((resource) => isRequired(resource, job.context.settings));
  await releaseUnusedNames(job);
  // Opening the directory makes its files candidates for linking.
  await getItemDirectory(job);

  const absentResources: Resource[] = [];
  for (const resource of requiredResources) {
    await job.isolateFailure(resource.kind, async () => {
      if (!(await isOnDrive(job, original, resource))) absentResources.push(resource);
    });
  }

  planFileNames(job, original, await getItemDirectory(job));
  for (const resource of absentResources) {
    await job.isolateFailure(resource.kind, () => exportPlannedFile(job, resource));
  }

  const optionalFiles = job.item.files.filter(
    ({ kind }) => !requiredResources.some((other) => other.kind === kind),
  );
  for (const file of optionalFiles.filter(isStored)) {
    await job.isolateFailure(file.kind, () => checkOptionalFile(job, file));
  }
  await releaseUnusedNames(job);
}

/** Compares each stored file with its recorded hash, and repairs it if its source is on the phone. */
export async function checkItem(job: ItemJob): Promise<void> {
  for (const file of job.item.files.filter(isStored)) {
    await job.isolateFailure(file.kind, async () => {
      const copy = await findDriveCopy(job, file);
      if (copy !== null && (await verifyDriveCopy(job, copy)) === 'current') {
        job.readByteCount += file.byteSize;
        return;
      }
      const resource = job.findResource(file.kind);
      if (resource !== undefined) return exportPlannedFile(job, resource);
      if (copy !== null || file.state !== 'damaged') throw createDamageError(file);
      // Its loss has been reported before, and nothing can bring it back.
      job.removeFile(file.kind);
    });
  }
}

async function isOnDrive(job: ItemJob, original: Resource, resource: Resource): Promise<boolean> {
  const comparison = await compareStoredFile(job, resource);
  if (comparison === 'outdated' && resource === original && isOtherPhoto(job)) await job.detachStoredCopy();
  else if (comparison !== 'missing') return comparison === 'current';

  if (!(await linkExistingFile(job, original, resource))) return false;
  // A link can rest on a recorded hash, whereas a deep compare must read the file.
  return job.context.run.kind === 'sync' || (await compareStoredFile(job, resource)) === 'current';
}

/** Android's ids are paths, which a later photo can reuse. An edit in place keeps the capture date. */
function isOtherPhoto({ item, entry }: ItemJob): boolean {
  return item.isRetained || item.creationDate !== entry.creationDate;
}

function exportPlannedFile(job: ItemJob, resource: Resource): Promise<void> {
  const file = job.findFile(resource.kind);
  if (file === undefined)
    throw new Error(`assetId=${resource.assetId} kind=${resource.kind} has no planned name`);
  return exportFile(job, resource, file);
}

/** A reverted edit, or a file whose export is off, stays on the drive but is not brought back. */
async function checkOptionalFile(job: ItemJob, file: ExportedFile): Promise<void> {
  const resource = job.findResource(file.kind);
  const copy = await findDriveCopy(job, file);
  if (copy === null) {
    job.setFile({ ...file, state: 'reserved' });
    return;
  }
  if ((await verifyDriveCopy(job, copy)) === 'current') return;
  if (resource !== undefined) return exportPlannedFile(job, resource);

  // Nothing can repair it, so it is reported once and then no longer tracked.
  await job.context.replacedFiles.moveReplacedFile(
    await job.context.tree.getDirectory(file.subdirectory),
    copy.file,
  );
  job.removeFile(file.kind);
  throw createDamageError(file);
}

function createDamageError(file: ExportedFile): AppError {
  return new AppError(
    'fileDamaged',
    `fileName=${file.fileName} differs from its recorded hash and has no source`,
  );
}
