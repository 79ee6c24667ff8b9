const SLICE_MS = 8;

/** Runs a generator's steps in short slices, so that keys and frames come between them. Returns the way to stop. */
export function runInSlices(steps: Generator<unknown, void>, delayMs: number = 0): () => void {
  const work = (): void => {
    const deadline = Date.now() + SLICE_MS;
    while (Date.now() < deadline) if (steps.next().done) return;
    timer = setTimeout(work);
  };
  let timer = setTimeout(work, delayMs);
  return () => clearTimeout(timer);
}
