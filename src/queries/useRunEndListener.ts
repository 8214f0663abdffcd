import { useEffect } from 'react';
import type { SyncRun } from '../sync/types';
import { useApplication } from './ApplicationProvider';

/** Calls `listener` once each time a run completes, fails or is interrupted. */
export function useRunEndListener(listener: (run: SyncRun) => void): void {
  const application = useApplication();
  useEffect(() => {
    let previousPhase = application.getSyncSnapshot().phase;
    return application.onSyncChange(() => {
      const { phase, run } = application.getSyncSnapshot();
      const hasEnded = phase === 'completed' || phase === 'failed' || phase === 'interrupted';
      if (hasEnded && phase !== previousPhase && run !== null) listener(run);
      previousPhase = phase;
    });
  }, [application, listener]);
}
