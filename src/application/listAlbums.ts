import type { SqlExecutor } from '../database/database';
import { listAlbumSummaries } from '../library/albumSummaries';
import { ALL_PHOTOS_ID } from '../library/allPhotos';
import type { AlbumSummary } from '../library/types';
import { ALL_PHOTOS_DIRECTORY, createDirectoryName } from '../sync/naming/directoryNames';

/** An album without a directory gets the name that a sync would give it on an otherwise empty drive. */
export async function listAlbums(executor: SqlExecutor): Promise<AlbumSummary[]> {
  const albums = await listAlbumSummaries(executor);
  const takenNames = albums.flatMap(({ directoryName }) => directoryName ?? []);
  return albums.map((album) => {
    if (album.directoryName !== null) return { ...album, directoryName: album.directoryName };
    if (album.id === ALL_PHOTOS_ID) return { ...album, directoryName: ALL_PHOTOS_DIRECTORY };
    const directoryName = createDirectoryName(album.title, takenNames);
    if (album.isEnabled) takenNames.push(directoryName);
    return { ...album, directoryName };
  });
}
