import type { DriveContext } from '../../destination/connection';
import { AppError } from '../../ports/errors';

export const MIN_FREE_BYTES = 50_000_000;

/** The drive's free space, read once per batch and reduced by each file, concurrent ones included. */
export class SpaceBudget {
  private constructor(private freeByteCount: number) {}

  static async read({ drive, handle }: DriveContext): Promise<SpaceBudget> {
    return new SpaceBudget((await drive.getFreeSpace(handle)) ?? Infinity);
  }

  /** Throws `driveFull` unless `MIN_FREE_BYTES` remain after `byteCount`. */
  reserve(byteCount: number): void {
    if (this.freeByteCount < byteCount + MIN_FREE_BYTES) {
      throw new AppError(
        'driveFull',
        `freeByteCount=${this.freeByteCount}: expected at least ${byteCount} + ${MIN_FREE_BYTES}`,
      );
    }
    this.freeByteCount -= byteCount;
  }

  settle(reservedByteCount: number, writtenByteCount: number): void {
    this.freeByteCount += reservedByteCount - writtenByteCount;
  }
}
