import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCapabilities } from '../../queries/useDevice';
import { useOpenSystemSettings, usePermission } from '../../queries/usePermission';
import type { RunReport, SyncRun } from '../../sync/types';
import { Banner } from '../../ui/Banner';
import { formatQuantity } from '../../ui/format';
import { SectionTitle } from '../../ui/ListSection';
import { getUnfinishedCount, RUN_KIND_NAMES } from './describeRun';
import { FailureList } from './FailureList';

function CloudOnlyBanner({ run }: { run: SyncRun }) {
  return (
    <Banner
      icon={run.wasOffline ? WifiOff : CloudDownload}
      tone="warning"
      title={`${formatQuantity(run.cloudOnlyCount, 'original is', 'originals are')} only in iCloud`}
      message={
        run.wasOffline
          ? 'Your phone was offline. Connect to the internet and try again.'
          : 'This phone holds only a smaller version, which is never copied in place of the original.'
      }
    />
  );
}

function IncompleteScanBanner() {
  const { hasCloudOriginals } = useCapabilities();
  const openSystemSettings = useOpenSystemSettings();
  const hasFullAccess = usePermission() === 'full';
  // Only Android keeps photos on removable storage, and only iOS has cloud originals.
  const cause = hasCloudOriginals
    ? 'Photo access was limited'
    : 'Photo access was limited or an SD card was removed';
  return (
    <Banner
      icon={EyeOff}
      tone="warning"
      title="The app couldn't see your whole library"
      message={`${cause}, so this report covers only the photos it could see.`}
      action={hasFullAccess ? undefined : { label: 'Open system settings', onPress: openSystemSettings }}
    />
  );
}

/** Everything that keeps a run from being a success. Renders nothing for a clean run. */
export function ReportProblems({ report: { run, failures } }: { report: RunReport }) {
  const isCompleted = run.state === 'completed';
  const hasIncompleteScan = isCompleted && !run.isScanComplete;
  if (getUnfinishedCount(run) === 0 && !hasIncompleteScan) return null;
  return (
    <>
      <SectionTitle>Needs your attention</SectionTitle>
      <FailureList failures={failures} failedCount={run.failedCount} />
      {run.cloudOnlyCount > 0 && <CloudOnlyBanner run={run} />}
      {run.pendingCount > 0 && (
        <Banner
          icon={Clock}
          tone="warning"
          title={`${formatQuantity(run.pendingCount, "item wasn't", "items weren't")} ${run.kind === 'sync' ? 'backed up' : 'checked'}`}
          message={
            isCompleted
              ? "Your phone didn't have the files ready, which can happen just after taking a photo. Try again in a moment."
              : `The ${RUN_KIND_NAMES[run.kind].toLowerCase()} ended early.`
          }
        />
      )}
      {hasIncompleteScan && <IncompleteScanBanner />}
    </>
  );
}
