import type { ItemResult, QueueEntry } from '../../database/runQueueRepository';
import type { QueueSummary } from '../../database/runQueueSummaries';
import type { RequestProgress } from '../../ports/photoLibrary';
import type { RunProgress } from '../types';

const RECENT_ASSET_COUNT = 3;
const MIN_CORRECTION_ITEM_COUNT = 10;
const MIN_ESTIMATE_ELAPSED_MS = 3000;
/** The fixed cost of an item, as the bytes that a drive writes in the same time. */
const ITEM_WEIGHT_BYTES = 200_000;

interface ActiveItem {
  albumId: string;
  requestId: string | null;
  fileName: string | null;
  /** Of the item's finished requests. */
  readByteCount: number;
  requestByteCount: number;
  downloadFraction: number | null;
}

function sumBy<Value>(values: Value[], getAmount: (value: Value) => number): number {
  return values.reduce((sum, value) => sum + getAmount(value), 0);
}

/** Turns the queue's totals and the requests in flight into what Sync Progress shows. */
export class ProgressTracker {
  private step: RunProgress['step'] = 'scanning';
  private scannedAssetCount = 0;
  private albums: QueueSummary[] = [];
  private readonly activeItems = new Map<QueueEntry, ActiveItem>();
  private current: { albumId: string | null; fileName: string | null } = { albumId: null, fileName: null };
  private recentAssetIds: string[] = [];
  private untrackedFileCount = 0;
  private processedUntrackedFileCount = 0;
  private rateBaseline = { time: 0, weight: 0 };

  constructor(
    private readonly getCurrentTime: () => number,
    private readonly onChange: () => void,
  ) {}

  setStep(step: RunProgress['step']): void {
    this.step = step;
    this.current = { albumId: null, fileName: null };
    this.rateBaseline = { time: this.getCurrentTime(), weight: this.getProcessedWeight() };
    this.onChange();
  }

  setScannedAssetCount(scannedAssetCount: number): void {
    this.scannedAssetCount = scannedAssetCount;
    this.onChange();
  }

  setQueue(albums: QueueSummary[]): void {
    this.albums = albums;
    this.onChange();
  }

  setUntrackedFileCount(untrackedFileCount: number): void {
    this.untrackedFileCount = untrackedFileCount;
  }

  startUntrackedFile(fileName: string): void {
    this.current = { albumId: null, fileName };
    this.onChange();
  }

  finishUntrackedFile(): void {
    this.processedUntrackedFileCount += 1;
  }

  startItem(entry: QueueEntry, albumId: string): void {
    const request = { requestId: null, fileName: null, requestByteCount: 0, downloadFraction: null };
    this.activeItems.set(entry, { albumId, readByteCount: 0, ...request });
    this.showOldestActiveItem();
  }

  startRequest(entry: QueueEntry, requestId: string, fileName: string): void {
    this.updateItem(entry, { requestId, fileName, requestByteCount: 0, downloadFraction: null });
    this.showOldestActiveItem();
  }

  setRequestProgress({ requestId, byteCount, downloadFraction }: RequestProgress): void {
    for (const [entry, item] of this.activeItems) {
      if (item.requestId === requestId)
        this.updateItem(entry, { requestByteCount: byteCount, downloadFraction });
    }
  }

  setReadByteCount(entry: QueueEntry, readByteCount: number): void {
    this.updateItem(entry, { readByteCount, requestId: null, requestByteCount: 0, downloadFraction: null });
  }

  finishItem(entry: QueueEntry, { outcome, readByteCount }: ItemResult): void {
    const album = this.albums.find(({ albumId }) => albumId === this.activeItems.get(entry)?.albumId);
    if (album === undefined) return;
    album.processedItemCount += 1;
    if (outcome === 'copied' || outcome === 'skipped') album.backedUpItemCount += 1;
    album.processedEstimatedByteCount += entry.estimatedByteCount;
    album.readByteCount += readByteCount;
  }

  releaseItem(entry: QueueEntry): void {
    this.activeItems.delete(entry);
    this.showOldestActiveItem();
  }

