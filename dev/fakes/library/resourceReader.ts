import { statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { FileDigest } from '../../../src/ports/drive';
import { AppError, type ErrorCode } from '../../../src/ports/errors';
import type { RequestProgress, ResourceKind, ResourceRequest } from '../../../src/ports/photoLibrary';
import { createEmitter } from '../../../src/ports/subscription';
import { createTaskQueue } from '../../../src/ports/taskQueue';
import { createDeferred } from '../deferred';
import type { WritableFile } from '../drive/writableFile';
import { hashChunks, readFileChunks, type ChunkConsumer } from '../fileChunks';
import { RequestRegistry, type Cancellation } from '../requestRegistry';
import type { ResourceData } from './libraryData';

const PROGRESS_INTERVAL_MS = 100;
const DOWNLOAD_FRACTIONS = [0, 0.25, 0.5, 0.75];

export interface ReadHold {
  /** Resolves when a read is waiting. The app may still be finishing the files before it. */
  reached: Promise<void>;
  release: () => void;
}

interface ReadHook {
  /** The hook runs before the read that follows this many reads. */
  readCount: number;
  callback: () => Promise<void> | void;
}

/** Reads one resource at a time for exports and hashes, and injects the faults of a read. */
export class ResourceReader {
  /** Without a connection, a download rejects with `networkUnavailable`. */
  isOnline = true;
  /** Slows each read down, so that progress can be watched. */
  readDelayMs = 0;
  /** How long a download from iCloud takes. */
  downloadDurationMs = 0;
  /** Reads that have started, including failed ones. */
  readCount = 0;
  /** Files that were written and flushed. */
  exportCount = 0;

  readonly progressEvents = createEmitter<RequestProgress>();
  readonly requests = new RequestRegistry();
  private readonly enqueueRead = createTaskQueue();
  private readonly nextErrorCodes = new Map<string, ErrorCode>();
  private readonly hooks = new Set<ReadHook>();
  private lastProgressTime = -Infinity;

  constructor(
    private readonly libraryDirectory: string,
    private readonly getResource: (request: ResourceRequest) => ResourceData,
  ) {}

  failNextRead(assetId: string, kind: ResourceKind, errorCode: ErrorCode = 'sourceUnreadable'): void {
    this.nextErrorCodes.set(`${kind}:${assetId}`, errorCode);
  }

  /** Lets `fileCount` more reads pass, then calls and awaits `callback` before the next one. */
  runAfterReads(fileCount: number, callback: ReadHook['callback']): void {
    this.hooks.add({ readCount: this.readCount + fileCount, callback });
  }

  /** Lets `fileCount` more reads pass, then blocks the next until it is released or cancelled. */
  holdAfterReads(fileCount: number): ReadHold {
    const reached = createDeferred();
    const released = createDeferred();
    this.runAfterReads(fileCount, () => {
      reached.resolve();
      return released.promise;
    });
    return { reached: reached.promise, release: released.resolve };
  }

  /** Null when the source file is missing. */
  getByteSize(resource: ResourceData): number | null {
    if (resource.declaredByteSize !== undefined) return resource.declaredByteSize;
    if ('content' in resource) return Buffer.byteLength(resource.content);
    return statSync(this.resolvePath(resource.sourcePath), { throwIfNoEntry: false })?.size ?? null;
  }

  resolvePath(sourcePath: string): string {
    return path.resolve(this.libraryDirectory, sourcePath);
  }

  hashResource(request: ResourceRequest): Promise<FileDigest> {
    return this.requests.runRequest(request.requestId, (cancellation) =>
      this.enqueueRead(async () => {
        const resource = await this.prepareRead(request, cancellation);
        return this.streamResource(request, resource, cancellation, () => Promise.resolve());
      }),
    );
  }

  exportResource(request: ResourceRequest, createFile: () => Promise<WritableFile>): Promise<FileDigest> {
    return this.requests.runRequest(request.requestId, async (cancellation) => {
      const { file, digest } = await this.enqueueRead(() =>
        this.writeResource(request, cancellation, createFile),
      );
      // The flush is outside the read queue, so it overlaps the next read.
      await file.flush().finally(() => file.close());
      this.exportCount += 1;
      return digest;
    });
  }

  private async writeResource(
    request: ResourceRequest,
    cancellation: Cancellation,
    createFile: () => Promise<WritableFile>,
  ): Promise<{ file: WritableFile; digest: FileDigest }> {
    const resource = await this.prepareRead(request, cancellation);
    const file = await createFile();
    try {
      file.requireSpace(resource.declaredByteSize ?? 0);
      const digest = await this.streamResource(request, resource, cancellation, (chunk) => file.write(chunk));
      const { declaredByteSize = digest.byteSize } = resource;
      if (digest.byteSize !== declaredByteSize) {
        throw new AppError('sizeMismatch', `expected ${declaredByteSize} bytes, found ${digest.byteSize}`);
      }
      return { file, digest };
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  private async prepareRead(request: ResourceRequest, cancellation: Cancellation): Promise<ResourceData> {
    cancellation.throwIfCancelled();
    for (const hook of this.hooks) {
      if (hook.readCount > this.readCount) continue;
      this.hooks.delete(hook);
      await cancellation.waitFor(Promise.resolve(hook.callback()));
    }
    this.readCount += 1;

    const resource = this.getResource(request);
    if (resource.isCloudOnly === true) await this.downloadResource(request, cancellation);
    if (this.readDelayMs > 0) await cancellation.waitFor(setTimeout(this.readDelayMs));
    return resource;
  }

  private async downloadResource(request: ResourceRequest, cancellation: Cancellation): Promise<void> {
    const { requestId, assetId, kind } = request;
    if (!request.isNetworkAllowed) throw new AppError('cloudOnly', `assetId=${assetId} kind=${kind}`);
    if (!this.isOnline) throw new AppError('networkUnavailable', `assetId=${assetId} kind=${kind}`);

    for (const downloadFraction of DOWNLOAD_FRACTIONS) {
      this.emitProgress({ requestId, byteCount: 0, downloadFraction });
      if (this.downloadDurationMs > 0) {
        await cancellation.waitFor(setTimeout(this.downloadDurationMs / DOWNLOAD_FRACTIONS.length));
      }
    }
  }

  private async streamResource(
    { requestId, assetId, kind }: ResourceRequest,
    resource: ResourceData,
    cancellation: Cancellation,
    writeChunk: ChunkConsumer,
  ): Promise<FileDigest> {
    const errorCode = this.nextErrorCodes.get(`${kind}:${assetId}`);
    this.nextErrorCodes.delete(`${kind}:${assetId}`);
    if (errorCode !== undefined) throw new AppError(errorCode, `assetId=${assetId} kind=${kind}`);

    let byteCount = 0;
    try {
      return await hashChunks(
        (consumeChunk) =>
          'content' in resource
            ? consumeChunk(Buffer.from(resource.content))
            : readFileChunks(this.resolvePath(resource.sourcePath), consumeChunk),
        async (chunk) => {
          cancellation.throwIfCancelled();
          await writeChunk(chunk);
          byteCount += chunk.length;
          this.emitProgress({ requestId, byteCount, downloadFraction: null });
        },
      );
    } catch (error) {
      if (error instanceof AppError) throw error;
      throw new AppError('sourceUnreadable', `assetId=${assetId}: ${String(error)}`, { cause: error });
    }
  }

  private emitProgress(progress: RequestProgress): void {
    const time = Date.now();
    if (time - this.lastProgressTime < PROGRESS_INTERVAL_MS) return;
    this.lastProgressTime = time;
    this.progressEvents.emit(progress);
  }
}
