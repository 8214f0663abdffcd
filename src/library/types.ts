import type { ErrorCode } from '../ports/errors';
import type { MediaType, ResourceKind } from '../ports/photoLibrary';

export type { FlaggedSelection } from '../database/flagRepository';

/** Counts distinct assets, on the active destination. Every selected asset is in exactly one status count. */
export interface BackupStatus {
  hasScanned: boolean;
  /** False from the launch, or from a library event, until a scan has confirmed these counts. */
  isIndexCurrent: boolean;
  /** Why the last scan failed; null after a successful one. */
  scanErrorCode: ErrorCode | null;
  /** False when limited access or an unmounted volume can hide assets. */
  isScanComplete: boolean;
  libraryAssetCount: number;
  selectedAlbumCount: number;
  /** Assets in at least one selected album. */
  selectedAssetCount: number;
  backedUpAssetCount: number;
  pendingAssetCount: number;
  failedAssetCount: number;
  cloudOnlyAssetCount: number;
  flaggedItemCount: number;
  /** Flagged items whose asset is no longer on the phone. */
  flaggedOffPhoneItemCount: number;
  /** Damaged or missing copies that no sync repairs: their photo has left its album or the phone. */
  damagedCopyCount: number;
  backedUpByteCount: number;
  /** Up to five assets, newest first: those that are not backed up if there are any. */
  previewAssetIds: string[];
}

export interface ItemCounts {
  itemCount: number;
  backedUpCount: number;
  pendingCount: number;
  failedCount: number;
  cloudOnlyCount: number;
  /** Copies that left the album; not part of `itemCount`. */
  flaggedCount: number;
}

export interface AlbumSummary extends ItemCounts {
  id: string;
  title: string;
  isEnabled: boolean;
  coverAssetId: string | null;
  estimatedByteCount: number;
  /** The album's directory on the active destination, or the name that it would get. */
  directoryName: string;
  lastSyncedAt: number | null;
}

export const ITEM_STATUSES = ['backedUp', 'pending', 'failed', 'cloudOnly', 'flagged'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export interface AlbumItemQuery {
  albumId: string;
  /** `all` lists the album's items, newest first, followed by its flagged copies. */
  filter: 'all' | Exclude<ItemStatus, 'backedUp'>;
  offset: number;
  limit: number;
}

export interface AlbumItem {
  assetId: string;
  status: ItemStatus;
  mediaType: MediaType;
  durationMs: number;
  creationDate: number | null;
  isOnPhone: boolean;
  /** The main file on the drive, for a thumbnail when the asset is no longer on the phone. */
  relativePath: string | null;
}

export interface ItemFile {
  kind: ResourceKind;
  relativePath: string;
  byteSize: number;
  exportedAt: number;
  isDamaged: boolean;
}

export interface ItemDetail extends AlbumItem {
  errorCode: ErrorCode | null;
  /** The files on the drive; empty before the first export. */
  files: ItemFile[];
}

export interface FlaggedItem {
  id: number;
  assetId: string;
  fileName: string;
  relativePath: string;
  byteCount: number;
  isOnPhone: boolean;
  /** A check found one of its files missing or different from its recorded hash. */
  isDamaged: boolean;
  /** Automatic cleanup leaves this item for the user to decide. */
  requiresReview: boolean;
  /** Why the last deletion failed. */
  errorCode: ErrorCode | null;
}

export interface FlaggedGroup {
  id: number;
  albumTitle: string;
  itemCount: number;
  offPhoneItemCount: number;
}
