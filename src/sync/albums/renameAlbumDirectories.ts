import {
  listAlbumDirectories,
  saveAlbumDirectoryName,
  type AlbumDirectory,
} from '../../database/albumDirectoryRepository';
import { listPresentAlbums } from '../../database/albumRepository';
import { moveChecksumList } from '../checksums/checksumFiles';
import type { TaskContext } from '../context';
import { listEntries, rethrowIfFatal } from '../driveAccess';
import { Listing } from '../Listing';
import { isDirectoryNameOfTitle, isReservedDirectoryName, sanitizeTitle } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';

/**
 * Makes each recorded directory name true of the drive: finishes a rename that a crash or an unplug
 * cut short, and takes over the letter case and Unicode form that the drive lists.
 * Returns the listing of the destination's root.
 */
export async function reconcileAlbumDirectories(context: TaskContext): Promise<Listing> {
  const rootListing = await listRoot(context);
  const directories = await listAlbumDirectories(context.database);
  const recordedKeys = new Set(directories.map(({ directoryName }) => getNameKey(directoryName)));

  for (const directory of directories) {
    const { directoryName, previousDirectoryName } = directory;
    const listedName = rootListing.findEntry(directoryName)?.name;
    const isRenameOpen =
      previousDirectoryName !== null && !recordedKeys.has(getNameKey(previousDirectoryName));

    if (isRenameOpen && listedName === undefined && rootListing.hasName(previousDirectoryName)) {
      await moveDirectory(context, rootListing, directory, previousDirectoryName);
      continue;
    }
    if (isRenameOpen) await moveChecksumList(context, previousDirectoryName, directoryName);
    if (previousDirectoryName !== null || (listedName ?? directoryName) !== directoryName) {
      await saveAlbumDirectoryName(context.database, {
        ...directory,
        directoryName: listedName ?? directoryName,
        previousDirectoryName: null,
      });
    }
  }
  return rootListing;
}

/** An album whose new name is taken keeps its directory, and is tried again at the next sync. */
export async function renameAlbumDirectories(context: TaskContext, rootListing: Listing): Promise<void> {
  const { database } = context;
  const titleByAlbumId = new Map((await listPresentAlbums(database)).map(({ id, title }) => [id, title]));
  const directories = await listAlbumDirectories(database);
  const recordedKeys = new Set(directories.map(({ directoryName }) => getNameKey(directoryName)));

  for (const directory of directories) {
    const title = titleByAlbumId.get(directory.albumId);
    if (title === undefined || title === directory.albumTitle || directory.previousDirectoryName !== null)
      continue;

    if (isDirectoryNameOfTitle(directory.directoryName, title)) {
      // Some drivers ignore a rename that changes only the letter case.
      await saveAlbumDirectoryName(database, { ...directory, albumTitle: title });
      continue;
    }
    const directoryName = sanitizeTitle(title);
    const nameKey = getNameKey(directoryName);
    if (
      rootListing.hasName(directoryName) ||
      recordedKeys.has(nameKey) ||
      isReservedDirectoryName(directoryName)
    )
      continue;

    const renamed = {
      ...directory,
      albumTitle: title,
      directoryName,
      previousDirectoryName: directory.directoryName,
    };
    // The name is recorded first, so that after a crash the next run finishes the rename.
    await saveAlbumDirectoryName(database, renamed);
    recordedKeys.add(nameKey);
    if (rootListing.hasName(directory.directoryName)) {
      await moveDirectory(context, rootListing, renamed, directory.directoryName);
    }
  }
}

async function moveDirectory(
  context: TaskContext,
  rootListing: Listing,
  directory: AlbumDirectory,
  sourceName: string,
): Promise<void> {
  const { directoryName } = directory;
  try {
    await context.drive.moveFile(context.handle, sourceName, directoryName);
  } catch (error) {
    await rethrowIfFatal(context, error);
    const wasMoved = (await listRoot(context)).hasName(directoryName);
    if (!wasMoved) {
      const unchanged = { albumTitle: sourceName, directoryName: sourceName, previousDirectoryName: null };
      await saveAlbumDirectoryName(context.database, { ...directory, ...unchanged });
      return;
    }
  }
  rootListing.removeEntry(sourceName);
  rootListing.addEntry({ name: directoryName, isDirectory: true, byteSize: 0 });
  await moveChecksumList(context, sourceName, directoryName);
}

async function listRoot(context: TaskContext): Promise<Listing> {
  return Listing.create(await listEntries(context, ''));
}
