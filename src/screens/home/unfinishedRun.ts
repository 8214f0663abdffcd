import type { InterruptionReason, SyncRun } from '../../sync/types';

const INTERRUPTION_SENTENCES: Record<InterruptionReason, string> = {
  driveDisconnected: 'The drive was disconnected.',
  driveFull: 'The drive ran out of space.',
  driveErrors: 'The drive stopped responding.',
  system: 'Your phone stopped the app.',
};

/** The newest run, when it can be resumed. */
export function findUnfinishedRun(runs: SyncRun[]): SyncRun | null {
  const [lastRun] = runs;
  return lastRun?.state === 'paused' || lastRun?.state === 'interrupted' ? lastRun : null;
}

/** Whether resuming the run does what Sync All does. */
export function isFullSync(run: SyncRun): boolean {
  return run.kind === 'sync' && run.albumId === null;
}

export function getUnfinishedRunReason({ interruptionReason }: SyncRun): string {
  const reason =
    interruptionReason === null ? 'You stopped it part way.' : INTERRUPTION_SENTENCES[interruptionReason];
  return `${reason} Progress is saved.`;
}

export function getUnfinishedRunTitle({ kind, albumTitle }: SyncRun): string {
  if (kind === 'driveCheck') return "The drive check didn't finish";
  const runName = kind === 'sync' ? 'The sync' : 'The deep compare';
  return albumTitle === null ? `${runName} didn't finish` : `${runName} of ${albumTitle} didn't finish`;
}
