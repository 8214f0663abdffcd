import { AppError } from '../../ports/errors';

/** `stop`: the user asked. `system`: background time expired. */
export type CancelReason = 'stop' | 'system';

interface CancellablePort {
  cancelRequest(requestId: string): Promise<void>;
}

let requestCount = 0;

/** Cancels a run cooperatively: steps poll it, and it cancels the native requests in flight. */
export class RunControl {
  cancelReason: CancelReason | null = null;
  private readonly portByRequestId = new Map<string, CancellablePort>();

  cancel(reason: CancelReason): void {
    this.cancelReason ??= reason;
    for (const [requestId, port] of this.portByRequestId) {
      // If this fails, the run ends when the request does.
      port.cancelRequest(requestId).catch(() => undefined);
    }
  }

  throwIfCancelled(): void {
    if (this.cancelReason !== null) throw new AppError('cancelled', `cancelReason=${this.cancelReason}`);
  }

  async runRequest<Result>(port: CancellablePort, startRequest: (requestId: string) => Promise<Result>) {
    this.throwIfCancelled();
    requestCount += 1;
    const requestId = `request-${requestCount}`;
    this.portByRequestId.set(requestId, port);
    try {
      return await startRequest(requestId);
    } finally {
      this.portByRequestId.delete(requestId);
    }
  }
}
