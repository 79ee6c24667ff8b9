import { createDocument } from './create';
import type { Document } from './document';
import { changeDocument, storyDocuments } from './documents';
import type { Environment } from './environment';
import { moveOntoId } from './lists';
import { freeName } from './names';
import type { Project } from './project';

/** The next chapter or script, not yet in the project, numbered after those that it has. */
export function nextStoryDocument(env: Environment, project: Project, titleFor: (number: number) => string): Document {
  const titles = storyDocuments(project).map((document) => document.title);
  return createDocument(env, project, { title: freeName(titles, titleFor, titles.length + 1) });
}

/** Only a note can lose its title: it then goes by its first words again. */
export function renameDocument(project: Project, id: string, title: string): Project {
  return changeDocument(project, id, (document) =>
    title.trim() === '' && document.kind !== 'note' ? document : { ...document, title: title.trim() },
  );
}

export function moveDocument(project: Project, id: string, neighbourId: string): Project {
  return { ...project, documents: moveOntoId(project.documents, id, neighbourId) };
}

export function setPrintsTitle(project: Project, id: string, printsTitle: boolean): Project {
  return changeDocument(project, id, (document) => ({ ...document, printsTitle }));
}
