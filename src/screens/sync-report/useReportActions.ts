import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ComponentProps } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import type { ErrorCode } from '../../ports/errors';
import { useRunActions } from '../../queries/useRunActions';
import { useOpenFileBrowser } from '../../queries/useRuns';
import type { RunReport } from '../../sync/types';
import type { Action, Button } from '../../ui/Button';

const FAT32_ERROR_CODES: ErrorCode[] = ['fileTooLarge', 'directoryFull'];
/** The same run on the same drive would fail with these again. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [...FAT32_ERROR_CODES, 'fileDamaged', 'invalidPath'];

function useNextRunAction({ run, failures }: RunReport): Action | null {
  const { retryRun, resumeRun, downloadCloudOriginals } = useRunActions();

  if (run.state === 'paused' || run.state === 'interrupted') {
    return {
      label: 'Resume',
      onPress: () => {
        resumeRun(run.id);
      },
    };
  }
  if (run.cloudOnlyCount > 0 && !run.wasOffline) {
    return {
      label: 'Download originals from iCloud',
      onPress: () => {
        downloadCloudOriginals(run.albumId);
      },
    };
  }
  const hasTemporaryFailure = failures.some(({ errorCode }) => !PERMANENT_ERROR_CODES.includes(errorCode));
  if (run.state === 'failed' || run.wasOffline || run.pendingCount > 0 || hasTemporaryFailure) {
    return {
      label: 'Try again',
      onPress: () => {
        retryRun(run);
      },
    };
  }
  return null;
}

export interface ReportContext {
  report: RunReport;
  /** Only the latest run can be resumed or tried again. */
  isLatest: boolean;
  isDriveConnected: boolean;
}

/** The most useful action first. */
export function useReportActions({
  report,
  isLatest,
  isDriveConnected,
}: ReportContext): ComponentProps<typeof Button>[] {
  const navigation = useRootNavigation();
  const openFileBrowser = useOpenFileBrowser();
  const nextRunAction = useNextRunAction(report);

  const actions: ComponentProps<typeof Button>[] = [];
  if (isLatest && nextRunAction !== null) actions.push(nextRunAction);
  if (report.failures.some(({ errorCode }) => FAT32_ERROR_CODES.includes(errorCode))) {
    actions.push({
      label: 'How to format a drive as exFAT',
      variant: 'secondary',
      onPress: () => {
        navigation.navigate('Help', { topic: 'drives' });
      },
    });
  }
  if (isDriveConnected) {
    actions.push({
      label: 'Show in Files',
      variant: 'secondary',
      icon: FolderOpen,
      onPress: openFileBrowser,
    });
  }
  return actions;
}
