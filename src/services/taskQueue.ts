/** Runs tasks one at a time, in the order they came. One that fails does not hold up the next. */
export interface TaskQueue {
  inTurn<Value>(task: () => Promise<Value>): Promise<Value>;
  /** Also waits for the tasks that are added meanwhile. */
  drained(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let last: Promise<unknown> = Promise.resolve();
  return {
    inTurn(task) {
      const result = last.then(task);
      last = result.catch(() => undefined);
      return result;
    },
    async drained() {
      for (let awaited; awaited !== last;) {
        awaited = last;
        await awaited;
      }
    },
  };
}
