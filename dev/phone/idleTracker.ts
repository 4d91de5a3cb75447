export type IdleTracker = {
  /** Registers real I/O. Every other simulated call settles within microtasks. */
  trackOperation<Result>(operation: Promise<Result>): Promise<Result>;
  /** Resolves when the app can do nothing more until time passes or an input arrives. */
  waitUntilIdle(): Promise<void>;
};

function flushMicrotasks(): Promise<void> {
  // Browsers have no setImmediate, and Node's setTimeout takes at least 1 ms.
  const scheduleTask = globalThis.setImmediate ?? setTimeout;
  return new Promise((resolve) => scheduleTask(resolve));
}

export function createIdleTracker(): IdleTracker {
  const operations = new Set<Promise<unknown>>();

  return {
    trackOperation(operation) {
      operations.add(operation);
      return operation.finally(() => operations.delete(operation));
    },
    async waitUntilIdle() {
      do {
        await Promise.allSettled(operations);
        await flushMicrotasks();
      } while (operations.size > 0);
    },
  };
}
