export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A task that awaits its own queue deadlocks. */
export function createTaskQueue(): EnqueueTask {
  let queueEnd: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueEnd.then(task);
    queueEnd = result.catch(() => undefined);
    return result;
  };
}
