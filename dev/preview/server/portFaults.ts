import type { PortInterceptor } from '../../fakes/appProcess';
import { createDeferred } from '../../fakes/deferred';

/** The holds and failures that a scenario has put on port calls. They outlive a process. */
export class PortFaults {
  private interceptors: PortInterceptor[] = [];
  private release = createDeferred();

  /** Resolves at the next `clear`. */
  get released(): Promise<void> {
    return this.release.promise;
  }

  add(interceptor: PortInterceptor): void {
    this.interceptors.push(interceptor);
  }

  clear(): void {
    this.interceptors = [];
    this.release.resolve();
    this.release = createDeferred();
  }

  readonly intercept: PortInterceptor = (call, proceed) =>
    this.interceptors.reduce<() => Promise<unknown>>(
      (next, interceptor) => () => interceptor(call, next),
      proceed,
    )();
}
