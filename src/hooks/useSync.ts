import { useContext } from 'react';

import { SyncContext, type Sync } from '@/providers/sync/syncContext';

export function useSync(): Sync {
  return useContext(SyncContext)!;
}
