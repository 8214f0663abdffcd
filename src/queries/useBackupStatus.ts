import { useMutation, useQuery } from '@tanstack/react-query';
import type { BackupStatus } from '../library/types';
import { useApplication } from './ApplicationProvider';
import { useActiveDestination } from './useDestinations';

/** Undefined while loading. */
export function useBackupStatus(): BackupStatus | undefined {
  return useQuery({ queryKey: ['backupStatus'], queryFn: useApplication().getBackupStatus }).data;
}

/** For pull to refresh: checks the drive connection and scans the library. */
export function useStatusRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { isPending, mutate } = useMutation({ mutationFn: useApplication().refreshStatus });
  return {
    isRefreshing: isPending,
    onRefresh: () => {
      mutate();
    },
  };
}

/** Whether full counts mean "complete": the whole library has been checked, and the backup is still ours. */
export function useIsStatusConfirmed(): boolean {
  const status = useBackupStatus();
  const state = useActiveDestination()?.state;
  if (status === undefined) return false;
  return status.isIndexCurrent && status.isScanComplete && (state === 'connected' || state === 'missing');
}
