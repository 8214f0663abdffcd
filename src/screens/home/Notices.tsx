import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cloud from 'lucide-react-native/icons/cloud';
import FileX from 'lucide-react-native/icons/file-x';
import type { BackupStatus } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useRunActions } from '../../queries/useRunActions';
import type { SyncRun } from '../../sync/types';
import { Banner } from '../../ui/Banner';
import { formatQuantity } from '../../ui/format';
import {
  findUnfinishedRun,
  getUnfinishedRunReason,
  getUnfinishedRunTitle,
  isFullSync,
} from './unfinishedRun';

function FailureNotice({ status, runs }: NoticesProps) {
  const navigation = useRootNavigation();
  const runWithFailures = runs.find(({ failedCount }) => failedCount > 0);
  const checkFailedCount = runs[0]?.kind === 'sync' ? 0 : (runs[0]?.failedCount ?? 0);
  // `DamageNotice` reports the failures of a check that no sync repairs.
  const failedCount = status.failedAssetCount || Math.max(0, checkFailedCount - status.damagedCopyCount);
  if (failedCount === 0) return null;
  const openReasons = () => {
    if (runWithFailures) navigation.navigate('SyncReport', { runId: runWithFailures.id });
    else navigation.navigate('Tabs', { screen: 'Albums' });
  };
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={`${formatQuantity(failedCount, 'item')} failed`}
      message={
        status.failedAssetCount > 0
          ? 'Keep the originals on your phone for now.'
          : 'Some copies on the drive may be damaged.'
      }
      action={{ label: 'See what went wrong', onPress: openReasons }}
    />
  );
}

function DamageNotice({ status: { damagedCopyCount }, runs }: NoticesProps) {
  const navigation = useRootNavigation();
  const { startRun } = useRunActions();
  if (damagedCopyCount === 0) return null;
  const listingRun = runs.find(
    ({ kind, failedCount }) => kind === 'driveCheck' && failedCount >= damagedCopyCount,
  );
  const listCopies = () => {
    if (listingRun) navigation.navigate('SyncReport', { runId: listingRun.id });
    else startRun({ kind: 'driveCheck', trigger: 'manual', albumId: null });
  };
  return (
    <Banner
      icon={FileX}
      tone="danger"
      title={`${formatQuantity(damagedCopyCount, 'older copy is', 'older copies are')} damaged`}
      message="A sync can't repair this. Restore or delete the damaged files on a computer, then check the drive again."
      action={{ label: listingRun ? 'See the report' : 'Check this drive', onPress: listCopies }}
    />
  );
}

interface NoticesProps {
  status: BackupStatus;
  runs: SyncRun[];
}

/** What needs the user besides the primary action. */
export function Notices({ status, runs }: NoticesProps) {
  const { resumeRun, downloadCloudOriginals } = useRunActions();
  const unfinishedRun = findUnfinishedRun(runs);
  return (
    <>
      <FailureNotice status={status} runs={runs} />
      <DamageNotice status={status} runs={runs} />
      {status.cloudOnlyAssetCount > 0 && (
        <Banner
          icon={Cloud}
          tone="accent"
          title={`${formatQuantity(status.cloudOnlyAssetCount, 'original is', 'originals are')} in iCloud`}
          message="Your phone has only previews. Download the originals to back them up."
          action={{
            label: 'Download originals from iCloud',
            onPress: () => {
              downloadCloudOriginals(null);
            },
          }}
        />
      )}
      {unfinishedRun !== null && !isFullSync(unfinishedRun) && (
        <Banner
          icon={CirclePause}
          title={getUnfinishedRunTitle(unfinishedRun)}
          message={getUnfinishedRunReason(unfinishedRun)}
          action={{
            label: 'Resume',
            onPress: () => {
              resumeRun(unfinishedRun.id);
            },
          }}
        />
      )}
    </>
  );
}
