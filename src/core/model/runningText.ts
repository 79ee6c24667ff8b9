import type { Document } from './document';
import { findDocument, storyDocuments } from './documents';
import type { Project } from './project';

export const RUNNING_TEXT_SLOTS = ['left', 'center', 'right'] as const;
export const RUNNING_TEXT_TOKENS = ['title', 'author', 'lastname', 'page'] as const;

export type RunningTexts = Pick<Document, 'header' | 'footer'>;

function areAlike(a: RunningTexts, b: RunningTexts): boolean {
  return RUNNING_TEXT_SLOTS.every((slot) => a.header[slot] === b.header[slot] && a.footer[slot] === b.footer[slot]);
}

function setEach(project: Project, textsFor: (document: Document) => RunningTexts | undefined): Project {
  const documents = project.documents.map((document) => {
    const texts = textsFor(document);
    if (!texts || document.unreadable || areAlike(document, texts)) return document;
    return { ...document, header: texts.header, footer: texts.footer };
  });
  return { ...project, documents };
}

/** Deleted chapters follow too, so that they match once restored. Notes keep their own. */
export function applyRunningText(
  project: Project,
  documentId: string,
  texts: RunningTexts,
  scope: 'all' | 'one',
): Project {
  const spreads = scope === 'all' && findDocument(project, documentId)?.kind !== 'note';
  return setEach(project, ({ id, kind }) => (id === documentId || (spreads && kind !== 'note') ? texts : undefined));
}

/** Gives each document the header and footer that it had in `earlier`. */
export function restoreRunningText(project: Project, earlier: Project): Project {
  const before = new Map(earlier.documents.map((document) => [document.id, document]));
  return setEach(project, ({ id }) => before.get(id));
}

/** Whether a document's header or footer sets it apart from all the others. */
export function hasOwnRunningText(project: Project, documentId: string): boolean {
  const document = findDocument(project, documentId);
  const others = storyDocuments(project).filter((other) => other !== document);
  return document !== undefined && others.length > 0 && !others.some((other) => areAlike(other, document));
}
