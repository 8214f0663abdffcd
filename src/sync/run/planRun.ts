import { listAlbumDirectories, type AlbumDirectory } from '../../database/albumDirectoryRepository';
import { countAlbumAssets, listPresentAlbums } from '../../database/albumRepository';
import type { SqlExecutor } from '../../database/database';
import {
  addCopiedBytes,
  dequeueUnfinishedItems,
  enqueueChangedItems,
  enqueueRemainingItems,
  enqueueStoredItems,
} from '../../database/runQueueRepository';
import { listQueueSummaries } from '../../database/runQueueSummaries';
import { markRunCopying } from '../../database/runRepository';
import { scanLibrary, type ScanResult } from '../../library/scanLibrary';
import { AppError } from '../../ports/errors';
import { assignAlbumDirectories } from '../albums/assignAlbumDirectories';
import { reconcileAlbumDirectories, renameAlbumDirectories } from '../albums/renameAlbumDirectories';
import type { RunContext } from '../context';
import { recoverWrites } from '../export/recoverWrites';
import type { Listing } from '../Listing';

/** Scans the library, readies the album directories and fills the queue. Returns the run's albums. */
export async function planRun(context: RunContext): Promise<AlbumDirectory[]> {
  const { database, run, control, progress } = context;
  const scan = await scanLibrary(context, (scannedAssetCount) => {
    control.throwIfCancelled();
    progress.setScannedAssetCount(scannedAssetCount);
  });
  if (run.kind !== 'driveCheck') requireOriginalAccess(scan);

  const rootListing = await reconcileAlbumDirectories(context);
  const confirmedWrites = await recoverWrites(context);
  const albums = await prepareAlbumDirectories(context, scan, rootListing);
  const albumIds = albums.map(({ albumId }) => albumId);
  await database.runTransaction(async (transaction) => {
    await dequeueUnfinishedItems(transaction, run.id);
    for (const album of albums) await enqueueAlbum(transaction, context, album);
    // A file that this run wrote before its interruption counts as copied, not as skipped.
    for (const { item, file } of confirmedWrites) {
      if (file.exportedAt > run.startedAt) await addCopiedBytes(transaction, run.id, item, file.byteSize);
    }
    const albumItemCount = await countAlbumAssets(transaction, albumIds);
    await markRunCopying(transaction, run.id, { isScanComplete: scan.isComplete, albumItemCount });
  });
  progress.setQueue(await listQueueSummaries(database, run.id));
  return albums;
}

function requireOriginalAccess({ permission }: ScanResult): void {
  if (permission === 'full' || permission === 'limited') return;
  const errorCode = permission === 'redacted' ? 'locationPermissionDenied' : 'permissionDenied';
  throw new AppError(errorCode, `permission=${permission}: expected full or limited`);
}

async function prepareAlbumDirectories(
  context: RunContext,
  scan: ScanResult,
  rootListing: Listing,
): Promise<AlbumDirectory[]> {
  const { database, run } = context;
  if (run.kind === 'driveCheck') return listAlbumDirectories(database);

  const albumIds = (await listPresentAlbums(database))
    .filter((album) => (run.albumId === null ? album.isEnabled : album.id === run.albumId))
    .map(({ id }) => id);
  await renameAlbumDirectories(context, rootListing);
  await assignAlbumDirectories(context, { albumIds, rootListing, isScanComplete: scan.isComplete });
  return (await listAlbumDirectories(database)).filter(({ albumId }) => albumIds.includes(albumId));
}

/** Work always comes from comparing sets, also on Resume, so that an import with an old date is found. */
async function enqueueAlbum(
  transaction: SqlExecutor,
  { run }: RunContext,
  album: AlbumDirectory,
): Promise<void> {
  const queueKey = { runId: run.id, albumDirectoryId: album.id };
  if (run.kind !== 'driveCheck') await enqueueChangedItems(transaction, queueKey, album.albumId);
  if (run.kind === 'deepCompare') await enqueueRemainingItems(transaction, queueKey, album.albumId);
  if (run.kind !== 'sync') await enqueueStoredItems(transaction, queueKey);
}
