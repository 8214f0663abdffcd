import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import { insertDirectories } from '../../database/directoryRepository';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { TaskContext } from '../context';
import { catchIsolatedError, listEntries } from '../driveAccess';
import { joinPath, UNDATED_SUBDIRECTORY } from '../naming/directoryNames';
import { getNameKey } from '../naming/sanitizeName';

const YEAR = /^\d{4}$/;
const MONTH = /^(0[1-9]|1[0-2])$/;

/** Gives a row to each directory of the album's tree, including those that another installation made. */
export async function discoverDirectories(context: TaskContext, album: AlbumDirectory): Promise<void> {
  const subdirectories = album.albumId === ALL_PHOTOS_ID ? await listDateDirectories(context, album) : [''];
  await insertDirectories(context.database, album.id, subdirectories);
}

async function listDateDirectories(context: TaskContext, album: AlbumDirectory): Promise<string[]> {
  const subdirectories: string[] = [];
  for (const name of await listDirectoryNames(context, album.directoryName)) {
    if (getNameKey(name) === getNameKey(UNDATED_SUBDIRECTORY)) subdirectories.push(UNDATED_SUBDIRECTORY);
    if (!YEAR.test(name)) continue;
    const monthNames = await listDirectoryNames(context, joinPath(album.directoryName, name));
    subdirectories.push(
      ...monthNames.filter((month) => MONTH.test(month)).map((month) => joinPath(name, month)),
    );
  }
  return subdirectories;
}

/** An unreadable year must not block the other years. Its known months are still compared. */
async function listDirectoryNames(context: TaskContext, directoryPath: string): Promise<string[]> {
  const entries = await catchIsolatedError(context, listEntries(context, directoryPath));
  return (entries ?? []).filter((entry) => entry.isDirectory).map((entry) => entry.name);
}
