import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Loading } from '@/components/ui/layout/Loading';
import { AppText } from '@/components/ui/primitives/AppText';
import { Notice } from '@/components/ui/primitives/Notice';
import { ClosingButton } from '@/components/ui/sheets/ClosingButton';
import { Sheet } from '@/components/ui/sheets/Sheet';
import type { DocumentVersion, VersionText } from '@/core/library/library';
import type { Document } from '@/core/model/document';
import { styleSheetFor } from '@/core/model/documents';
import { useLibrary } from '@/hooks/useLibrary';
import { useProject } from '@/hooks/useProject';
import { useProjectId } from '@/hooks/useProjectId';
import { dateAndTime } from '@/i18n/dates';

import { VersionLine } from './VersionLine';

interface Props {
  document: Document;
  version: DocumentVersion;
  onRestore: () => void;
  onClose: () => void;
}

export function VersionSheet({ document, version, onRestore, onClose }: Props): ReactElement {
  const { t, i18n } = useTranslation('library');
  const library = useLibrary();
  const projectId = useProjectId();
  const sheet = useProject((project) => styleSheetFor(project, document));
  const [text, setText] = useState<VersionText | 'unreadable'>();

  useEffect(() => {
    library.readVersion(projectId, document.id, version.generation).then(
      (read) =>
        setText({ ...read, paragraphs: read.paragraphs.filter(({ runs, imageId }) => runs.length > 0 || imageId) }),
      () => setText('unreadable'),
    );
  }, [library, projectId, document.id, version.generation]);

  return (
    <Sheet tall verbatim title={dateAndTime(version.savedAt, i18n)} onClose={onClose}>
      {text === undefined && <Loading />}
      {text === 'unreadable' && <Notice isError className="mx-6" message={t('history.unreadable')} />}
      {typeof text === 'object' && (
        <>
          {text.isSalvaged && <Notice isError className="mx-6 mb-2" message={t('history.salvaged')} />}
          <View className="flex-1">
            <FlashList
              tabIndex={0}
              data={text.paragraphs}
              renderItem={({ item }) => <VersionLine paragraph={item} sheet={sheet} />}
              contentContainerStyle={{ paddingHorizontal: 24, paddingBottom: 16 }}
              ListEmptyComponent={<AppText color="soft">{t('history.blank')}</AppText>}
            />
          </View>
          {(document.unreadable || !version.isCurrent) && (
            <ClosingButton className="m-4" label={t('history.restore')} onClosed={onRestore} />
          )}
        </>
      )}
    </Sheet>
  );
}
