import type { AlbumDirectory } from '../../database/albumDirectoryRepository';
import { getRun, insertRun, reopenRun, type RunEnding } from '../../database/runRepository';
import { getSettings } from '../../database/settingsRepository';
import {
  closeDestination,
  isDriveConnected,
  openDestination,
  refreshDestinations,
  requireActiveDestination,
  type AppContext,
  type DriveContext,
} from '../../destination/connection';
import { AppError, getErrorCode } from '../../ports/errors';
import type { Unsubscribe } from '../../ports/subscription';
import type { RunContext } from '../context';
import type { RunRequest, RunState, SyncRun } from '../types';
import { estimateMissingSpace } from './estimateMissingSpace';
import { executeRun } from './executeRun';
import { classifyRunError, COMPLETED, finishRun } from './finishRun';
import { planRun } from './planRun';
import { ProgressTracker } from './ProgressTracker';
import { RunControl } from './RunControl';
import { startSystemTask, type SystemTask } from './systemTask';

export interface SessionOptions {
  request: RunRequest;
  /** Set on Resume. */
  resumedRun: SyncRun | null;
  /** Resolves when no other work uses the library index or the destination. */
  waitForExclusiveAccess: () => Promise<void>;
  onProgress: () => void;
}

/** One attempt at a run, from Start or Resume to its end. The machine calls its steps in order. */
export class RunSession {
  readonly control = new RunControl();
  readonly progress: ProgressTracker;
  run: SyncRun | null;
  private readonly startTime: number;
  private readonly systemTask: SystemTask;
  private readonly unsubscribeFromProgress: Unsubscribe;
  private driveContext?: DriveContext;
  private plan?: { context: RunContext; albums: AlbumDirectory[] };

  constructor(
    private readonly context: AppContext,
    private readonly options: SessionOptions,
  ) {
    this.run = options.resumedRun;
    this.startTime = context.device.getCurrentTime();
    this.progress = new ProgressTracker(
      () => context.device.getCurrentTime(),
      () => {
        this.systemTask.scheduleUpdate();
        options.onProgress();
      },
    );
    this.systemTask = startSystemTask(context.backgroundTask, options.request, this.progress, this.control);
    this.unsubscribeFromProgress = context.photoLibrary.onRequestProgress((requestProgress) => {
      this.progress.setRequestProgress(requestProgress);
    });
  }

  /** Returns about how many bytes the user must be warned are missing, or 0. */
  async prepareSession(): Promise<number> {
    await this.options.waitForExclusiveAccess();
    // The user may have swapped drives since the last check.
    await refreshDestinations(this.context);
    const run = await this.openRun();

    const context = await this.createRunContext(run);
    const albums = await planRun(context);
    this.plan = { context, albums };
    this.run = await getRun(context.database, run.id);

    // Nobody is there to answer an automatic run, so it copies what fits.
    const missingByteCount =
      this.options.request.trigger === 'auto' ? 0 : await estimateMissingSpace(context, albums);
    this.control.throwIfCancelled();
    return missingByteCount;
  }

  async executeSession(): Promise<void> {
    if (this.plan === undefined) throw new Error('executeSession was called before prepareSession');
    await executeRun(this.plan.context, this.plan.albums);
  }

  /** Saves how the attempt ended and releases everything that it holds. Never rejects. */
  async finishSession(failure: { error: unknown } | null): Promise<RunState> {
    let ending = failure === null ? COMPLETED : await this.classifyFailure(failure.error);
    if (this.driveContext !== undefined) await closeDestination(this.driveContext);
    try {
      await this.saveEnding(ending);
      await refreshDestinations(this.context);
    } catch (error) {
      ending = { state: 'failed', interruptionReason: null, errorCode: getErrorCode(error) };
      this.run &&= { ...this.run, ...ending };
    }
    this.unsubscribeFromProgress();
    await this.systemTask.stop();
    return ending.state;
  }

  private async openRun(): Promise<SyncRun> {
    const { database } = this.context;
    const runId = this.run?.id ?? (await insertRun(database, this.options.request, this.startTime));
    await reopenRun(database, runId);
    this.run = await getRun(database, runId);
    this.options.onProgress();
    return this.run;
  }

  private async createRunContext(run: SyncRun): Promise<RunContext> {
    const { database, drive } = this.context;
    const destination = await requireActiveDestination(database);
    if (destination.id !== run.destinationId) {
      throw new AppError(
        'driveUnavailable',
        `expected destinationId=${run.destinationId}, found ${destination.id}`,
      );
    }
    this.driveContext = await openDestination(this.context, destination);
    const { maxFileByteSize } = await drive.getVolumeInfo(this.driveContext.handle);
    const settings = await getSettings(database);
    return {
      ...this.driveContext,
      control: this.control,
      progress: this.progress,
      run,
      settings,
      maxFileByteSize,
    };
  }

  private async classifyFailure(error: unknown): Promise<RunEnding> {
    const wasUnplugged = this.driveContext !== undefined && !(await isDriveConnected(this.driveContext));
    const ending = classifyRunError(error, { cancelReason: this.control.cancelReason, wasUnplugged });
    if (ending.errorCode === 'unknown')
      console.warn(`runId=${this.run?.id ?? 'none'} failed unexpectedly`, error);
    return ending;
  }

  private async saveEnding(ending: RunEnding): Promise<void> {
    if (this.run === null) return;
    const endedAt = this.context.device.getCurrentTime();
    const elapsedMs = Math.max(0, endedAt - this.startTime);
    this.run = await finishRun(this.context.database, this.run.id, ending, { endedAt, elapsedMs });
  }
}
