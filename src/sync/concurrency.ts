/**
 * Runs `task` on each value, at most `maxConcurrency` at once. After a rejection it starts no
 * further task, waits for the running ones and rejects with the first error.
 */
export async function forEachConcurrently<Value>(
  values: Value[],
  maxConcurrency: number,
  task: (value: Value) => Promise<void>,
): Promise<void> {
  const remainingValues = values.values();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    for (
      let next = remainingValues.next();
      !next.done && errors.length === 0;
      next = remainingValues.next()
    ) {
      await task(next.value).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: maxConcurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/** Like `Promise.all`, but neither promise is still running when it rejects. */
export async function waitForBoth<First, Second>(
  first: Promise<First>,
  second: Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return [await first, await second];
}

export interface Throttle {
  /** Calls the callback after the interval, unless a call is already scheduled. */
  schedule: () => void;
  cancel: () => void;
}

export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      timer ??= setTimeout(() => {
        timer = undefined;
        callback();
      }, intervalMs);
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
