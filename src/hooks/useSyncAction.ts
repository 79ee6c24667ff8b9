import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/layout/toasts';
import { problemOf } from '@/core/sync/failure';
import type { SyncService } from '@/providers/sync/service';

import { useSync } from './useSync';

/** Runs something on the sync service, and tells the writer if it fails. */
export function useSyncAction(): (action: (service: SyncService) => Promise<void>) => Promise<void> {
  const { t } = useTranslation('sync');
  const { service } = useSync();
  return async (action) => {
    try {
      await action(await service());
    } catch (error) {
      const problem = problemOf(error);
      if (problem !== 'cancelled') showToast({ message: t(`problems.${problem}`) });
    }
  };
}
