import { exportFileStem } from '@/core/formats/fileName';
import { prepareExport, prepareWholeProject } from '@/core/formats/prepareExport';
import { FORMATS, holdsWholeProject, type FormatId } from '@/core/formats/table';
import type { PreparedExport } from '@/core/formats/format';
import type { Library } from '@/core/library/library';
import { storyDocuments } from '@/core/model/documents';
import type { Project } from '@/core/model/project';
import { layoutPages } from '@/core/pages/layoutPages';
import type { Pause } from '@/core/pages/page';
import { appEnvironment } from '@/platform/environment';
import type { OutgoingFile } from '@/platform/outgoing';

import type { OutgoingPages } from './useOutput';

export interface ExportRequest {
  readonly project: Project;
  readonly format: FormatId;
  readonly documentIds: readonly string[];
}

function isWholeProject({ project, format, documentIds }: ExportRequest): boolean {
  const { anonymous, includeNotes } = project.exportOptions;
  const hasWholeStory = storyDocuments(project).every(({ id }) => documentIds.includes(id));
  return format === 'foolscap' && hasWholeStory && includeNotes && !anonymous;
}

async function prepare(library: Library, request: ExportRequest): Promise<PreparedExport> {
  const { project, format, documentIds } = request;
  const images = new Map<string, Uint8Array>();
  const withResearch = holdsWholeProject(format);
  const prepared = isWholeProject(request)
    ? prepareWholeProject({ project, images })
    : prepareExport({ project, images }, { documentIds, withResearch });
  for (const image of prepared.project.images) images.set(image.id, await library.readImage(project.id, image));
  return prepared;
}

/** The preview and the PDF both come from here, so they cannot differ. */
export async function makePages(
  library: Library,
  request: Omit<ExportRequest, 'format'>,
  pause: Pause,
): Promise<OutgoingPages> {
  const prepared = await prepare(library, { ...request, format: 'pdf' });
  const { title, author, language } = prepared.project;
  const pages = await layoutPages(prepared, pause);
  return { stem: exportFileStem(prepared.project), pages, images: prepared.images, title, author, language };
}

export async function makeExport(
  library: Library,
  request: ExportRequest,
  pause: Pause,
): Promise<OutgoingFile | OutgoingPages> {
  if (request.format === 'pdf') return makePages(library, request, pause);
  const { extension, mimeType, loadWriter } = FORMATS[request.format];
  const [prepared, write] = await Promise.all([prepare(library, request), loadWriter!()]);
  const bytes = await write(prepared, { env: appEnvironment, pause });
  return { stem: exportFileStem(prepared.project), extension, mime: mimeType, bytes };
}
