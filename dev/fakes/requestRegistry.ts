import { AppError } from '../../src/ports/errors';
import { createDeferred } from './deferred';

export interface Cancellation {
  throwIfCancelled: () => void;
  /** Waits for `promise`, but rejects with `cancelled` as soon as the request is cancelled. */
  waitFor: (promise: Promise<unknown>) => Promise<void>;
}

/** The cancellable requests that are in progress, by request id. */
export class RequestRegistry {
  private readonly cancelFunctions = new Map<string, () => void>();

  async runRequest<Result>(
    requestId: string,
    task: (cancellation: Cancellation) => Promise<Result>,
  ): Promise<Result> {
    const cancelled = createDeferred();
    let isCancelled = false;

    function throwIfCancelled(): void {
      if (isCancelled) throw new AppError('cancelled', `requestId=${requestId}`);
    }

    async function waitFor(promise: Promise<unknown>): Promise<void> {
      await Promise.race([promise, cancelled.promise]);
      throwIfCancelled();
    }

    this.cancelFunctions.set(requestId, () => {
      isCancelled = true;
      cancelled.resolve();
    });
    try {
      return await task({ throwIfCancelled, waitFor });
    } finally {
      this.cancelFunctions.delete(requestId);
    }
  }

  cancelRequest(requestId: string): void {
    this.cancelFunctions.get(requestId)?.();
  }

  cancelAllRequests(): void {
    for (const cancel of this.cancelFunctions.values()) cancel();
  }
}
