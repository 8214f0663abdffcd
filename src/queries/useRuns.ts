import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RunReport, SyncRun } from '../sync/types';
import { useApplication } from './ApplicationProvider';

/** The runs of the active destination, newest first. */
export function useRuns(): UseQueryResult<SyncRun[]> {
  return useQuery({ queryKey: ['runs'], queryFn: useApplication().listRuns });
}

/** Undefined while loading; null when the run no longer exists. */
export function useRunReport(runId: number): RunReport | null | undefined {
  const application = useApplication();
  return useQuery({ queryKey: ['runReport', runId], queryFn: () => application.getRunReport(runId) }).data;
}

export function useOpenFileBrowser(): () => void {
  return useMutation({ mutationFn: useApplication().openDestinationInFileBrowser }).mutate;
}
