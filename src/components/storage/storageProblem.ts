import { t } from 'i18next';

import { StorageFull } from '@/core/library/files';
import { ProjectUnavailable } from '@/core/library/unavailable';

/** Why the library refused a change, in the writer's language. */
export function storageProblem(error: unknown): string {
  if (!(error instanceof ProjectUnavailable)) {
    return t(error instanceof StorageFull ? 'problems.full' : 'problems.failed', { ns: 'library' });
  }
  const { reason } = error;
  return reason === 'open-elsewhere' ? t('problems.elsewhere', { ns: 'library' }) : t(`unavailable.${reason}`);
}
