import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import { listItemsOfAssets, type ExportedItem } from '../../database/itemRepository';
import { listQueueEntries, type QueueEntry, type Stage } from '../../database/runQueueRepository';
import type { Resource } from '../../ports/photoLibrary';
import { forEachConcurrently, waitForBoth } from '../concurrency';
import type { RunContext } from '../context';
import { AlbumTree } from './AlbumTree';
import type { ErrorSeries } from './ErrorSeries';
import { ItemJob, type PassContext } from './ItemJob';
import { processItem } from './processItem';
import { ReplacedFiles } from './ReplacedFiles';
import { listResourcesByAsset } from './resources';
import { SpaceBudget } from './SpaceBudget';

const BATCH_SIZE = 100;
// The library still reads one resource at a time. The others flush, rename and commit meanwhile.
const MAX_CONCURRENT_ITEM_COUNT = 3;

export interface Pass {
  album: AlbumDirectory;
  stage: Stage;
  isNetworkAllowed: boolean;
  errorSeries: ErrorSeries;
}

interface Batch {
  entries: QueueEntry[];
  itemByAssetId: Map<string, ExportedItem>;
  listResources: (assetId: string) => Promise<Resource[]>;
}

/** Processes the album's pending items of one stage, loading each batch during the previous one. */
export async function processQueue(context: RunContext, pass: Pass): Promise<void> {
  const tree = new AlbumTree(context, pass.album);
  const replacedFiles = new ReplacedFiles(context);
  const { isNetworkAllowed } = pass;

  let batch = await loadBatch(context, pass, 0);
  for (let lastEntry = batch.entries.at(-1); lastEntry !== undefined; lastEntry = batch.entries.at(-1)) {
    const spaceBudget = await SpaceBudget.read(context);
    [, batch] = await waitForBoth(
      processBatch({ ...context, tree, replacedFiles, spaceBudget, isNetworkAllowed }, pass, batch),
      loadBatch(context, pass, lastEntry.id),
    );
  }
  await tree.close();
}

async function loadBatch(context: RunContext, { album, stage }: Pass, afterId: number): Promise<Batch> {
  const { database, photoLibrary, run } = context;
  const queueKey = { runId: run.id, albumDirectoryId: album.id };
  const entries = await listQueueEntries(database, queueKey, { stage, afterId, limit: BATCH_SIZE });
  const assetIds = entries.map(({ assetId }) => assetId);
  const idsOnPhone = entries
    .filter(({ sourceVersion }) => sourceVersion !== null)
    .map(({ assetId }) => assetId);
  const items = entries.length === 0 ? [] : await listItemsOfAssets(database, album.id, assetIds);
  const batchResources = await listResourcesByAsset(photoLibrary, idsOnPhone).catch(() => null);

  async function listResources(assetId: string): Promise<Resource[]> {
    // If one asset made the batch's call fail, each item lists its own and only that one fails.
    const resourcesByAsset = batchResources ?? (await listResourcesByAsset(photoLibrary, [assetId]));
    return resourcesByAsset.get(assetId) ?? [];
  }
  return { entries, itemByAssetId: new Map(items.map((item) => [item.assetId, item])), listResources };
}

function processBatch(
  context: PassContext,
  { album, stage, errorSeries }: Pass,
  batch: Batch,
): Promise<void> {
  const { control, progress } = context;
  return forEachConcurrently(batch.entries, MAX_CONCURRENT_ITEM_COUNT, async (entry) => {
    control.throwIfCancelled();
    const job = new ItemJob(context, entry, batch.itemByAssetId.get(entry.assetId));

    progress.startItem(entry, album.albumId);
    try {
      const result = await processItem(job, stage, () => batch.listResources(entry.assetId));
      progress.finishItem(entry, result);
    } finally {
      progress.releaseItem(entry);
    }
    await errorSeries.recordFailures(job.failures);
  });
}
