import type { DriveContext } from '../../destination/connection';
import { runWriteTest } from '../../destination/writeTest';
import { AppError, getErrorCode } from '../../ports/errors';
import { isDriveError } from '../driveAccess';
import type { FileFailure } from './ItemJob';

const MAX_DRIVE_ERROR_COUNT = 20;
const MAX_NETWORK_ERROR_COUNT = 3;

/** Detects consecutive items that fail for a cause that further items would meet too. */
export class ErrorSeries {
  private driveErrorCount = 0;
  private networkErrorCount = 0;

  constructor(private readonly context: DriveContext) {}

  /** Rejects with a drive error or with `networkUnavailable` when the item ends a long series. */
  async recordFailures(failures: FileFailure[]): Promise<void> {
    const errors = failures.map(({ error }) => error);
    const isOffline = errors.some((error) => getErrorCode(error) === 'networkUnavailable');
    this.driveErrorCount = errors.some(isDriveError) ? this.driveErrorCount + 1 : 0;
    this.networkErrorCount = isOffline ? this.networkErrorCount + 1 : 0;

    if (this.networkErrorCount >= MAX_NETWORK_ERROR_COUNT) {
      throw new AppError('networkUnavailable', `${this.networkErrorCount} consecutive downloads failed`);
    }
    if (this.driveErrorCount >= MAX_DRIVE_ERROR_COUNT) {
      this.driveErrorCount = 0;
      // If the drive still accepts a file, the fault is one directory's and must not block the others.
      await runWriteTest(this.context.drive, this.context.handle);
    }
  }
}
