import type { ErrorCode } from '../ports/errors';

export const RUN_KINDS = ['sync', 'deepCompare', 'driveCheck'] as const;
export type RunKind = (typeof RUN_KINDS)[number];

export const RUN_TRIGGERS = ['manual', 'auto', 'album'] as const;
export type RunTrigger = (typeof RUN_TRIGGERS)[number];

export const RUN_STATES = ['scanning', 'copying', 'paused', 'interrupted', 'completed', 'failed'] as const;
export type RunState = (typeof RUN_STATES)[number];

/** `system`: background time expired or the process died. `driveErrors`: a long series of I/O errors. */
export const INTERRUPTION_REASONS = ['driveDisconnected', 'driveFull', 'driveErrors', 'system'] as const;
export type InterruptionReason = (typeof INTERRUPTION_REASONS)[number];

/** Why automatic cleanup left flagged copies on the drive. */
export const CLEANUP_HOLD_REASONS = [
  'incompleteScan',
  'failedItems',
  'cloudOnlyItems',
  'requiresReview',
] as const;
export type CleanupHoldReason = (typeof CLEANUP_HOLD_REASONS)[number];

export interface RunRequest {
  kind: RunKind;
  trigger: RunTrigger;
  /** One album, selected or not; null for every selected album. A drive check covers the whole drive. */
  albumId: string | null;
}

export interface SyncRun extends RunRequest {
  id: number;
  destinationId: string;
  volumeName: string;
  albumTitle: string | null;
  state: RunState;
  interruptionReason: InterruptionReason | null;
  /** Set when `state` is `failed`. */
  errorCode: ErrorCode | null;
  startedAt: number;
  endedAt: number | null;
  /** Time spent running, without the pauses. */
  durationMs: number;
  isScanComplete: boolean;
  totalItemCount: number;
  /** In a deep compare or drive check: repaired items, and items that were not on the drive yet. */
  copiedCount: number;
  skippedCount: number;
  failedCount: number;
  cloudOnlyCount: number;
  /** Items that the run did not finish: it ended early, or the camera is still processing them. */
  pendingCount: number;
  /** Copied items whose file on the drive was missing or damaged. */
  repairedCount: number;
  /** Flagged items on the destination after the run. */
  flaggedCount: number;
  deletedCount: number;
  copiedByteCount: number;
  cleanupHoldReason: CleanupHoldReason | null;
  /** Downloads were allowed, but the phone had no connection. */
  wasOffline: boolean;
}

export interface RunFailure {
  assetId: string;
  albumTitle: string;
  fileName: string | null;
  byteSize: number | null;
  errorCode: ErrorCode;
}

export interface ReplacedFile {
  /** Where the previous file is now, under `Replaced Files/`. */
  relativePath: string;
  /** It differed from its recorded hash: it was damaged, or someone edited it on the drive. */
  wasModified: boolean;
}

/** The lists hold at most 100 entries each. */
export interface RunReport {
  run: SyncRun;
  failures: RunFailure[];
  replacedFiles: ReplacedFile[];
  replacedFileCount: number;
  previewAssetIds: string[];
}

export interface AlbumProgress {
  albumId: string;
  title: string;
  coverAssetId: string | null;
  itemCount: number;
  processedItemCount: number;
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

export interface DeletionResult {
  deletedCount: number;
  failedCount: number;
  /** Of the first failure. */
  errorCode: ErrorCode | null;
}
