import type { FakeServices } from './createFakeServices';
import { createUnsettledPromise } from './deferred';
import type { Services } from '../../src/ports/services';

export interface PortCall {
  portName: keyof Services;
  methodName: string;
  parameters: unknown[];
}

/** Runs in place of an asynchronous port call; `proceed` makes the real call. */
export type PortInterceptor = (call: PortCall, proceed: () => Promise<unknown>) => Promise<unknown>;

const PORTS_WITH_IO: (keyof Services)[] = ['photoLibrary', 'drive', 'sqlDriver'];

/**
 * The services as one process of the app sees them. Once it is killed, no call of that process
 * reaches a fake or settles, and it receives no event, so no cleanup code of the app can run.
 */
export class AppProcess {
  readonly services: Services;
  /** Lets a test count port calls, or inject a fault before or after one. */
  interceptor: PortInterceptor = (_call, proceed) => proceed();

  private isAlive = true;
  private readonly pendingIoCalls = new Set<Promise<unknown>>();

  constructor(private readonly fakes: FakeServices) {
    this.services = {
      photoLibrary: this.wrapPort('photoLibrary'),
      drive: this.wrapPort('drive'),
      purchases: this.wrapPort('purchases'),
      sqlDriver: this.wrapPort('sqlDriver'),
      backgroundTask: this.wrapPort('backgroundTask'),
      dialogs: this.wrapPort('dialogs'),
      device: this.wrapPort('device'),
    };
  }

  /** Takes effect at once, and resolves when the calls that were in progress have ended. */
  async kill(): Promise<void> {
    this.isAlive = false;
    this.fakes.photoLibrary.reader.requests.cancelAllRequests();
    this.fakes.drive.releaseProcessResources();
    this.fakes.backgroundTask.isRunning = false;
    await Promise.allSettled(this.pendingIoCalls);
    this.fakes.sqlDriver.close();
  }

  private wrapPort<PortName extends keyof Services>(portName: PortName): Services[PortName] {
    const port: Services[PortName] = this.fakes[portName];
    return new Proxy(port, {
      get: (_target, propertyName) => {
        const member: unknown = Reflect.get(port, propertyName);
        if (typeof member !== 'function') return member;
        const methodName = String(propertyName);
        const invoke = (parameters: unknown[]): unknown => Reflect.apply(member, port, parameters);

        if (methodName === 'getCurrentTime') return () => invoke([]);
        if (methodName.startsWith('on')) {
          return (listener: (event: unknown) => void) =>
            invoke([
              (event: unknown) => {
                if (this.isAlive) listener(event);
              },
            ]);
        }
        return (...parameters: unknown[]) => this.runCall({ portName, methodName, parameters }, invoke);
      },
    });
  }

  private runCall(call: PortCall, invoke: (parameters: unknown[]) => unknown): Promise<unknown> {
    if (!this.isAlive) return createUnsettledPromise();

    const proceed = (): Promise<unknown> => {
      if (!this.isAlive) return createUnsettledPromise();
      const result = Promise.resolve(invoke(call.parameters));
      if (!PORTS_WITH_IO.includes(call.portName)) return result;
      this.pendingIoCalls.add(result);
      return result.finally(() => this.pendingIoCalls.delete(result));
    };
    return this.interceptor(call, proceed).finally(() => (this.isAlive ? null : createUnsettledPromise()));
  }
}
