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
  hashDriveFile,
  indexByNameKey,
  isVisibleFile,
  listEntries,
  listEntriesAndDeletePartials,
  rethrowIfFatal,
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
  try {
    const { contentHash } = await hashDriveFile(context, getChecksumListPath(list.name));
    return contentHash === directory.checksumListHash;
  } catch (error) {
    await rethrowIfFatal(context, error);
    return false;
  }
}

/** Lists the files that exist: tracked ones with their row's hash, others with their previous line. */
async function writeDirectoryList(
  context: TaskContext,
  directory: Directory,
  list?: DirectoryEntry,
): Promise<void> {
  context.control.throwIfCancelled();
  const entries = await listEntries(context, directory.relativePath).catch(async (error: unknown) => {
    await rethrowIfFatal(context, error);
    return null;
  });
  // The list of an unreadable directory stays stale until the directory can be read.
  if (entries === null) return;

  const listName = list?.name ?? getChecksumListName(directory.relativePath);
  const previousText = list === undefined ? '' : await readChecksumText(context, listName);
  const hashByNameKey = parseDirectoryHashes(previousText, directory.relativePath);
  for (const [fileName, contentHash] of await listStoredHashes(context.database, directory.id)) {
    hashByNameKey.set(getNameKey(fileName), contentHash);
  }

  const checksums: Checksums = new Map();
  for (const { name } of entries.filter(isVisibleFile)) {
    const contentHash = hashByNameKey.get(getNameKey(name));
    if (contentHash !== undefined) checksums.set(joinPath(directory.relativePath, name), contentHash);
  }

  const text = formatChecksumList(checksums);
  if (text !== previousText || (text === '' && list !== undefined))
    await writeChecksumText(context, listName, text);
  const listHash =
    text === '' ? '' : (await hashDriveFile(context, getChecksumListPath(listName))).contentHash;
  await setChecksumListHash(context.database, directory.id, listHash);
}

/** Users are expected to delete replaced files, and the list must still verify afterwards. */
async function pruneReplacedFilesList(context: TaskContext): Promise<void> {
  const previousText = await readChecksumText(context, REPLACED_FILES_LIST_NAME);
  const checksums = parseChecksumList(previousText);
  const entriesByDirectoryPath = new Map<string, Map<string, DirectoryEntry>>();
  for (const relativePath of [...checksums.keys()]) {
    const { directoryPath, fileName } = splitPath(relativePath);
    const entries =
      entriesByDirectoryPath.get(directoryPath) ?? indexByNameKey(await listEntries(context, directoryPath));
    entriesByDirectoryPath.set(directoryPath, entries);
    if (!entries.has(getNameKey(fileName))) checksums.delete(relativePath);
  }

  const text = formatChecksumList(checksums);
  if (text !== previousText || text === '') await writeChecksumText(context, REPLACED_FILES_LIST_NAME, text);
}
