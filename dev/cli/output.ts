import type { Application } from '../../src/application/types';
import type { RunReport, SyncRun } from '../../src/sync/types';

const PROGRESS_INTERVAL_MS = 1000;

/** Prints each new step, and the item count of a long step once a second. */
export function reportProgress(application: Application): void {
  let lastStep = '';
  let lastTime = 0;
  application.onSyncChange(() => {
    const { step, processedItemCount, itemCount } = application.getSyncSnapshot().progress;
    if (step === lastStep && Date.now() - lastTime < PROGRESS_INTERVAL_MS) return;
    lastStep = step;
    lastTime = Date.now();
    console.error(`${step}: ${processedItemCount} of ${itemCount} items`);
  });
}

export function printReport({ run, failures, replacedFiles }: RunReport): void {
  for (const { albumTitle, fileName, assetId, errorCode } of failures) {
    console.error(`failed: ${albumTitle}/${fileName ?? assetId}: ${errorCode}`);
  }
  for (const { relativePath } of replacedFiles) console.error(`previous copy kept: ${relativePath}`);
  if (run.cleanupHoldReason !== null) console.error(`cleanup deferred: ${run.cleanupHoldReason}`);
  const cause = run.errorCode ?? run.interruptionReason;
  if (cause !== null) console.error(`${run.state}: ${cause}`);
}

/** Prints the JSON line. `run` is null when the run could not start. */
export function printSummary(run: SyncRun | null, durationMs: number): void {
  const summary = {
    state: run?.state ?? 'failed',
    copiedCount: run?.copiedCount ?? 0,
    skippedCount: run?.skippedCount ?? 0,
    failedCount: run?.failedCount ?? 0,
    cloudOnlyCount: run?.cloudOnlyCount ?? 0,
    flaggedCount: run?.flaggedCount ?? 0,
    deletedCount: run?.deletedCount ?? 0,
    durationMs: Math.round(durationMs),
  };
  console.log(JSON.stringify(summary));
}

export function printError(error: unknown): void {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
