/** Runs `task` after every task that was passed before it has settled. */
export type TaskQueue = <Result>(task: () => Result | Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection; the next task must still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
