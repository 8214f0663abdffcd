export interface Deferred {
  promise: Promise<void>;
  resolve: () => void;
}

/** Node 20 has no `Promise.withResolvers`. */
export function createDeferred(): Deferred {
  let resolve: () => void = () => undefined;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

export function createUnsettledPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** Calls `task` as a native module would: asynchronously, with an exception as a rejection. */
export function runAsync<Result>(task: () => Result): Promise<Result> {
  return Promise.resolve().then(task);
}
