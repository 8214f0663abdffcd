import * as v from 'valibot';
import { ERROR_CODES } from '../ports/errors';
import {
  selectRow,
  selectRows,
  selectValue,
  selectValues,
  SqlBooleanSchema,
  type SqlExecutor,
} from './database';

const MAX_STORED_RUN_COUNT = 100;

const SyncRunSchema = v.object({
  id: v.number(),
  destinationId: v.string(),
  volumeName: v.string(),
  kind: v.picklist(['sync', 'deepCompare', 'driveCheck']),
  trigger: v.picklist(['manual', 'auto', 'album']),
  /** One album, selected or not; null for every selected album. A drive check covers the whole drive. */
  albumId: v.nullable(v.string()),
  albumTitle: v.nullable(v.string()),
  state: v.picklist(['scanning', 'copying', 'paused', 'interrupted', 'completed', 'failed']),
  /** `system`: background time expired or the process died. `driveErrors`: I/O errors on a connected drive. */
  interruptionReason: v.nullable(v.picklist(['driveDisconnected', 'driveFull', 'driveErrors', 'system'])),
  /** Set when `state` is `failed`. */
  errorCode: v.nullable(v.picklist(ERROR_CODES)),
  startedAt: v.number(),
  endedAt: v.nullable(v.number()),
  /** Time spent running, without the pauses. */
  durationMs: v.number(),
  isScanComplete: SqlBooleanSchema,
  totalItemCount: v.number(),
  /** In a deep compare or drive check: repaired items, and items that were not on the drive yet. */
  copiedCount: v.number(),
  skippedCount: v.number(),
  failedCount: v.number(),
  cloudOnlyCount: v.number(),
  /** Items that the run did not finish: it ended early, or the camera is still processing them. */
  pendingCount: v.number(),
  /** Copied items whose file on the drive was missing or damaged. */
  repairedCount: v.number(),
  /** Flagged items on the destination after the run. */
  flaggedCount: v.number(),
  deletedCount: v.number(),
  copiedByteCount: v.number(),
  /** Why automatic cleanup left flagged copies on the drive. */
  cleanupHoldReason: v.nullable(
    v.picklist(['incompleteScan', 'failedItems', 'cloudOnlyItems', 'pendingItems', 'requiresReview']),
  ),
  /** Downloads were allowed, but the phone had no connection. */
  wasOffline: SqlBooleanSchema,
});

export type SyncRun = v.InferOutput<typeof SyncRunSchema>;
export type RunRequest = Pick<SyncRun, 'kind' | 'trigger' | 'albumId'>;
export type RunEnding = Pick<SyncRun, 'state' | 'interruptionReason' | 'errorCode'>;

const SELECT_RUNS = `SELECT runs.id, destination_id AS destinationId, volume_name AS volumeName, kind, trigger,
  album_id AS albumId, albums.title AS albumTitle, runs.state, interruption_reason AS interruptionReason,
  error_code AS errorCode, started_at AS startedAt, ended_at AS endedAt, duration_ms AS durationMs,
  is_scan_complete AS isScanComplete,
  copied_count + skipped_count + failed_count + cloud_only_count + pending_count AS totalItemCount,
  copied_count AS copiedCount, skipped_count AS skippedCount, failed_count AS failedCount,
  cloud_only_count AS cloudOnlyCount, pending_count AS pendingCount, repaired_count AS repairedCount,
  flagged_count AS flaggedCount, deleted_count AS deletedCount, copied_byte_count AS copiedByteCount,
  cleanup_hold_reason AS cleanupHoldReason, was_offline AS wasOffline
  FROM runs JOIN destinations ON destinations.id = destination_id LEFT JOIN albums ON albums.id = album_id`;

/** The runs of the active destination, newest first. */
export function listRuns(executor: SqlExecutor): Promise<SyncRun[]> {
  return selectRows(
    executor,
    SyncRunSchema,
    `${SELECT_RUNS} WHERE destination_id = (SELECT active_destination_id FROM settings) ORDER BY runs.id DESC`,
  );
}

export async function findRun(executor: SqlExecutor, runId: number): Promise<SyncRun | undefined> {
  const [run] = await selectRows(executor, SyncRunSchema, `${SELECT_RUNS} WHERE runs.id = ?`, [runId]);
  return run;
}

