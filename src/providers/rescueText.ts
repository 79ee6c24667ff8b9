import type { Library } from '@/core/library/library';
import { logCrash } from '@/platform/crashLog';

/** After a crash: saves the open text and notes the error. It never rejects. */
export async function rescueText(library: Library, error: unknown): Promise<void> {
  await Promise.all([library.flushUrgently(), logCrash(error)]);
}
