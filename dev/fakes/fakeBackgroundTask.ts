import type { BackgroundTask, TaskOptions, TaskProgress } from '../../src/ports/backgroundTask';
import { createEmitter, type Unsubscribe } from '../../src/ports/subscription';

export class FakeBackgroundTask implements BackgroundTask {
  readonly startedTasks: TaskOptions[] = [];
  readonly progressUpdates: TaskProgress[] = [];
  isRunning = false;
  private readonly expirations = createEmitter();

  /** The system ends the app's background time. */
  expireTask(): void {
    this.expirations.emit();
  }

  startTask(options: TaskOptions): Promise<void> {
    this.startedTasks.push(options);
    this.isRunning = true;
    return Promise.resolve();
  }

  updateProgress(progress: TaskProgress): Promise<void> {
    this.progressUpdates.push(progress);
    return Promise.resolve();
  }

  stopTask(): Promise<void> {
    this.isRunning = false;
    return Promise.resolve();
  }

  onExpiration(listener: () => void): Unsubscribe {
    return this.expirations.subscribe(listener);
  }
}
