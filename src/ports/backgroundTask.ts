import type { Unsubscribe } from './subscription';

export interface TaskOptions {
  title: string;
  description: string;
  /** iOS continues a task in the background only when the user started it. */
  isUserInitiated: boolean;
}

export interface TaskProgress {
  description: string;
  /** From 0 to 1. */
  fraction: number;
}

/**
 * Keeps the screen on and the process running for as long as the system allows. A run never
 * depends on it, so no method rejects when the system refuses.
 */
export interface BackgroundTask {
  startTask(options: TaskOptions): Promise<void>;
  updateProgress(progress: TaskProgress): Promise<void>;
  stopTask(): Promise<void>;
  /** The system is about to suspend the app, or the user cancelled the task in the system's UI. */
  onExpiration(listener: () => void): Unsubscribe;
}
