/** Hears of errors that nothing caught. Returns the way to stop. */
export function onUncaughtError(listener: (error: unknown) => Promise<unknown>): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('error', ({ error }) => void listener(error), { signal });
  window.addEventListener('unhandledrejection', ({ reason }) => void listener(reason), { signal });
  return () => listening.abort();
}
