import { listAlbumDirectories, type AlbumDirectory } from '../../database/albumDirectoryRepository';
import { hasAssets } from '../../database/assetRepository';
import type { SqlExecutor } from '../../database/database';
import {
  countAssetsOffPhone,
  countFlaggedItems,
  flagItemsOutsideAlbum,
  requireReviewOfItemsOffPhone,
} from '../../database/flagRepository';
import { getLibraryScan } from '../../database/libraryScanRepository';
import type { RunContext } from '../context';

/** More than this suggests that the user cleared the phone because it was backed up. */
const MAX_UNREVIEWED_OFF_PHONE_COUNT = 25;

/** Whether an asset's absence from the index proves that it was removed. */
export async function canTrustAbsence({ database, photoLibrary }: RunContext): Promise<boolean> {
  const { isComplete } = await getLibraryScan(database);
  return isComplete && (await hasAssets(database)) && (await photoLibrary.getPermission()) === 'full';
}

/** Flags the copies that left `albums`; in a run of all albums, also the copies of deleted albums. */
export async function flagRemovedItems(context: RunContext, albums: AlbumDirectory[]): Promise<void> {
  const { database, run } = context;
  if (!(await canTrustAbsence(context))) return;

  const deletedAlbums = (await listAlbumDirectories(database)).filter(
    ({ isAlbumPresent }) => !isAlbumPresent && run.albumId === null,
  );
  for (const album of [...albums, ...deletedAlbums]) await flagItemsOutsideAlbum(database, album);
  await requireReviewAfterMassRemoval(database);
}

export async function requireReviewAfterMassRemoval(executor: SqlExecutor): Promise<void> {
  if ((await countFlaggedItems(executor)) === 0) return;
  if ((await countAssetsOffPhone(executor)) > MAX_UNREVIEWED_OFF_PHONE_COUNT) {
    await requireReviewOfItemsOffPhone(executor);
  }
}
