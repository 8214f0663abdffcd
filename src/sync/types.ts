import type { SyncRun } from '../database/runRepository';
import type { ErrorCode } from '../ports/errors';

export type { RunFailure, RunReport } from '../database/runReportRepository';
export type { RunRequest, SyncRun } from '../database/runRepository';

export type RunKind = SyncRun['kind'];
export type RunState = SyncRun['state'];
export type InterruptionReason = NonNullable<SyncRun['interruptionReason']>;
export type CleanupHoldReason = NonNullable<SyncRun['cleanupHoldReason']>;

export interface AlbumProgress {
  albumId: string;
  title: string;
  coverAssetId: string | null;
  itemCount: number;
  processedItemCount: number;
  /** The processed items that were copied or skipped. */
  backedUpItemCount: number;
}

export interface RunProgress {
  /** `checking` is the quick compare of files from earlier runs; `comparing` is by hash. */
  step: 'scanning' | 'copying' | 'checking' | 'comparing' | 'downloading' | 'finishing';
  scannedAssetCount: number;
  /** Items that need work, including those finished before a Resume. */
  itemCount: number;
  processedItemCount: number;
  byteCount: number;
  processedByteCount: number;
  /** `byteCount` comes from pixel sizes and durations. */
  isByteCountEstimated: boolean;
  /** From 0 to 1. */
  fraction: number;
  remainingMs: number | null;
  /** Only the albums that need work. */
  albums: AlbumProgress[];
  currentAlbumId: string | null;
  currentFileName: string | null;
  /** Up to three assets, the current one first. */
  recentAssetIds: string[];
  downloadFraction: number | null;
}

export type SyncPhase = RunState | 'idle' | 'confirmingSpace' | 'stopping';

export interface SyncSnapshot {
  phase: SyncPhase;
  /** Null while idle, and until the run's row exists. Its counts are final once the run has ended. */
  run: SyncRun | null;
  progress: RunProgress;
  /** In `confirmingSpace`: about how much more space the run needs. */
  missingByteCount: number;
}

/** What the confirm dialog told the user about a selection of flagged copies. */
export interface ConfirmedCounts {
  itemCount: number;
  offPhoneItemCount: number;
}

export interface DeletionResult {
  deletedCount: number;
  failedCount: number;
  /** Of the first failure. */
  errorCode: ErrorCode | null;
}
