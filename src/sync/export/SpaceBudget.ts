import type { DriveContext } from '../../destination/connection';
import type { FileDigest } from '../../ports/drive';

export const MIN_FREE_BYTES = 50_000_000;

/** The drive's free space, read once per batch and reduced by each file, concurrent ones included. */
export class SpaceBudget {
  /** A write has filled the drive. The space that its partial file gives back does not count. */
  isExhausted = false;
  private readonly openWrites = new Set<Promise<unknown>>();

  private constructor(private freeByteCount: number) {}

  static async read({ drive, handle }: DriveContext): Promise<SpaceBudget> {
    return new SpaceBudget((await drive.getFreeSpace(handle)) ?? Infinity);
  }

  /** Runs `write` if `MIN_FREE_BYTES` remain after `byteCount`, and otherwise resolves to null. */
  async writeIfFits(byteCount: number, write: () => Promise<FileDigest>): Promise<FileDigest | null> {
    while (this.freeByteCount < byteCount + MIN_FREE_BYTES) {
      if (this.openWrites.size === 0) return null;
      // A write that fails gives its space back.
      await Promise.allSettled(this.openWrites);
    }

    const digest = this.writeWithReservation(byteCount, write);
    this.openWrites.add(digest);
    return digest.finally(() => this.openWrites.delete(digest));
  }

  private async writeWithReservation(
    expectedByteCount: number,
    write: () => Promise<FileDigest>,
  ): Promise<FileDigest> {
    this.freeByteCount -= expectedByteCount;
    try {
      const digest = await write();
      this.freeByteCount -= digest.byteSize;
      return digest;
    } finally {
      this.freeByteCount += expectedByteCount;
    }
  }
}
