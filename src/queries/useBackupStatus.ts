import { useMutation, useQuery } from '@tanstack/react-query';
import type { BackupStatus } from '../library/types';
import { useApplication } from './ApplicationProvider';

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
