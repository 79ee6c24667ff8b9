import { Directory, File } from 'expo-file-system';

import { splitPath } from '@/core/sync/cloudFiles';
import type { FileFacts, PickedFolder } from '@/core/sync/drivers/folder';
import { SyncFailure } from '@/core/sync/failure';
import type { FolderConnection } from '@/core/sync/records';

import { wasCancelled } from './cancelled';

type Entry = Directory | File;

export const canPickFolder: boolean = true;

const learntNames = new Map<string, string>();

const isContentUri = ({ uri }: Entry): boolean => uri.startsWith('content:');
/** A file URI ends in a name. An Android document's ends in its id, which for most providers is its whole path. */
const idOf = ({ uri }: Entry): string => decodeURIComponent(splitPath(uri.replace(/\/$/, ''))[1]);
const factsOf = (entry?: Entry): FileFacts | null =>
  entry instanceof File ? { size: entry.size, modifiedAt: entry.lastModified ?? 0 } : null;

export async function pickFolder(near?: string): Promise<FolderConnection> {
  try {
    const folder = await Directory.pickDirectoryAsync(near);
    const id = idOf(folder);
    return { address: folder.uri, name: isContentUri(folder) ? (/^[\w-]+:(?:.*\/)?(.*)$/.exec(id)?.[1] ?? '') : id };
  } catch (error) {
    throw new SyncFailure(wasCancelled(error) ? 'cancelled' : 'storage');
  }
}

function nameIn(folder: Directory, entry: Entry): string | undefined {
  if (!isContentUri(entry)) return idOf(entry);
  const prefix = idOf(folder).replace(/([^:/])$/, '$1/');
  return prefix.endsWith('/') && idOf(entry).startsWith(prefix)
    ? idOf(entry).slice(prefix.length)
    : learntNames.get(idOf(entry));
}

/** Where ids say nothing, only `info` has the names, in the listing's order. It walks the whole tree, so is rationed. */
function entriesIn(folder: Directory): Map<string, Entry> {
  const entries = folder.list();
  if (entries.some((entry) => nameIn(folder, entry) === undefined)) {
    const names = folder.info().files ?? [];
    const isUnchanged = folder.list().map(idOf).join() === entries.map(idOf).join();
    if (!isUnchanged || names.length !== entries.length) throw new SyncFailure('arriving');
    entries.forEach((entry, index) => learntNames.set(idOf(entry), names[index]));
  }
  return new Map(entries.map((entry) => [nameIn(folder, entry)!, entry]));
}

export function openFolder(
  { address }: FolderConnection,
  onPicked: (folder: FolderConnection) => Promise<void>,
): PickedFolder {
  const root = new Directory(address);
  // Android can find a name only by listing its folder, which is slow. Each listing of the top starts afresh.
  const known = new Map<string, Entry>();

  function listAt(path: string): Map<string, Entry> {
    const folder = find(path);
    const entries = folder instanceof Directory ? entriesIn(folder) : new Map<string, Entry>();
    for (const [name, entry] of entries) known.set(path ? `${path}/${name}` : name, entry);
    return entries;
  }

  function find(path: string): Entry | undefined {
    if (path === '') return root;
    const [parent, name] = splitPath(path);
    return known.get(path)?.exists ? known.get(path) : listAt(parent).get(name);
  }

  function makeFolder(path: string): Directory {
    const found = find(path);
    if (found instanceof Directory) return found;
    const [parent, name] = splitPath(path);
    const folder = makeFolder(parent).createDirectory(name);
    known.set(path, folder);
    learntNames.set(idOf(folder), name);
    return folder;
  }

  async function remove(path: string): Promise<void> {
    find(path)?.delete();
    known.delete(path);
  }

  return {
    remove,
    hasAccess: async () => root.exists,
    async renewAccess() {
      if (!root.exists) await onPicked(await pickFolder(address));
    },
    async list(path) {
      if (path === '') known.clear();
      return [...listAt(path)].map(([name, entry]) => ({ name, facts: factsOf(entry) }));
    },
    facts: async (path) => factsOf(find(path)),
    read: (path) => (find(path) as File).bytes(),
    async write(path, bytes) {
      const [parent, name] = splitPath(path);
      // Writing over an Android document can leave its old tail, so the file is made anew.
      await remove(path);
      // Under any other type Android may add an extension to the name.
      const file = makeFolder(parent).createFile(name, 'application/octet-stream');
      known.set(path, file);
      learntNames.set(idOf(file), name);
      file.write(bytes);
    },
  };
}