export function getRun(executor: SqlExecutor, runId: number): Promise<SyncRun> {
  return selectRow(executor, SyncRunSchema, `${SELECT_RUNS} WHERE runs.id = ?`, [runId]);
}

export function listUnfinishedRunIds(executor: SqlExecutor): Promise<number[]> {
  return selectValues(
    executor,
    v.number(),
    `SELECT id AS value FROM runs WHERE state IN ('scanning', 'copying')`,
  );
}

export function insertRun(executor: SqlExecutor, request: RunRequest, startedAt: number): Promise<number> {
  return selectValue(
    executor,
    v.number(),
    `INSERT INTO runs (destination_id, kind, trigger, album_id, state, started_at)
     SELECT active_destination_id, ?, ?, ?, 'scanning', ? FROM settings RETURNING id AS value`,
    [request.kind, request.trigger, request.albumId, startedAt],
  );
}

export async function reopenRun(executor: SqlExecutor, runId: number): Promise<void> {
  await executor.executeSql(
    `UPDATE runs SET state = 'scanning', interruption_reason = NULL, error_code = NULL, ended_at = NULL WHERE id = ?`,
    [runId],
  );
}

/** `albumItemCount` includes the items that need no work, which count as skipped. */
export async function markRunCopying(
  executor: SqlExecutor,
  runId: number,
  plan: { isScanComplete: boolean; albumItemCount: number },
): Promise<void> {
  await executor.executeSql(
    `UPDATE runs SET state = 'copying', is_scan_complete = ?, album_item_count = ? WHERE id = ?`,
    [plan.isScanComplete, plan.albumItemCount, runId],
  );
}

export async function incrementDeletedCount(executor: SqlExecutor, runId: number): Promise<void> {
  await executor.executeSql('UPDATE runs SET deleted_count = deleted_count + 1 WHERE id = ?', [runId]);
}

export async function setCleanupHoldReason(
  executor: SqlExecutor,
  runId: number,
  reason: SyncRun['cleanupHoldReason'],
): Promise<void> {
  await executor.executeSql('UPDATE runs SET cleanup_hold_reason = ? WHERE id = ?', [reason, runId]);
}

/**
 * Derives the counts from `run_items`. Every album item without another outcome is skipped. An
 * intact copy that left its album counts only in a drive check, whose subject it is.
 */
export async function updateRunCounts(executor: SqlExecutor, runId: number): Promise<void> {
  await executor.executeSql(
    `UPDATE runs SET (copied_count, skipped_count, failed_count, cloud_only_count, pending_count, repaired_count,
       copied_byte_count, was_offline) = (
       SELECT count(*) FILTER (WHERE outcome = 'copied'),
         iif(runs.kind = 'driveCheck', count(*) FILTER (WHERE outcome = 'skipped'),
           max(0, runs.album_item_count - count(*) FILTER (WHERE outcome <> 'skipped' AND stage <> 'check'))),
         count(*) FILTER (WHERE outcome = 'failed'),
         count(*) FILTER (WHERE outcome = 'cloudOnly'),
         count(*) FILTER (WHERE outcome IN ('pending', 'notReady')),
         count(*) FILTER (WHERE outcome = 'copied' AND was_repaired),
         coalesce(sum(run_items.copied_byte_count), 0),
         count(*) FILTER (WHERE run_items.error_code = 'networkUnavailable') > 0
       FROM run_items WHERE run_id = ?1)
     WHERE id = ?1`,
    [runId],
  );
}

export async function saveRunEnding(
  executor: SqlExecutor,
  runId: number,
  ending: RunEnding,
  timing: { endedAt: number | null; elapsedMs: number },
): Promise<void> {
  await executor.executeSql(
    `UPDATE runs SET state = ?, interruption_reason = ?, error_code = ?, ended_at = coalesce(?, started_at),
       duration_ms = duration_ms + ?, flagged_count = (SELECT count(*) FROM flagged_items)
     WHERE id = ?`,
    [ending.state, ending.interruptionReason, ending.errorCode, timing.endedAt, timing.elapsedMs, runId],
  );
}

export async function deleteOldRuns(executor: SqlExecutor, destinationId: string): Promise<void> {
  await executor.executeSql(
    'DELETE FROM runs WHERE id IN (SELECT id FROM runs WHERE destination_id = ? ORDER BY id DESC LIMIT -1 OFFSET ?)',
    [destinationId, MAX_STORED_RUN_COUNT],
  );
}
