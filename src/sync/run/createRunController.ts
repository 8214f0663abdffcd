import { createActor } from 'xstate';
import { getRun } from '../../database/runRepository';
import { requireActiveDestination, type AppContext } from '../../destination/connection';
import { AppError } from '../../ports/errors';
import { createEmitter, type Unsubscribe } from '../../ports/subscription';
import { createTaskQueue, type EnqueueTask } from '../../ports/taskQueue';
import { createThrottle } from '../concurrency';
import type { RunRequest, SyncPhase, SyncRun, SyncSnapshot } from '../types';
import { ProgressTracker } from './ProgressTracker';
import { runMachine } from './runMachine';
import { RunSession } from './RunSession';

// With the changes of phase, this stays within 10 updates a second.
const PROGRESS_INTERVAL_MS = 150;

export interface RunController {
  startRun: (request: RunRequest) => Promise<void>;
  resumeRun: (runId: number) => Promise<void>;
  confirmSpace: () => void;
  stopRun: () => void;
  isRunActive: () => boolean;
  getSnapshot: () => SyncSnapshot;
  onChange: (listener: () => void) => Unsubscribe;
  /**
   * For other work that changes the library index or the destination. Tasks run one at a time and
   * never during a run: they reject with `runInProgress` instead.
   */
  runExclusively: EnqueueTask;
}

/** Owns the app's one run at a time. */
export function createRunController(context: AppContext): RunController {
  const actor = createActor(runMachine).start();
  const changes = createEmitter();
  const enqueueTask = createTaskQueue();
  const progressThrottle = createThrottle(publishSnapshot, PROGRESS_INTERVAL_MS);
  const idleProgress = new ProgressTracker(() => 0, progressThrottle.schedule).getProgress();
  let session: RunSession | undefined;
  let snapshot: SyncSnapshot = { phase: 'idle', run: null, progress: idleProgress, missingByteCount: 0 };

  function isRunActive(): boolean {
    return actor.getSnapshot().hasTag('active');
  }

  function getPhase(): SyncPhase {
    const state = actor.getSnapshot().value;
    if (isRunActive() && session?.control.cancelReason === 'stop') return 'stopping';
    return state === 'finishing' ? snapshot.phase : state;
  }

  function publishSnapshot(): void {
    progressThrottle.cancel();
    snapshot = {
      phase: getPhase(),
      run: session?.run ?? null,
      progress: session?.progress.getProgress() ?? idleProgress,
      missingByteCount: actor.getSnapshot().context.missingByteCount,
    };
    changes.emit();
  }

  function requireNoRun(): void {
    if (isRunActive())
      throw new AppError('runInProgress', `runId=${session?.run?.id ?? 'none'} has not ended`);
  }

  function startSession(request: RunRequest, resumedRun: SyncRun | null): void {
    requireNoRun();
    session = new RunSession(context, {
      request,
      resumedRun,
      waitForExclusiveAccess: () => enqueueTask(() => Promise.resolve()),
      onProgress: progressThrottle.schedule,
    });
    actor.send({ type: 'START', steps: session });
  }

  actor.subscribe(publishSnapshot);

  return {
    async startRun(request) {
      await requireActiveDestination(context.database);
      startSession(request, null);
    },
    async resumeRun(runId) {
      const run = await getRun(context.database, runId);
      // Only the user resumes a run, even one that started automatically.
      const request: RunRequest = { kind: run.kind, albumId: run.albumId, trigger: 'manual' };
      startSession(request, run.state === 'completed' ? null : run);
    },
    confirmSpace() {
      actor.send({ type: 'CONFIRM_SPACE' });
    },
    stopRun() {
      actor.send({ type: 'STOP' });
    },
    isRunActive,
    getSnapshot: () => snapshot,
    onChange: changes.subscribe,
    runExclusively: (task) =>
      enqueueTask(() => {
        requireNoRun();
        return task();
      }),
  };
}
