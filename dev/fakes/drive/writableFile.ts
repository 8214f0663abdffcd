import type { FileHandle } from 'node:fs/promises';
import { throwDriveError } from './driveErrors';
import type { FakeVolume } from './fakeVolume';

interface ParentDirectory {
  readonly volume: FakeVolume;
  requireMounted(): void;
  flushOpenFile(hostPath: string, fileHandle: FileHandle): Promise<void>;
}

/** A new file on a fake volume. Its methods reject with drive error codes. */
export class WritableFile {
  private byteSize = 0;

  constructor(
    private readonly directory: ParentDirectory,
    readonly hostPath: string,
    private readonly fileHandle: FileHandle,
  ) {}

  /** Throws the error that writing `byteSize` bytes would end in. */
  requireSpace(byteSize: number): void {
    this.directory.volume.requireSpace(byteSize, byteSize);
  }

  async write(chunk: Buffer): Promise<void> {
    this.directory.requireMounted();
    this.directory.volume.allocateSpace(this.byteSize + chunk.length, chunk.length);
    this.byteSize += chunk.length;
    let offset = 0;
    // A short write precedes ENOSPC and EFBIG.
    while (offset < chunk.length) {
      const { bytesWritten } = await this.fileHandle.write(chunk, offset).catch(throwDriveError);
      offset += bytesWritten;
    }
  }

  flush(): Promise<void> {
    return this.directory.flushOpenFile(this.hostPath, this.fileHandle).catch(throwDriveError);
  }

  close(): Promise<void> {
    return this.fileHandle.close().catch(throwDriveError);
  }
}
