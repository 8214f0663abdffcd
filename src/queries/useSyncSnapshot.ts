import { useSyncExternalStore } from 'react';
import type { SyncPhase, SyncSnapshot } from '../sync/types';
import { useApplication } from './ApplicationProvider';

const ACTIVE_PHASES: SyncPhase[] = ['scanning', 'confirmingSpace', 'copying', 'stopping'];

/** Renders again on every progress event, up to 10 times a second. */
export function useSyncSnapshot(): SyncSnapshot {
  const application = useApplication();
  return useSyncExternalStore(application.onSyncChange, application.getSyncSnapshot);
}

/** Renders again only when a run starts or ends. */
export function useIsRunActive(): boolean {
  const application = useApplication();
  return useSyncExternalStore(application.onSyncChange, () =>
    ACTIVE_PHASES.includes(application.getSyncSnapshot().phase),
  );
}
