export interface Deferred {
  /** Starts the wait, unless it has started. */
  request(): void;
  cancel(): void;
}

/** Work that always gets a task of its own. Lodash's throttle runs overdue work inside its caller, which is a key. */
export function deferred(work: () => void, delayMs: number = 0): Deferred {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    request() {
      timer ??= setTimeout(() => {
        timer = undefined;
        work();
      }, delayMs);
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
