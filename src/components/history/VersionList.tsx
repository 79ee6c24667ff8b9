import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { storageProblem } from '@/components/storage/storageProblem';
import { Loading } from '@/components/ui/layout/Loading';
import { Row } from '@/components/ui/layout/Row';
import { showToast } from '@/components/ui/layout/toasts';
import { Button } from '@/components/ui/primitives/Button';
import { Notice } from '@/components/ui/primitives/Notice';
import type { DocumentVersion } from '@/core/library/library';
import type { Document } from '@/core/model/document';
import { useLibrary } from '@/hooks/useLibrary';
import { useProjectId } from '@/hooks/useProjectId';
import { dateAndTime, timeAgo } from '@/i18n/dates';

import { useVersions } from './useVersions';
import { VersionSheet } from './VersionSheet';

export function VersionList({ document }: { document: Document }): ReactElement {
  const { t, i18n } = useTranslation(['library', 'common']);
  const { bottom } = useSafeAreaInsets();
  const library = useLibrary();
  const projectId = useProjectId();
  const [versions, reload] = useVersions(document.id, document.updatedAt);
  const [shown, setShown] = useState<DocumentVersion>();

  const restore = ({ generation }: DocumentVersion): void => {
    library.restoreVersion(projectId, document.id, generation).then(
      () => showToast({ message: t('history.restored') }),
      (error: unknown) => showToast({ message: storageProblem(error) }),
    );
  };

  if (versions === 'loading') return <Loading />;
  if (versions === 'failed') {
    return (
      <Notice isError className="mx-6" message={t('history.failed')}>
        <Button look="plain" label={t('common:retry')} onPress={reload} />
      </Notice>
    );
  }
  return (
    <>
      <FlashList
        data={versions}
        keyExtractor={({ generation }) => String(generation)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 24, paddingBottom: bottom + 24 }}
        renderItem={({ item }) => (
          <Row
            testID="version"
            label={dateAndTime(item.savedAt, i18n)}
            detail={item.isCurrent ? t('history.current') : timeAgo(item.savedAt, i18n)}
            value={t('common:words', { count: item.wordCount })}
            onPress={() => setShown(item)}
          />
        )}
      />
      {shown && (
        <VersionSheet
          document={document}
          version={shown}
          onRestore={() => restore(shown)}
          onClose={() => setShown(undefined)}
        />
      )}
    </>
  );
}
