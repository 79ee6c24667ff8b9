import { badgeOf, type Badge } from '@/core/sync/badge';
import { useLibraryState } from '@/hooks/useLibraryState';
import { useSyncState } from '@/hooks/useSyncState';

export function useBadge(projectId: string): Badge {
  const sync = useSyncState((state) => state);
  return useLibraryState((library) => badgeOf(library, sync, projectId));
}
