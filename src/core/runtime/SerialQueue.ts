/** Runs asynchronous tasks one at a time, in order. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A failed task rejects its own result only; later tasks still run. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
