import {
  adoptAlbumDirectory,
  insertAlbumDirectory,
  listAlbumDirectories,
  type AlbumDirectory,
} from '../../database/albumDirectoryRepository';
import { listNewestAssetIds, listPresentAlbums, type StoredAlbum } from '../../database/albumRepository';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { TaskContext } from '../context';
import { listEntries } from '../driveAccess';
import { findOriginal, listResourcesByAsset } from '../export/resources';
import {
  ALL_PHOTOS_DIRECTORY,
  createDirectoryName,
  isDirectoryNameOfTitle,
  isNumberedDirectoryNameOfTitle,
  isReservedDirectoryName,
} from '../naming/directoryNames';
import { getLinkKey, getPreferredFileName } from '../naming/fileNames';
import { getNameKey } from '../naming/sanitizeName';
import type { RootListing } from './renameAlbumDirectories';

const SAMPLE_ASSET_COUNT = 500;

/** An existing directory that no album on the phone has. */
interface FreeDirectory {
  name: string;
  /** Set when it belonged to an album that no longer exists. */
  row?: AlbumDirectory;
}

interface Match {
  album: StoredAlbum;
  directory: FreeDirectory;
  hasSameTitle: boolean;
  matchingFileCount: number;
}

export interface AssignmentOptions {
  albumIds: string[];
  rootListing: RootListing;
  /** Otherwise an absent album may only be hidden, and keeps its directory. */
  isScanComplete: boolean;
}

/** Gives each of `albumIds` a directory: an existing one of its title if there is one, else a new name. */
export async function assignAlbumDirectories(
  context: TaskContext,
  options: AssignmentOptions,
): Promise<void> {
  const { database } = context;
  const rows = await listAlbumDirectories(database);
  const albums = (await listPresentAlbums(database)).filter(
    ({ id }) => !rows.some(({ albumId }) => albumId === id),
  );
  const matches = await matchDirectories(context, albums, listFreeDirectories(rows, options));
  const takenNames = [...rows.map((row) => row.directoryName), ...options.rootListing.keys()];

  for (const album of albums) {
    const directory = matches.find((match) => match.album === album)?.directory;
    if (directory?.row !== undefined) {
      // Also outside this run, or the album's copies would be flagged as those of a deleted album.
      await adoptAlbumDirectory(database, directory.row.id, album.id);
    } else if (options.albumIds.includes(album.id)) {
      const directoryName = directory?.name ?? createNewName(album, takenNames, options.rootListing);
      takenNames.push(directoryName);
      await insertAlbumDirectory(database, { albumId: album.id, albumTitle: album.title, directoryName });
    }
  }
}

function createNewName(album: StoredAlbum, takenNames: string[], rootListing: RootListing): string {
  if (album.id !== ALL_PHOTOS_ID) return createDirectoryName(album.title, takenNames);
  return rootListing.get(getNameKey(ALL_PHOTOS_DIRECTORY))?.name ?? ALL_PHOTOS_DIRECTORY;
}

function listFreeDirectories(rows: AlbumDirectory[], options: AssignmentOptions): FreeDirectory[] {
  const recordedKeys = new Set(rows.map((row) => getNameKey(row.directoryName)));
  const orphanRows = rows.filter((row) => options.isScanComplete && !row.isAlbumPresent);
  const unrecordedEntries = [...options.rootListing.values()].filter(
    ({ name, isDirectory }) =>
      isDirectory && !recordedKeys.has(getNameKey(name)) && !isReservedDirectoryName(name),
  );
  return [
    ...orphanRows.map((row) => ({ name: row.directoryName, row })),
    ...unrecordedEntries.map(({ name }) => ({ name })),
  ];
}

/** Pairs albums with directories one to one, those with the most matching file names first. */
async function matchDirectories(
  context: TaskContext,
  albums: StoredAlbum[],
  directories: FreeDirectory[],
): Promise<Match[]> {
  const candidates = albums
    .filter(({ id }) => id !== ALL_PHOTOS_ID)
    .flatMap((album) => directories.flatMap((directory) => createMatch(album, directory)));
  for (const candidate of candidates) {
    const isContested = candidates.some((other) => other !== candidate && isInConflict(other, candidate));
    if (isContested || !candidate.hasSameTitle)
      candidate.matchingFileCount = await countMatchingFiles(context, candidate);
  }

  const matches: Match[] = [];
  for (const candidate of candidates.sort(compareMatches)) {
    const isPlausible = candidate.hasSameTitle || candidate.matchingFileCount > 0;
    if (isPlausible && !matches.some((match) => isInConflict(match, candidate))) matches.push(candidate);
  }
  return matches;
}

function createMatch(album: StoredAlbum, directory: FreeDirectory): Match[] {
  const hasSameTitle =
    isDirectoryNameOfTitle(directory.name, album.title) || directory.row?.albumTitle === album.title;
  if (!hasSameTitle && !isNumberedDirectoryNameOfTitle(directory.name, album.title)) return [];
  return [{ album, directory, hasSameTitle, matchingFileCount: 0 }];
}

function isInConflict(first: Match, second: Match): boolean {
  return first.album === second.album || first.directory === second.directory;
}

function compareMatches(first: Match, second: Match): number {
  return (
    second.matchingFileCount - first.matchingFileCount ||
    Number(second.hasSameTitle) - Number(first.hasSameTitle)
  );
}

/** Camera names repeat, so a match also needs an equal size where the library gives one. */
async function countMatchingFiles(context: TaskContext, { album, directory }: Match): Promise<number> {
  const entries = await listEntries(context, directory.name);
  const fileKeys = new Set(
    entries.flatMap(({ name, byteSize }) => [`${getLinkKey(name)}/`, `${getLinkKey(name)}/${byteSize}`]),
  );
  const assetIds = await listNewestAssetIds(context.database, album.id, SAMPLE_ASSET_COUNT);
  const resourcesByAsset = await listResourcesByAsset(context.photoLibrary, assetIds);
  return [...resourcesByAsset.values()].map(findOriginal).filter((original) => {
    if (original === undefined) return false;
    return fileKeys.has(`${getLinkKey(getPreferredFileName(original, original))}/${original.byteSize ?? ''}`);
  }).length;
}
