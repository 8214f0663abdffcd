import { settleBackedUpItems } from '../../database/albumRepository';
import type { Database } from '../../database/database';
import { setLastBackupTime } from '../../database/destinationRepository';
import { compactRunItems } from '../../database/runReportRepository';
import {
  deleteOldRuns,
  getRun,
  listUnfinishedRunIds,
  saveRunEnding,
  updateRunCounts,
  type RunEnding,
} from '../../database/runRepository';
import { getErrorCode } from '../../ports/errors';
import { isDriveError } from '../driveAccess';
import type { InterruptionReason, SyncRun } from '../types';
import type { CancelReason } from './RunControl';

export const COMPLETED: RunEnding = { state: 'completed', interruptionReason: null, errorCode: null };

function createInterruption(interruptionReason: InterruptionReason): RunEnding {
  return { state: 'interrupted', interruptionReason, errorCode: null };
}

export function classifyRunError(
  error: unknown,
  { cancelReason, wasUnplugged }: { cancelReason: CancelReason | null; wasUnplugged: boolean },
): RunEnding {
  const errorCode = getErrorCode(error);
  if (cancelReason === 'stop') return { state: 'paused', interruptionReason: null, errorCode: null };
  if (wasUnplugged || errorCode === 'driveUnavailable') return createInterruption('driveDisconnected');
  if (cancelReason === 'system') return createInterruption('system');
  if (errorCode === 'driveFull') return createInterruption('driveFull');
  if (isDriveError(error)) return createInterruption('driveErrors');
  return { state: 'failed', interruptionReason: null, errorCode };
}

/** `endedAt` is null when nobody saw the run end. */
export function finishRun(
  database: Database,
  runId: number,
  ending: RunEnding,
  timing: { endedAt: number | null; elapsedMs: number },
): Promise<SyncRun> {
  return database.runTransaction(async (transaction) => {
    await settleBackedUpItems(transaction);
    await updateRunCounts(transaction, runId);
    await saveRunEnding(transaction, runId, ending, timing);
    const run = await getRun(transaction, runId);
    if (run.state === 'completed') {
      const isBackup = run.kind !== 'driveCheck' && run.copiedCount + run.skippedCount > 0;
      if (isBackup) await setLastBackupTime(transaction, run.destinationId, run.endedAt ?? run.startedAt);
      await deleteOldRuns(transaction, run.destinationId);
      await compactRunItems(transaction, run.destinationId);
    }
    return run;
  });
}

/** At launch: a run that is still marked as running died with its process. */
export async function interruptUnfinishedRuns(database: Database): Promise<void> {
  for (const runId of await listUnfinishedRunIds(database)) {
    await finishRun(database, runId, createInterruption('system'), { endedAt: null, elapsedMs: 0 });
  }
}
