import { useCallback, useEffect, useState } from 'react';

import type { DocumentVersion } from '@/core/library/library';
import { useLibrary } from '@/hooks/useLibrary';
import { useProjectId } from '@/hooks/useProjectId';

type Versions = readonly DocumentVersion[] | 'loading' | 'failed';

/** A document's versions, listed again whenever `updatedAt` changes. */
export function useVersions(documentId: string, updatedAt: string): [versions: Versions, reload: () => void] {
  const library = useLibrary();
  const projectId = useProjectId();
  const [versions, setVersions] = useState<Versions>('loading');

  const reload = useCallback(() => {
    library.listVersions(projectId, documentId).then(setVersions, () => setVersions('failed'));
  }, [library, projectId, documentId]);
  useEffect(reload, [reload, updatedAt]);

  return [versions, reload];
}
