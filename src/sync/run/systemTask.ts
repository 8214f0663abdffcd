import type { BackgroundTask } from '../../ports/backgroundTask';
import { createThrottle } from '../concurrency';
import type { RunProgress, RunRequest } from '../types';
import type { ProgressTracker } from './ProgressTracker';
import type { RunControl } from './RunControl';

// At most one update a second, also when a timer fires early.
const UPDATE_INTERVAL_MS = 1100;

export interface SystemTask {
  scheduleUpdate: () => void;
  stop: () => Promise<void>;
}

/** Keeps the process alive and shows the run in the system's UI. The run never waits for it to start. */
export function startSystemTask(
  backgroundTask: BackgroundTask,
  request: RunRequest,
  progress: ProgressTracker,
  control: RunControl,
): SystemTask {
  const start = backgroundTask
    .startTask({
      title: request.kind === 'sync' ? 'Backing up to your drive' : 'Checking your backup',
      description: describeProgress(progress.getProgress()),
      isUserInitiated: request.trigger !== 'auto',
    })
    .catch(() => undefined);
  const unsubscribe = backgroundTask.onExpiration(() => {
    control.cancel('system');
  });
  const throttle = createThrottle(() => {
    const current = progress.getProgress();
    backgroundTask
      .updateProgress({ description: describeProgress(current), fraction: current.fraction })
      .catch(() => undefined);
  }, UPDATE_INTERVAL_MS);

  return {
    scheduleUpdate: throttle.schedule,
    async stop() {
      throttle.cancel();
      unsubscribe();
      await start;
      await backgroundTask.stopTask().catch(() => undefined);
    },
  };
}

function describeProgress({ step, itemCount, processedItemCount }: RunProgress): string {
  if (step === 'scanning') return 'Looking for new photos';
  if (itemCount === 0) return 'Checking your drive';
  const noun = itemCount === 1 ? 'item' : 'items';
  return `${processedItemCount.toLocaleString()} of ${itemCount.toLocaleString()} ${noun}`;
}
