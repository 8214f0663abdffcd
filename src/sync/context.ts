import type { Settings } from '../database/settingsRepository';
import type { DriveContext } from '../destination/connection';
import type { ProgressTracker } from './run/ProgressTracker';
import type { RunControl } from './run/RunControl';
import type { SyncRun } from './types';

/** Cancellable work on an open destination: a run, or a deletion that the user asked for. */
export interface TaskContext extends DriveContext {
  control: RunControl;
}

export interface RunContext extends TaskContext {
  run: Pick<SyncRun, 'id' | 'kind' | 'albumId' | 'startedAt'>;
  /** As of the start of the run. */
  settings: Settings;
  maxFileByteSize: number | null;
  progress: ProgressTracker;
}
