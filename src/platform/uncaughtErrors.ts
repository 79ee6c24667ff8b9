/** A fatal error ends the app, so it waits this long, at most, for the listener. */
const GRACE_MS = 1500;

/** Hears of errors that nothing caught, before the system does. Returns the way to stop. */
export function onUncaughtError(listener: (error: unknown) => Promise<unknown>): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const grace = new Promise((resolve) => setTimeout(resolve, GRACE_MS));
    void Promise.race([listener(error), grace]).finally(() => previous(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(previous);
}
