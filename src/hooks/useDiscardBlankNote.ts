import { useEffect } from 'react';

import type { Library } from '@/core/library/library';
import { findDocument } from '@/core/model/documents';
import { discardBlankNote, isBlankNote } from '@/core/model/notes';

import { provisionalProjectIds } from './provisionalProjects';
import { useLibrary } from './useLibrary';
import { useProjectId } from './useProjectId';

async function discardIfUntouched(library: Library, projectId: string, noteId: string): Promise<void> {
  const isProvisional = provisionalProjectIds.delete(projectId);
  const note = findDocument(await library.open(projectId), noteId);
  if (!note || !isBlankNote(note)) return;
  await library.flush();
  // An emptied note stays, since its history is the way back to its words.
  const versions = await library.listVersions(projectId, noteId);
  if (versions.some(({ wordCount }) => wordCount > 0)) return;
  library.update(projectId, (project) => discardBlankNote(project, noteId));

  const { documents, cards } = await library.open(projectId);
  if (isProvisional && documents.length + cards.length === 0) await library.purge(projectId);
}

/** Removes a note that the writer leaves without ever having written in it, and a project made only for it. */
export function useDiscardBlankNote(documentId: string): void {
  const library = useLibrary();
  const projectId = useProjectId();
  useEffect(
    // The library reports its own failures, and the note then simply stays.
    () => () => void Promise.allSettled([discardIfUntouched(library, projectId, documentId)]),
    [documentId, library, projectId],
  );
}
