import { useEffect, useState } from 'react';

import { useSync } from '@/hooks/useSync';
import type { SyncService } from '@/providers/sync/service';

/** Loads the service ahead of any tap, since a browser opens pickers and pop-ups only just after one. */
export function useSyncService(): { service?: SyncService; retry?: () => void } {
  const sync = useSync();
  const [service, setService] = useState<SyncService>();
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) sync.service().then(setService, () => setFailed(true));
  }, [sync, hasFailed]);
  return { service, retry: hasFailed ? () => setFailed(false) : undefined };
}
