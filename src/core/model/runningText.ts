import type { Document } from './document';
import { findDocument } from './documents';
import type { Project } from './project';

export const RUNNING_TEXT_SLOTS = ['left', 'center', 'right'] as const;
export const RUNNING_TEXT_TOKENS = ['title', 'author', 'lastname', 'page'] as const;

export type RunningTexts = Pick<Document, 'header' | 'footer'>;

/** Deleted chapters follow too, so that they match once restored. Notes keep their own. */
export function applyRunningText(
  project: Project,
  documentId: string,
  { header, footer }: RunningTexts,
  scope: 'all' | 'one',
): Project {
  const spreads = scope === 'all' && findDocument(project, documentId)?.kind !== 'note';
  const isTarget = ({ id, kind, unreadable }: Document): boolean =>
    !unreadable && (id === documentId || (spreads && kind !== 'note'));
  return {
    ...project,
    documents: project.documents.map((document) => (isTarget(document) ? { ...document, header, footer } : document)),
  };
}
