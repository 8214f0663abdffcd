import type { ExportedFile } from '../../database/itemRepository';
import type { Resource } from '../../ports/photoLibrary';
import { getSubdirectory } from '../naming/directoryNames';
import { createFileName, createSharedStem, getExtension, splitFileName } from '../naming/fileNames';
import { getNameKey } from '../naming/sanitizeName';
import { isStored, type ItemJob } from './ItemJob';
import type { OpenDirectory } from './OpenDirectory';
import { findOriginal } from './resources';

/** The directory of the item's files, or the one that its capture date gives a new item. */
export function getItemDirectory(job: ItemJob): Promise<OpenDirectory> {
  const { tree } = job.context;
  const storedFile = job.item.files.find(isStored);
  return tree.getDirectory(
    storedFile?.subdirectory ?? getSubdirectory(tree.album.albumId, job.entry.creationDate),
  );
}

/** Reserves a name for each resource without a stored file, also for those whose export is off. */
export function planFileNames(job: ItemJob, original: Resource, directory: OpenDirectory): void {
  const resources = job.resources.filter(({ kind }) => {
    const file = job.findFile(kind);
    // A reservation is void once someone has put a file at its path.
    return (
      !isStored(file) &&
      (file?.directoryId !== directory.row.id || directory.listing.findEntry(file.fileName))
    );
  });
  if (resources.length === 0) return;

  const stem = findStem(job) ?? createSharedStem(original, resources, directory.isNameTaken);
  for (const resource of resources) {
    const fileName = createFileName(stem, resource, directory.isNameTaken);
    directory.reserveName(fileName);
    job.setFile({
      kind: resource.kind,
      directoryId: directory.row.id,
      subdirectory: directory.row.subdirectory,
      fileName,
      state: 'reserved',
      byteSize: 0,
      contentHash: '',
      sourceVersion: null,
      exportedAt: 0,
    });
  }
}

/** Paths become permanent with the first file. Until then an item holds no names between attempts. */
export async function releaseUnusedNames(job: ItemJob): Promise<void> {
  if (job.item.files.some(({ state }) => state !== 'reserved')) return;
  for (const file of job.item.files) {
    (await job.context.tree.getDirectory(file.subdirectory)).releaseName(file.fileName);
    job.removeFile(file.kind);
  }
}

/** A stored file keeps its name, unless its source has changed format, as from JPEG to HEIC. */
export function getReplacementName(
  job: ItemJob,
  directory: OpenDirectory,
  resource: Resource,
  file: ExportedFile,
): string {
  const { stem, extension } = splitFileName(file.fileName);
  if (getNameKey(extension) === getNameKey(getExtension(resource))) return file.fileName;
  const fileName = createFileName(findStem(job) ?? stem, resource, directory.isNameTaken);
  directory.reserveName(fileName);
  return fileName;
}

/** The stem of the original's file, with its id suffix if it has one. */
export function findStem(job: ItemJob): string | undefined {
  const original = findOriginal(job.resources);
  const file = original && job.findFile(original.kind);
  return isStored(file) ? splitFileName(file.fileName).stem : undefined;
}
