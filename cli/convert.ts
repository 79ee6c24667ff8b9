import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { PreparedExport, Simplification, WriteContext } from '@/core/formats/format';
import { prepareExport, prepareWholeProject } from '@/core/formats/prepareExport';
import { FORMATS, holdsWholeProject, formatsFor, splitFileName, type FormatId } from '@/core/formats/table';
import type { Project, ProjectBundle } from '@/core/model/project';
import type { FontFace } from '@/core/pages/faces';

import { OUTPUT_EXTENSIONS } from './help';
import { inputPath, readInput } from './input';
import { UsageError, type ConvertOptions } from './options';
import { outputPath, writeOutput, writeOutputFolder } from './output';

/** Where a face's file is on this computer. */
export type FontPath = (face: FontFace) => string;

const CONTEXT: WriteContext = { env: { now: () => new Date(), newId: randomUUID }, pause: async () => undefined };

function withOptions(project: Project, options: ConvertOptions): Project {
  const { title, author, paper = project.styleSheet.page.paper } = options;
  const saved = project.exportOptions;
  // A script shows its title and author nowhere but on the title page.
  const namesScript = project.kind === 'screenplay' && Boolean(title || author);
  return {
    ...project,
    ...(title !== undefined && { title, shortTitle: '', titlePage: { ...project.titlePage, title: '' } }),
    ...(author !== undefined && { author, lastName: '' }),
    styleSheet: { ...project.styleSheet, page: { ...project.styleSheet.page, paper } },
    exportOptions: {
      ...saved,
      titlePage: options.titlePage ?? (saved.titlePage || namesScript),
      anonymous: options.anonymous ?? saved.anonymous,
      sceneNumbers: options.sceneNumbers ?? saved.sceneNumbers,
    },
  };
}

function prepare(bundle: ProjectBundle, format: FormatId, { anonymous }: ConvertOptions): PreparedExport {
  if (format === 'foolscap' && !anonymous) return prepareWholeProject(bundle);
  return prepareExport(bundle, { withResearch: holdsWholeProject(format) });
}

async function write(prepared: PreparedExport, format: FormatId, fontPath: FontPath): Promise<Uint8Array> {
  if (format !== 'pdf') return (await FORMATS[format].loadWriter())(prepared, CONTEXT);
  const { writePdf } = await import('@/core/pages/writePdf');
  return writePdf(prepared, { ...CONTEXT, loadFont: async (face) => readFileSync(fontPath(face)) });
}

/** Writes the output whole, or throws and writes nothing. Returns what the reading simplified. */
export async function convert(options: ConvertOptions, fontPath: FontPath): Promise<readonly Simplification[]> {
  const outputName = basename(options.output);
  const { format } = splitFileName(outputName);
  if (!format) throw new UsageError(`The output's extension must be one of ${OUTPUT_EXTENSIONS}.`);
  const isFolder = /\.scriv$/i.test(outputName);
  const input = inputPath(options.input);
  const output = outputPath(options.output, input, isFolder);

  const read = await readInput(input, { ...CONTEXT, language: 'en' });
  const project = withOptions(read.project, options);
  if (!formatsFor(project.kind).includes(format)) {
    const [isFor, has] = project.kind === 'screenplay' ? ['prose', 'a screenplay'] : ['screenplays', 'prose'];
    throw new Error(`.${FORMATS[format].extension} is for ${isFor} only, and ${options.input} is ${has}.`);
  }
  const bytes = await write(prepare({ project, images: read.images }, format, options), format, fontPath);
  if (isFolder) await writeOutputFolder(output, await (await import('@/core/formats/zip')).openZip(bytes));
  else writeOutput(output, bytes);
  return read.simplified;
}
