import { NO_FILE, type CloudFiles } from '../cloudFiles';
import { problemOf, SyncFailure } from '../failure';

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

/** Writes a file of its own, and fails unless the place takes a current `put` and refuses both kinds of stale one. */
export async function checkRefusesStalePuts(files: Omit<CloudFiles, 'signIn'>, path: string): Promise<void> {
  const attempt = (text: string, baseRev: string): Promise<string | null> =>
    files.put(path, bytesOf(text), baseRev).catch((error: unknown) => {
      if (problemOf(error) === 'stale') return null;
      throw error;
    });

  try {
    const first = await files.put(path, bytesOf('1'), NO_FILE);
    if (!(await attempt('22', first))) throw new SyncFailure('no-revisions');
    if ((await attempt('333', first)) || (await attempt('4444', NO_FILE))) throw new SyncFailure('overwrites');
  } finally {
    await files.delete(path);
  }
}
