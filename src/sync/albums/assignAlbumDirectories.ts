import {
  adoptAlbumDirectory,
  insertAlbumDirectory,
  listAlbumDirectories,
  type AlbumDirectory,
} from '../../database/albumDirectoryRepository';
import { listNewestAssetIds, listPresentAlbums, type StoredAlbum } from '../../database/albumRepository';
import { ALL_PHOTOS_ID } from '../../library/allPhotos';
import type { TaskContext } from '../context';
import { catchIsolatedError, listEntries } from '../driveAccess';
import type { Listing } from '../Listing';
import { findOriginal, listResourcesByAsset } from '../export/resources';
import {
  ALL_PHOTOS_DIRECTORY,
  createDirectoryName,
  isReservedDirectoryName,
  removeCounter,
  sanitizeTitle,
} from '../naming/directoryNames';
import { getLinkKey, getPreferredFileName } from '../naming/fileNames';
import { getNameKey } from '../naming/sanitizeName';

const SAMPLE_ASSET_COUNT = 500;

/** An existing directory that no album on the phone has. */
interface FreeDirectory {
  name: string;
  /** Set when it belonged to an album that is absent from the scan. */
  row?: AlbumDirectory;
  /** Its album may only be hidden by an incomplete scan, so a title alone is no match. */
  mayBeInUse: boolean;
}

interface Match {
  album: StoredAlbum;
  directory: FreeDirectory;
  hasSameTitle: boolean;
  matchingFileCount: number;
}

export interface AssignmentOptions {
  albumIds: string[];
  rootListing: Listing;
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
  const takenNames = [
    ...rows.map((row) => row.directoryName),
    ...options.rootListing.listEntries().map(({ name }) => name),
  ];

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

function createNewName(album: StoredAlbum, takenNames: string[], rootListing: Listing): string {
  if (album.id !== ALL_PHOTOS_ID) return createDirectoryName(album.title, takenNames);
  return rootListing.findEntry(ALL_PHOTOS_DIRECTORY)?.name ?? ALL_PHOTOS_DIRECTORY;
}

function listFreeDirectories(rows: AlbumDirectory[], options: AssignmentOptions): FreeDirectory[] {
  const recordedKeys = new Set(rows.map((row) => getNameKey(row.directoryName)));
  const orphanRows = rows.filter((row) => !row.isAlbumPresent);
  const unrecordedEntries = options.rootListing
    .listEntries()
    .filter(
      ({ name, isDirectory }) =>
        isDirectory && !recordedKeys.has(getNameKey(name)) && !isReservedDirectoryName(name),
    );
  return [
    ...orphanRows.map((row) => ({ name: row.directoryName, row, mayBeInUse: !options.isScanComplete })),
    ...unrecordedEntries.map(({ name }) => ({ name, mayBeInUse: false })),
  ];
}

/** Pairs albums with directories one to one, those with the most matching file names first. */
async function matchDirectories(
  context: TaskContext,
  albums: StoredAlbum[],
  directories: FreeDirectory[],
): Promise<Match[]> {
  const candidates = listCandidates(albums, directories);
  for (const candidate of candidates) {
    const isContested = candidates.some((other) => other !== candidate && isInConflict(other, candidate));
    if (isContested || needsMatchingFiles(candidate)) {
      candidate.matchingFileCount =
        (await catchIsolatedError(context, countMatchingFiles(context, candidate))) ?? 0;
    }
  }

  const matches: Match[] = [];
  for (const candidate of candidates.sort(compareMatches)) {
    const isPlausible = !needsMatchingFiles(candidate) || candidate.matchingFileCount > 0;
    if (isPlausible && !matches.some((match) => isInConflict(match, candidate))) matches.push(candidate);
  }
  return matches;
}

/** Each pair of an album and a directory of its title, with or without a counter. */
function listCandidates(albums: StoredAlbum[], directories: FreeDirectory[]): Match[] {
  const keyedDirectories = directories.map((directory) => ({
    directory,
    nameKey: getNameKey(directory.name),
    baseKey: getNameKey(removeCounter(directory.name)),
  }));
  return albums
    .filter(({ id }) => id !== ALL_PHOTOS_ID)
    .flatMap((album) => {
      const titleKey = getNameKey(sanitizeTitle(album.title));
      return keyedDirectories.flatMap(({ directory, nameKey, baseKey }) => {
        const hasSameTitle = nameKey === titleKey || directory.row?.albumTitle === album.title;
        return hasSameTitle || baseKey === titleKey
          ? [{ album, directory, hasSameTitle, matchingFileCount: 0 }]
          : [];
      });
    });
}

function needsMatchingFiles({ hasSameTitle, directory }: Match): boolean {
  return !hasSameTitle || directory.mayBeInUse;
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
