import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useLibrary } from '@/hooks/useLibrary';

import { createSync } from './sync/createSync';
import { SyncContext } from './sync/syncContext';

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const library = useLibrary();
  const sync = useMemo(() => createSync(library), [library]);
  useEffect(() => sync.start(), [sync]);
  return <SyncContext value={sync}>{children}</SyncContext>;
}
