import { useStore } from 'zustand';

import type { SyncState } from '@/core/sync/state';

import { useSync } from './useSync';

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSync().ledger.store, selector);
}
