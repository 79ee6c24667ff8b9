import {
  accessSync,
  chmodSync,
  constants,
  existsSync,
  mkdirSync,
  mkdtempSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join, resolve, sep } from 'node:path';

import type { Package } from '@/core/formats/package';

/** The real place that a path names. Throws if writing there would harm the input or anything but an older output. */
export function outputPath(given: string, input: string, isFolder: boolean): string {
  const absolute = resolve(given);
  if (!existsSync(dirname(absolute))) throw new Error(`There is no folder ${dirname(absolute)}.`);
  const existing = statSync(absolute, { throwIfNoEntry: false });
  const path = existing ? realpathSync(absolute) : join(realpathSync(dirname(absolute)), basename(absolute));
  const source = statSync(input);
  if (path.startsWith(realpathSync(input) + sep) || (existing?.ino === source.ino && existing.dev === source.dev)) {
    throw new Error('The output would overwrite the input. Choose another name.');
  }
  if (existing && isFolder) throw new Error(`${given} already exists, and a project folder is never replaced.`);
  if (existing && !existing.isFile()) throw new Error(`${given} is not a file.`);
  accessSync(dirname(path), constants.W_OK);
  if (existing) accessSync(path, constants.W_OK);
  return path;
}

/** Builds the output beside its place and then renames it, so that it arrives whole or not at all. */
function putInPlace(path: string, build: (draft: string) => void): void {
  const scratch = mkdtempSync(join(dirname(path), '.foolscap-'));
  try {
    const draft = join(scratch, 'draft');
    build(draft);
    if (existsSync(path)) chmodSync(draft, statSync(path).mode);
    renameSync(draft, path);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

export function writeOutput(path: string, bytes: Uint8Array): void {
  putInPlace(path, (draft) => writeFileSync(draft, bytes, { flush: true }));
}

/** Unpacks a package that has all its files in one top folder, which `path` replaces. */
export async function writeOutputFolder(path: string, files: Package): Promise<void> {
  const contents = await Promise.all(files.paths.map(async (name) => ({ name, bytes: (await files.read(name))! })));
  putInPlace(path, (draft) => {
    for (const { name, bytes } of contents) {
      const file = join(draft, name.slice(name.indexOf('/') + 1));
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, bytes);
    }
  });
}
