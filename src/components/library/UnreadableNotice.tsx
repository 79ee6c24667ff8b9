import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/primitives/Button';
import { Notice } from '@/components/ui/primitives/Notice';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import type { UnreadableProject } from '@/core/library/library';

import { useLibraryActions } from './useLibraryActions';

/** Stands in the list for a project whose manifests cannot be read. */
export function UnreadableNotice({ project: { id, reason } }: { project: UnreadableProject }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { purge } = useLibraryActions();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Notice isError message={t('unreadableProject')} detail={t(`common:unavailable.${reason}`)}>
        {reason === 'damaged' && <Button look="plain" label={t('trash.purge')} onPress={() => setAsking(true)} />}
      </Notice>
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('trash.purgeUnreadable')}
          message={t('trash.purgeHint')}
          confirmLabel={t('trash.purge')}
          onConfirm={() => purge(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
