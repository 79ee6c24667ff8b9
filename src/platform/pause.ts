import type { Pause } from '@/core/pages/page';

const SLICE_MS = 30;

/** For long work on the interface's thread: lets the screen draw between slices, and throws once `signal` aborts. */
export function createPause(onProgress: (progress: number) => void, signal: AbortSignal): Pause {
  let sliceStart = Date.now();
  return async (progress) => {
    if (!signal.aborted && Date.now() - sliceStart >= SLICE_MS) {
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = Date.now();
    }
    if (signal.aborted) throw new Error('Cancelled');
  };
}
