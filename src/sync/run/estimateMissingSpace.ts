import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import { sampleQueuedAssetIds, sumRequiredBytes } from '../../database/runQueueSummaries';
import type { RunContext } from '../context';
import { AlbumTree } from '../export/AlbumTree';
import { findOriginal, listResourcesByAsset } from '../export/resources';
import { MIN_FREE_BYTES } from '../export/SpaceBudget';

const SAMPLE_ASSET_COUNT = 100;

/** About how many more bytes the queue needs than the drive has; 0 when it fits or nobody can tell. */
export async function estimateMissingSpace(context: RunContext, albums: AlbumDirectory[]): Promise<number> {
  const { database, drive, handle, run, settings } = context;
  const freeByteCount = await drive.getFreeSpace(handle);
  if (freeByteCount === null) return 0;
  const usableByteCount = Math.max(0, freeByteCount - MIN_FREE_BYTES);

  const requiredBytesByAlbum = new Map<AlbumDirectory, number>();
  for (const album of albums) {
    const queueKey = { runId: run.id, albumDirectoryId: album.id };
    const options = { includesCloudOnly: settings.isCloudDownloadAllowed };
    requiredBytesByAlbum.set(album, await sumRequiredBytes(database, queueKey, options));
  }
  let requiredByteCount = [...requiredBytesByAlbum.values()].reduce((sum, byteCount) => sum + byteCount, 0);

  // After a reinstall the whole library is queued, but most of it links and takes no space.
  for (const [album, byteCount] of requiredBytesByAlbum) {
    if (requiredByteCount <= usableByteCount) break;
    if (byteCount > 0) requiredByteCount -= byteCount * (await estimateLinkedFraction(context, album));
  }
  return Math.max(0, Math.round(requiredByteCount - usableByteCount));
}

async function estimateLinkedFraction(context: RunContext, album: AlbumDirectory): Promise<number> {
  const queueKey = { runId: context.run.id, albumDirectoryId: album.id };
  const assetIds = await sampleQueuedAssetIds(context.database, queueKey, SAMPLE_ASSET_COUNT);
  const resourcesByAsset = await listResourcesByAsset(context.photoLibrary, assetIds).catch(() => undefined);
  const tree = new AlbumTree(context, album);

  let linkableCount = 0;
  for (const resources of resourcesByAsset?.values() ?? []) {
    const original = findOriginal(resources);
    if (original !== undefined && (await tree.findLinkCandidates(original, original)).length > 0)
      linkableCount += 1;
  }
  return linkableCount / assetIds.length;
}
