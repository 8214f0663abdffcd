import {
  listActiveDirectories,
  setChecksumListHash,
  type Directory,
} from '../../database/directoryRepository';
import { getStoredChecksumText } from '../../database/fileRepository';
import { MAX_METADATA_BYTES } from '../../destination/metadataFiles';
import type { DirectoryEntry } from '../../ports/drive';
import { forEachInSlices } from '../../ports/forEachInSlices';
import type { TaskContext } from '../context';
import {
  catchIsolatedError,
  hashDriveFile,
  isVisibleFile,
  listEntries,
  listEntriesAndDeletePartials,
} from '../driveAccess';
import { Listing } from '../Listing';
import { joinPath, splitPath } from '../naming/directoryNames';
import {
  getChecksumListPath,
  parseDirectoryHashes,
  readChecksumText,
  writeChecksumText,
} from './checksumFiles';
import {
  CHECKSUM_DIRECTORY,
  formatChecksumList,
  getChecksumListName,
  parseChecksumList,
  removeUnterminatedLine,
  REPLACED_FILES_LIST_NAME,
  type Checksums,
} from './checksumFormat';

/** Rewrites each list that is stale, absent or no longer as it was written. */
export async function writeChecksumLists(context: TaskContext): Promise<void> {
  const lists = await Listing.create(await listEntriesAndDeletePartials(context, CHECKSUM_DIRECTORY));
  for (const directory of await listActiveDirectories(context.database)) {
    const list = lists.findEntry(getChecksumListName(directory.relativePath));
    if (!(await isListCurrent(context, directory, list))) await writeDirectoryList(context, directory, list);
  }
  if (lists.hasName(REPLACED_FILES_LIST_NAME)) await pruneReplacedFilesList(context);
}

async function isListCurrent(
  context: TaskContext,
  directory: Directory,
  list?: DirectoryEntry,
): Promise<boolean> {
  if (list === undefined) return directory.checksumListHash === '';
  if (directory.checksumListHash === null || list.byteSize > MAX_METADATA_BYTES) return false;
  const digest = await catchIsolatedError(context, hashDriveFile(context, getChecksumListPath(list.name)));
  return digest?.contentHash === directory.checksumListHash;
}

/** Lists the files that exist: tracked ones with their row's hash, others with their previous line. */
async function writeDirectoryList(
  context: TaskContext,
  directory: Directory,
  list?: DirectoryEntry,
): Promise<void> {
  context.control.throwIfCancelled();
  const entries = await catchIsolatedError(context, listEntries(context, directory.relativePath));
  const listName = list?.name ?? getChecksumListName(directory.relativePath);
  const previousText = list === undefined ? '' : await readChecksumText(context, listName);
  // The list stays stale until both can be read.
  if (entries === null || previousText === null) return;

  // A later line wins, so a row's hash replaces that of the previous list.
  const storedText = await getStoredChecksumText(context.database, directory);
  const hashByName = await parseDirectoryHashes(
    `${removeUnterminatedLine(previousText)}${storedText}`,
    directory.relativePath,
  );
  const text = await formatChecksumList(
    await selectListedFiles(hashByName, directory, entries.filter(isVisibleFile)),
  );
  if (list !== undefined || text !== '') await updateList(context, listName, { previousText, text });

  const listHash =
    text === '' ? '' : (await hashDriveFile(context, getChecksumListPath(listName))).contentHash;
  await setChecksumListHash(context.database, directory.id, listHash);
}

/** Uses the listed name where the drive has changed its letter case or Unicode form. */
async function selectListedFiles(
  hashByName: Map<string, string>,
  directory: Directory,
  files: DirectoryEntry[],
): Promise<Checksums> {
  const listing = await Listing.create(files);
  const checksums: Checksums = new Map();
  await forEachInSlices(hashByName, ([name, contentHash]) => {
    const entry = listing.findEntry(name);
    if (entry !== undefined) checksums.set(joinPath(directory.relativePath, entry.name), contentHash);
  });
  return checksums;
}

function updateList(
  context: TaskContext,
  listName: string,
  { previousText, text }: { previousText: string; text: string },
): Promise<void> {
  if (text !== previousText || text === '') return writeChecksumText(context, listName, text);
  // The process that wrote it may have died before its flush.
  return context.drive.flushFile(context.handle, getChecksumListPath(listName));
}

/** Users are expected to delete replaced files, and the list must still verify afterwards. */
async function pruneReplacedFilesList(context: TaskContext): Promise<void> {
  const previousText = await readChecksumText(context, REPLACED_FILES_LIST_NAME);
  if (previousText === null) return;
  const checksums = await parseChecksumList(previousText);
  const listingByPath = new Map<string, Listing>();
  for (const relativePath of [...checksums.keys()]) {
    const { directoryPath, fileName } = splitPath(relativePath);
    const listing =
      listingByPath.get(directoryPath) ?? (await Listing.create(await listEntries(context, directoryPath)));
    listingByPath.set(directoryPath, listing);
    if (!listing.hasName(fileName)) checksums.delete(relativePath);
  }
  await updateList(context, REPLACED_FILES_LIST_NAME, {
    previousText,
    text: await formatChecksumList(checksums),
  });
}
