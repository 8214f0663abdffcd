import {
  listActiveDirectories,
  setChecksumListHash,
  type Directory,
} from '../../database/directoryRepository';
import { listStoredHashes } from '../../database/fileRepository';
import { MAX_METADATA_BYTES } from '../../destination/metadataFiles';
import type { DirectoryEntry } from '../../ports/drive';
import type { TaskContext } from '../context';
import {
  catchIsolatedError,
  hashDriveFile,
  indexByNameKey,
  isVisibleFile,
  listEntries,
  listEntriesAndDeletePartials,
} from '../driveAccess';
import { joinPath, splitPath } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';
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
  REPLACED_FILES_LIST_NAME,
  type Checksums,
} from './checksumFormat';

/** Rewrites each list that is stale, absent or no longer as it was written. */
export async function writeChecksumLists(context: TaskContext): Promise<void> {
  const listByNameKey = indexByNameKey(await listEntriesAndDeletePartials(context, CHECKSUM_DIRECTORY));
  for (const directory of await listActiveDirectories(context.database)) {
    const list = listByNameKey.get(getNameKey(getChecksumListName(directory.relativePath)));
    if (!(await isListCurrent(context, directory, list))) await writeDirectoryList(context, directory, list);
  }
  if (listByNameKey.has(getNameKey(REPLACED_FILES_LIST_NAME))) await pruneReplacedFilesList(context);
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

  const storedHashes = await listStoredHashes(context.database, directory.id);
  const hashByName = new Map([
    ...parseDirectoryHashes(previousText, directory.relativePath),
    ...storedHashes,
  ]);
  const text = formatChecksumList(selectListedFiles(hashByName, directory, entries.filter(isVisibleFile)));
  if (list !== undefined || text !== '') await updateList(context, listName, { previousText, text });

  const listHash =
    text === '' ? '' : (await hashDriveFile(context, getChecksumListPath(listName))).contentHash;
  await setChecksumListHash(context.database, directory.id, listHash);
}

/** Uses the listed name where the drive has changed its letter case or Unicode form. */
function selectListedFiles(
  hashByName: Map<string, string>,
  directory: Directory,
  files: DirectoryEntry[],
): Checksums {
  const listedNames = new Set(files.map(({ name }) => name));
  const fileByNameKey = indexByNameKey(files);
  const checksums: Checksums = new Map();
  for (const [name, contentHash] of hashByName) {
    const listedName = listedNames.has(name) ? name : fileByNameKey.get(getNameKey(name))?.name;
    if (listedName !== undefined) checksums.set(joinPath(directory.relativePath, listedName), contentHash);
  }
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
  const checksums = parseChecksumList(previousText);
  const entriesByDirectoryPath = new Map<string, Map<string, DirectoryEntry>>();
  for (const relativePath of [...checksums.keys()]) {
    const { directoryPath, fileName } = splitPath(relativePath);
    const entries =
      entriesByDirectoryPath.get(directoryPath) ?? indexByNameKey(await listEntries(context, directoryPath));
    entriesByDirectoryPath.set(directoryPath, entries);
    if (!entries.has(getNameKey(fileName))) checksums.delete(relativePath);
  }

  await updateList(context, REPLACED_FILES_LIST_NAME, { previousText, text: formatChecksumList(checksums) });
}
