import type { LibraryFiles } from '@/core/library/files';

/** The library's files in a map, which a test may share between restarts, copy or damage. */
export function memoryFiles(disk = new Map<string, Uint8Array>()): LibraryFiles & { disk: Map<string, Uint8Array> } {
  const under = (folder: string) => [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    disk,
    list: async (folder) => [...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
    read: async (path) => disk.get(path),
    write: async (path, bytes) => void disk.set(path, bytes),
    remove: async (path) => void (disk.delete(path) || under(path).forEach((inside) => disk.delete(inside))),
  };
}
