import type { Document } from '@/core/model/document';
import { storyDocuments } from '@/core/model/documents';
import type { Project } from '@/core/model/project';

/** A script in one piece goes by its project's title. */
export function isSoleScript(document: Document, project: Project): boolean {
  return document.kind === 'screenplay' && storyDocuments(project).length === 1;
}
