/** Runs `task` once every earlier task has settled, and settles with its outcome. */
export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
