import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cloud from 'lucide-react-native/icons/cloud';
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
  const failedCount = status.failedAssetCount || checkFailedCount;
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
