import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRootNavigation } from '../navigation/routes';
import type { Confirmation } from '../ports/dialogs';
import { getErrorCode } from '../ports/errors';
import type { RunKind, RunRequest, SyncRun } from '../sync/types';
import { useApplication } from './ApplicationProvider';
import { useProGate } from './useProGate';
import { useIsRunActive } from './useSyncSnapshot';

const CLOUD_DOWNLOAD_CONSENT: Confirmation = {
  title: 'Download originals from iCloud?',
  message:
    'From now on, a sync downloads originals that are only in iCloud and copies them to your drive. This can use a lot of data, so Wi-Fi is best. You can turn it off in Settings.',
  confirmLabel: 'Download',
  cancelLabel: 'Not now',
  isDestructive: false,
};

function createUserRequest(kind: RunKind, albumId: string | null): RunRequest {
  return { kind, albumId, trigger: albumId === null ? 'manual' : 'album' };
}

interface RunActions {
  startRun: (request: RunRequest) => void;
  resumeRun: (runId: number) => void;
  /** Starts a new run of the same kind and albums. */
  retryRun: (run: SyncRun) => void;
  /** Asks for consent unless downloads are already allowed, then syncs `albumId` (null: every album). */
  downloadCloudOriginals: (albumId: string | null) => void;
  confirmSpace: () => void;
  stopRun: () => void;
}

/** An action that starts a run passes the Pro gate and opens Sync Progress. During a run it only opens it. */
export function useRunActions(): RunActions {
  const application = useApplication();
  const navigation = useRootNavigation();
  const route = useRoute();
  const runWithPro = useProGate();
  const isRunActive = useIsRunActive();

  function showProgress(): void {
    // The new run's report supersedes the one on screen, so Done must not return to it.
    if (route.name === 'SyncReport') navigation.replace('SyncProgress');
    else navigation.navigate('SyncProgress');
  }

  const { mutate: launchRun } = useMutation({
    mutationFn: async (start: () => Promise<void>) => {
      await start().catch((error: unknown) => {
        // Auto-sync or a double tap started a run first.
        if (getErrorCode(error) !== 'runInProgress') throw error;
      });
      if (navigation.isFocused()) showProgress();
    },
  });

  const { mutate: launchCloudSync } = useMutation({
    mutationFn: async (albumId: string | null) => {
      if (!(await application.getSettings()).isCloudDownloadAllowed) {
        if (!(await application.services.dialogs.showConfirmation(CLOUD_DOWNLOAD_CONSENT))) return;
        await application.updateSettings({ isCloudDownloadAllowed: true });
      }
      launchRun(() => application.startRun(createUserRequest('sync', albumId)));
    },
  });

  function requestRun<Input>(launch: (input: Input) => void, input: Input): void {
    if (isRunActive) {
      showProgress();
      return;
    }
    runWithPro(() => {
      launch(input);
    });
  }

  return {
    startRun: (request) => {
      requestRun(launchRun, () => application.startRun(request));
    },
    resumeRun: (runId) => {
      requestRun(launchRun, () => application.resumeRun(runId));
    },
    retryRun: ({ kind, albumId }) => {
      requestRun(launchRun, () => application.startRun(createUserRequest(kind, albumId)));
    },
    downloadCloudOriginals: (albumId) => {
      requestRun(launchCloudSync, albumId);
    },
    confirmSpace: application.confirmSpace,
    stopRun: application.stopRun,
  };
}
