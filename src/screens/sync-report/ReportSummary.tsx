import { useCapabilities } from '../../queries/useDevice';
import type { Capabilities } from '../../ports/device';
import type { RunReport, SyncRun } from '../../sync/types';
import { Card } from '../../ui/Card';
import { getErrorMessage } from '../../ui/errorMessages';
import { Footnote } from '../../ui/Footnote';
import { formatBytes, formatDuration, formatQuantity } from '../../ui/format';
import { IconDisc } from '../../ui/Icon';
import { DriveIllustration } from '../../ui/illustrations/DriveIllustration';
import { PhotoStack } from '../../ui/illustrations/PhotoStack';
import { StatRow, type Stat } from '../../ui/StatRow';
import { StatusHero, useIllustrationHeight } from '../../ui/StatusHero';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getRunHeadline } from './describeRun';

function formatOutcome(run: SyncRun, capabilities: Capabilities): string {
  if (run.state === 'failed') return getErrorMessage(run.errorCode ?? 'unknown', capabilities);
  if (run.state !== 'completed') return 'Progress was saved.';

  const duration = formatDuration(run.durationMs);
  if (run.kind !== 'sync') {
    return `Checked ${formatQuantity(run.copiedCount + run.skippedCount + run.failedCount, 'item')} in ${duration}.`;
  }
  if (run.copiedCount > 0) return `Copied ${formatBytes(run.copiedByteCount)} in ${duration}.`;
  if (getRunHeadline(run).tone !== 'success') return 'Nothing was copied.';
  // Photos outside the run's albums may still be missing from the drive, so the sentence names its scope.
  const scope = run.albumId === null ? 'The selected albums were' : 'This album was';
  return `${scope} already backed up.`;
}

function getStats(run: SyncRun): Stat[] {
  const failed: Stat = {
    label: 'Failed',
    count: run.failedCount,
    color: run.failedCount > 0 ? 'danger' : 'text',
  };
  if (run.kind === 'sync') {
    return [
      { label: 'Copied', count: run.copiedCount },
      { label: 'Skipped', count: run.skippedCount },
      failed,
      ...(run.cloudOnlyCount > 0 ? [{ label: 'In iCloud', count: run.cloudOnlyCount }] : []),
    ];
  }
  const newItemCount = run.copiedCount - run.repairedCount;
  return [
    { label: 'Matched', count: run.skippedCount },
    { label: 'Repaired', count: run.repairedCount },
    ...(newItemCount > 0 ? [{ label: 'Copied', count: newItemCount }] : []),
    failed,
  ];
}

interface ReportSummaryProps {
  report: RunReport;
  isSafeToUnplug: boolean;
}

export function ReportSummary({ report: { run, previewAssetIds }, isSafeToUnplug }: ReportSummaryProps) {
  const { title, tone, icon } = getRunHeadline(run);
  const outcome = formatOutcome(run, useCapabilities());
  const height = useIllustrationHeight(140);
  useAnnouncement(title);

  const illustration =
    previewAssetIds.length > 0 ? (
      <PhotoStack
        assetIds={previewAssetIds}
        height={height}
        badge={<IconDisc icon={icon} tone={tone} size={Math.max(40, height / 3)} />}
      />
    ) : (
      <DriveIllustration width={height * 1.2} light={tone === 'success' ? 'on' : 'warning'} />
    );
  return (
    <>
      <StatusHero
        illustration={illustration}
        title={title}
        message={isSafeToUnplug ? `${outcome}\nIt's safe to unplug the drive.` : outcome}
      />
      <Card>
        <StatRow stats={getStats(run)} />
      </Card>
      {run.kind === 'sync' && run.state === 'completed' && run.skippedCount > 0 && (
        <Footnote>Skipped items were already on the drive.</Footnote>
      )}
    </>
  );
}
