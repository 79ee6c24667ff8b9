import type { Context } from '../context';
import type { Listing } from '../state';
import { reasonOf } from '../unavailable';
import { isProjectId, projectPath, PROJECTS, TOMBSTONES, UNFINISHED } from './paths';
import { ProjectFolder } from './ProjectFolder';
import { readSummary, readTombstone, summaryOf, writeSummary } from './records';

/** Lists a project from its manifest, and tidies what a cut-off save, import or purge left. */
async function mend(context: Context, id: string): Promise<Listing | undefined> {
  const { files, onError } = context;
  const unlock = await context.tryLock(id);
  const removeRemains = async (): Promise<void> => unlock && files.remove(projectPath(id)).catch(onError);
  try {
    const tombstone = await readTombstone(context, id);
    if (tombstone) return await removeRemains().then(() => tombstone);
    const { manifest, isRecovered } = await new ProjectFolder(context, id).load();
    const summary = summaryOf(manifest);
    if (unlock && !isRecovered) {
      await files
        .remove(projectPath(id, UNFINISHED))
        .then(() => writeSummary(context, summary))
        .catch(onError);
    }
    return summary;
  } catch (error) {
    const reason = reasonOf(error);
    if (reason !== 'missing') return { id, reason: reason === 'newer-format' ? reason : 'damaged' };
    await removeRemains();
    return undefined;
  } finally {
    unlock?.();
  }
}

export async function readListing(context: Context, id: string): Promise<Listing | undefined> {
  const summary = await readSummary(context, id).catch(context.onError);
  return summary ?? context.inTurn(id, () => mend(context, id));
}

/** One small file is read for each project, however many words it has. */
export async function readCatalog(context: Context): Promise<Map<string, Listing | undefined>> {
  const [folders, tombstones] = await Promise.all([context.files.list(PROJECTS), context.files.list(TOMBSTONES)]);
  const stored = new Set(folders);
  const purged = new Set(tombstones.map((name) => name.replace(/\.json$/, '')));
  const read = (id: string): Promise<Listing | undefined> => {
    if (!purged.has(id)) return readListing(context, id);
    return stored.has(id) ? context.inTurn(id, () => mend(context, id)) : readTombstone(context, id);
  };
  const ids = [...new Set([...stored, ...purged])].filter(isProjectId);
  return new Map(await Promise.all(ids.map(async (id) => [id, await read(id)] as const)));
}