  getProgress(): RunProgress {
    const { albums } = this;
    const activeItems = [...this.activeItems.values()];
    const itemCount = sumBy(albums, (album) => album.itemCount) + this.untrackedFileCount;
    const estimatedByteCount = sumBy(albums, (album) => album.estimatedByteCount);
    const totalWeight = estimatedByteCount + itemCount * ITEM_WEIGHT_BYTES;
    const processedWeight = this.getProcessedWeight();
    const processedByteCount =
      sumBy(albums, (album) => album.readByteCount) +
      sumBy(activeItems, (item) => item.readByteCount + item.requestByteCount);
    const remainingByteCount = estimatedByteCount - this.getProcessedEstimate();
    const isByteCountEstimated = albums.some((album) => album.hasInexactSizes);

    return {
      step: this.step,
      scannedAssetCount: this.scannedAssetCount,
      itemCount,
      processedItemCount: this.getProcessedItemCount(),
      byteCount:
        processedByteCount +
        Math.round(remainingByteCount * (isByteCountEstimated ? this.getEstimateCorrection() : 1)),
      processedByteCount,
      isByteCountEstimated,
      fraction: totalWeight === 0 ? Number(this.step === 'finishing') : processedWeight / totalWeight,
      remainingMs: this.estimateRemainingMs(processedWeight, totalWeight),
      albums: albums.map((album) => ({ ...album })),
      currentAlbumId: this.current.albumId,
      currentFileName: this.current.fileName,
      recentAssetIds: this.recentAssetIds,
      downloadFraction: activeItems.find((item) => item.downloadFraction !== null)?.downloadFraction ?? null,
    };
  }

  private updateItem(entry: QueueEntry, changes: Partial<ActiveItem>): void {
    const item = this.activeItems.get(entry);
    if (item !== undefined) Object.assign(item, changes);
    this.onChange();
  }

  private showOldestActiveItem(): void {
    const [oldest] = this.activeItems;
    if (oldest !== undefined) {
      const [{ assetId }, { albumId, fileName }] = oldest;
      this.current = { albumId, fileName: fileName ?? this.current.fileName };
      if (this.recentAssetIds[0] !== assetId) {
        this.recentAssetIds = [...new Set([assetId, ...this.recentAssetIds])].slice(0, RECENT_ASSET_COUNT);
      }
    }
    this.onChange();
  }

  private getProcessedItemCount(): number {
    return sumBy(this.albums, (album) => album.processedItemCount) + this.processedUntrackedFileCount;
  }

  /** In estimated bytes, so that the fraction never moves back when an estimate was wrong. */
  private getProcessedEstimate(): number {
    const activeByteCount = sumBy([...this.activeItems], ([entry, item]) =>
      Math.min(entry.estimatedByteCount, item.readByteCount + item.requestByteCount),
    );
    return sumBy(this.albums, (album) => album.processedEstimatedByteCount) + activeByteCount;
  }

  /** How the real sizes so far compare with their estimates. */
  private getEstimateCorrection(): number {
    const readByteCount = sumBy(this.albums, (album) => album.readByteCount);
    const estimatedByteCount = sumBy(this.albums, (album) => album.processedEstimatedByteCount);
    const hasSample =
      this.getProcessedItemCount() >= MIN_CORRECTION_ITEM_COUNT &&
      readByteCount > 0 &&
      estimatedByteCount > 0;
    return hasSample ? readByteCount / estimatedByteCount : 1;
  }

  private getProcessedWeight(): number {
    return this.getProcessedEstimate() + this.getProcessedItemCount() * ITEM_WEIGHT_BYTES;
  }

  private estimateRemainingMs(processedWeight: number, totalWeight: number): number | null {
    const elapsedMs = this.getCurrentTime() - this.rateBaseline.time;
    const gainedWeight = processedWeight - this.rateBaseline.weight;
    if (elapsedMs < MIN_ESTIMATE_ELAPSED_MS || gainedWeight <= 0) return null;
    return Math.round(((totalWeight - processedWeight) * elapsedMs) / gainedWeight);
  }
}
