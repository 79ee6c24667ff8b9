import type { Document } from '@/core/model/document';
import { findDocument } from '@/core/model/documents';
import type { Project } from '@/core/model/project';
import { useProject } from '@/hooks/useProject';

import { useSession } from './useSession';

/** Part of the document being written. It is briefly nothing if a sync removes the document. */
export function useOpenDocument<Value>(select: (document: Document, project: Project) => Value): Value | undefined {
  const { documentId } = useSession();
  return useProject((project) => {
    const document = findDocument(project, documentId);
    return document && select(document, project);
  });
}
