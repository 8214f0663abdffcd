import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { InterruptionReason, RunKind, SyncRun } from '../../sync/types';
import { formatCount, formatQuantity } from '../../ui/format';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

export const RUN_KIND_NAMES: Record<RunKind, string> = {
  sync: 'Sync',
  deepCompare: 'Deep compare',
  driveCheck: 'Drive check',
};

export const INTERRUPTION_TITLES: Record<InterruptionReason, string> = {
  driveDisconnected: 'Drive disconnected',
  driveFull: 'Drive full',
  driveErrors: 'The drive stopped responding',
  system: 'Stopped by your phone',
};

export interface RunHeadline {
  title: string;
  tone: Tone;
  icon: IconComponent;
}

/** Items that a run did not leave verified on the drive. */
export function getUnfinishedCount(run: SyncRun): number {
  return run.failedCount + run.cloudOnlyCount + run.pendingCount;
}

function createWarning(title: string): RunHeadline {
  return { title, tone: 'warning', icon: TriangleAlert };
}

function getUnfinishedTitle(run: SyncRun): string {
  const unfinishedCount = getUnfinishedCount(run);
  if (run.kind !== 'sync')
    return formatQuantity(unfinishedCount, 'item needs attention', 'items need attention');
  if (run.copiedCount === 0)
    return `${formatQuantity(unfinishedCount, "item isn't", "items aren't")} backed up`;
  return `${formatCount(run.copiedCount)} of ${formatCount(run.copiedCount + unfinishedCount)} backed up`;
}

function getSuccessTitle({ kind, copiedCount, repairedCount }: SyncRun): string {
  if (kind !== 'sync' && repairedCount > 0) return `${formatQuantity(repairedCount, 'item')} repaired`;
  if (kind === 'driveCheck') return 'No damage found';
  if (kind === 'deepCompare') return 'Every copy matches';
  return copiedCount === 0 ? 'Nothing new to back up' : `${formatQuantity(copiedCount, 'item')} backed up`;
}

/** The `success` tone needs a complete scan, and no failed, cloud-only or pending item. */
export function getRunHeadline(run: SyncRun): RunHeadline {
  const kindName = RUN_KIND_NAMES[run.kind];
  switch (run.state) {
    case 'scanning':
    case 'copying':
      return { title: `${kindName} in progress`, tone: 'accent', icon: RefreshCw };
    case 'paused':
      return { title: `${kindName} stopped`, tone: 'neutral', icon: Pause };
    case 'interrupted':
      return createWarning(INTERRUPTION_TITLES[run.interruptionReason ?? 'system']);
    case 'failed':
      return { title: `${kindName} didn't finish`, tone: 'danger', icon: TriangleAlert };
    case 'completed':
      if (getUnfinishedCount(run) > 0) return createWarning(getUnfinishedTitle(run));
      if (!run.isScanComplete) return createWarning('Some photos may be left out');
      if (run.totalItemCount === 0)
        return { title: 'No photos or videos found', tone: 'neutral', icon: Minus };
      return { title: getSuccessTitle(run), tone: 'success', icon: Check };
  }
}

/** "Sync", "Auto-sync", "Deep compare · Dolomites". */
export function formatRunName({ kind, trigger, albumTitle }: SyncRun): string {
  const name = trigger === 'auto' ? 'Auto-sync' : RUN_KIND_NAMES[kind];
  return albumTitle === null ? name : `${name} · ${albumTitle}`;
}
