import { listItemsByIds, releaseFiles, type ExportedFile } from '../../database/itemRepository';
import type { FileDigest } from '../../ports/drive';
import type { Resource } from '../../ports/photoLibrary';
import { getNameKey } from '../naming/sanitizeName';
import { findLinkMatch } from './findLinkMatch';
import { isStored, type ItemJob } from './ItemJob';
import type { UntrackedFile } from './OpenDirectory';

/**
 * Looks for a file with the content of `resource` that is already on the drive, as after a
 * reinstall, a new phone or a change of ids. Returns whether it recorded one.
 */
export async function linkExistingFile(
  job: ItemJob,
  original: Resource,
  resource: Resource,
): Promise<boolean> {
  const { tree, drive, handle } = job.context;
  const candidates = await tree.findLinkCandidates(original, resource);
  if (candidates.length === 0) return false;
  const digest = await job.hashSource(resource);

  return tree.enqueueLink(async () => {
    const match = await findLinkMatch(job, candidates, digest);
    if (match === undefined) return false;
    await drive.flushFile(handle, match.directory.getPath(match.entry.name));
    await recordLink(job, match, createLinkedFile(job, resource, match, digest), {
      isOriginal: resource === original,
    });
    return true;
  });
}

function createLinkedFile(
  job: ItemJob,
  resource: Resource,
  match: UntrackedFile,
  digest: FileDigest,
): ExportedFile {
  return {
    kind: resource.kind,
    directoryId: match.directory.row.id,
    subdirectory: match.directory.row.subdirectory,
    fileName: match.entry.name,
    state: 'done',
    ...digest,
    sourceVersion: job.entry.sourceVersion,
    exportedAt: job.context.device.getCurrentTime(),
  };
}

/** When an original links to the row of a missing asset id, that asset's other files come with it. */
async function recordLink(
  job: ItemJob,
  match: UntrackedFile,
  linkedFile: ExportedFile,
  { isOriginal }: { isOriginal: boolean },
): Promise<void> {
  const { database, tree } = job.context;
  const { item } = job;
  const orphanItemIds = match.orphan === undefined ? [] : [match.orphan.itemId];
  const [orphanItem] = await listItemsByIds(database, orphanItemIds);
  const orphanFiles = orphanItem?.files ?? [];
  const matchedFiles = orphanFiles.filter(
    ({ fileName }) => getNameKey(fileName) === getNameKey(linkedFile.fileName),
  );
  const inheritedFiles = orphanFiles.filter(
    (file) =>
      isOriginal &&
      !matchedFiles.includes(file) &&
      file.kind !== linkedFile.kind &&
      !isStored(job.findFile(file.kind)),
  );

  // Without a version, an inherited file is compared with its source before it counts.
  for (const file of [
    linkedFile,
    ...inheritedFiles.map((inherited) => ({ ...inherited, sourceVersion: null })),
  ]) {
    const directory = await tree.getDirectory(file.subdirectory);
    directory.markTracked(file.fileName);
    directory.reserveName(file.fileName);
    job.setFile(file);
  }
  // Automatic cleanup never deletes a file that this installation did not write.
  item.requiresReview ||= orphanItem?.requiresReview ?? true;
  item.isRetained ||= orphanItem?.isRetained ?? false;
  item.status = 'pending';

  const releasedKinds = [...matchedFiles, ...inheritedFiles].map(({ kind }) => kind);
  await database.runTransaction(async (transaction) => {
    for (const itemId of orphanItemIds) await releaseFiles(transaction, itemId, releasedKinds);
    await job.saveItem(transaction);
  });
}
