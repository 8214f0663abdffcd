import { AppError, getErrorCode, type ErrorCode } from '../../ports/errors';
import type { FileFailure } from './ItemJob';

const MAX_DRIVE_ERROR_COUNT = 20;
const MAX_NETWORK_ERROR_COUNT = 3;
const DRIVE_ERROR_CODES: ErrorCode[] = ['driveIoError', 'driveUnavailable', 'notWritable', 'notFound'];

/** Detects consecutive items that fail for a cause that further items would meet too. */
export class ErrorSeries {
  // Items in one unreadable directory share one error object, which therefore counts once.
  private readonly driveErrors = new Set<unknown>();
  private networkErrorCount = 0;

  /** Throws `driveIoError` or `networkUnavailable` when the item ends a long series. */
  record(failures: FileFailure[]): void {
    const errors = failures.map(({ error }) => error);
    const driveError = errors.find((error) => DRIVE_ERROR_CODES.includes(getErrorCode(error)));
    const isOffline = errors.some((error) => getErrorCode(error) === 'networkUnavailable');

    if (driveError === undefined) this.driveErrors.clear();
    else this.driveErrors.add(driveError);
    this.networkErrorCount = isOffline ? this.networkErrorCount + 1 : 0;

    if (this.driveErrors.size >= MAX_DRIVE_ERROR_COUNT) {
      throw new AppError('driveIoError', `${this.driveErrors.size} consecutive items failed`, {
        cause: driveError,
      });
    }
    if (this.networkErrorCount >= MAX_NETWORK_ERROR_COUNT) {
      throw new AppError('networkUnavailable', `${this.networkErrorCount} consecutive downloads failed`);
    }
  }
}
