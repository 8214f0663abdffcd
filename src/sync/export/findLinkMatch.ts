import { listItemsByIds } from '../../database/itemRepository';
import type { FileDigest } from '../../ports/drive';
import { catchIsolatedError, hashDriveFile } from '../driveAccess';
import { splitFileName } from '../naming/fileNames';
import { getNameKey } from '../naming/sanitizeName';
import type { ItemJob } from './ItemJob';
import type { UntrackedFile } from './OpenDirectory';
import { findStem } from './planFileNames';

const MAX_COMPARED_DUPLICATE_COUNT = 5;

/** Recorded hashes come first. Files are read only when none matches, since a list can be wrong. */
export async function findLinkMatch(
  job: ItemJob,
  candidates: UntrackedFile[],
  digest: FileDigest,
): Promise<UntrackedFile | undefined> {
  const stem = findStem(job);
  const hasItemStem = ({ entry }: UntrackedFile) =>
    splitFileName(entry.name).stem.replace(/_edited$/, '') === stem;
  const available = candidates.filter(
    ({ directory, entry }) => entry.byteSize === digest.byteSize && directory.isUntracked(entry.name),
  );
  const ordered =
    stem === undefined
      ? available
      : [...available.filter(hasItemStem), ...available.filter((file) => !hasItemStem(file))];

  const duplicates = ordered.filter((file) => getRowHash(file) === digest.contentHash);
  if (stem === undefined && duplicates.length > 1)
    return (await findDuplicateWithSameEdit(job, duplicates)) ?? duplicates[0];

  for (const file of ordered) {
    if ((await getRecordedHash(file)) === digest.contentHash) return file;
  }
  for (const file of ordered) {
    if (getRowHash(file) === undefined && (await readHash(job, file)) === digest.contentHash) return file;
  }
  return undefined;
}

/** Duplicates of one original differ only in their edits, and each must take over its own row. */
async function findDuplicateWithSameEdit(
  job: ItemJob,
  duplicates: UntrackedFile[],
): Promise<UntrackedFile | undefined> {
  const isEditedVersion = ({ kind }: { kind: string }) => kind === 'editedPhoto' || kind === 'editedVideo';
  const edit = job.resources.find(isEditedVersion);
  const editDigest = edit === undefined ? null : await catchIsolatedError(job.context, job.hashSource(edit));

  for (const duplicate of duplicates.slice(0, MAX_COMPARED_DUPLICATE_COUNT)) {
    const [item] = await listItemsByIds(
      job.context.database,
      duplicate.orphan ? [duplicate.orphan.itemId] : [],
    );
    if (item?.files.find(isEditedVersion)?.contentHash === editDigest?.contentHash) return duplicate;
  }
  return undefined;
}

function getRowHash({ orphan, entry }: UntrackedFile): string | undefined {
  return orphan?.byteSize === entry.byteSize ? (orphan.contentHash ?? undefined) : undefined;
}

async function getRecordedHash(file: UntrackedFile): Promise<string | undefined> {
  if (file.actualHash !== undefined) return file.actualHash;
  if (file.orphan !== undefined) return getRowHash(file);
  return (await file.directory.getListedHashes()).get(getNameKey(file.entry.name));
}

/** An unreadable file matches nothing. */
async function readHash({ context }: ItemJob, file: UntrackedFile): Promise<string> {
  if (file.actualHash === undefined) {
    const digest = await catchIsolatedError(
      context,
      hashDriveFile(context, file.directory.getPath(file.entry.name)),
    );
    file.actualHash = digest?.contentHash ?? '';
  }
  return file.actualHash;
}
