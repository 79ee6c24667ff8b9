import type { Library } from '@/core/library/library';
import { logCrash } from '@/platform/crashLog';

/** After a crash: saves the open text and notes the error. Answers whether everything is saved. */
export async function rescueText(library: Library, error: unknown): Promise<boolean> {
  await Promise.all([library.flushUrgently(), logCrash(error)]);
  return library.store.getState().unsaved.length === 0;
}
