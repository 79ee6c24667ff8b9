import type { SyncContext } from './context';
import { namedFiles, type Edition } from './edition';
import type { SyncRecord } from './records';
import { inBatches, type RemoteFiles } from './transfer';

const GRACE_MS = 24 * 60 * 60 * 1000;
const OUR_FILE = /^(documents\/[\w-]+\.[0-9a-f]{32}\.json|images\/[\w-]+\.(png|jpg))$/;

/**
 * Removes the files that this device has seen unnamed for a day, by its own clock: the manifest that names a file
 * may be on its way. Returns what to remember for next time.
 */
export async function prune(
  { files, env }: SyncContext,
  id: string,
  { listed, inUse, noted }: { listed: RemoteFiles; inUse: readonly Edition[]; noted: SyncRecord['unnamed'] },
): Promise<SyncRecord['unnamed']> {
  const named = new Set(inUse.flatMap(namedFiles).map(({ path }) => path));
  const unnamed = new Set([...listed.keys()].filter((path) => OUR_FILE.test(path) && !named.has(path)));
  const now = env.now().getTime();
  const stillUnnamed = noted?.paths.filter((path) => unnamed.has(path)) ?? [];
  if (noted && stillUnnamed.length > 0 && now - noted.since < GRACE_MS) return { ...noted, paths: stillUnnamed };
  await inBatches(stillUnnamed, async (path) => {
    await files.delete(`${id}/${path}`);
    unnamed.delete(path);
  });
  return unnamed.size > 0 ? { since: now, paths: [...unnamed] } : null;
}
