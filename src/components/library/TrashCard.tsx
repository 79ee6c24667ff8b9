import TrashGlyph from 'lucide-static/icons/trash-2.svg';
import RestoreGlyph from 'lucide-static/icons/undo-2.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotebookCard } from '@/components/ui/cards/NotebookCard';
import { CornerMenu } from '@/components/ui/layout/CornerMenu';
import { IconButton } from '@/components/ui/primitives/IconButton';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import type { ProjectSummary } from '@/core/library/library';
import { daysLeftInTrash } from '@/core/library/projects';
import { appEnvironment } from '@/platform/environment';

import { ProjectFace } from './ProjectFace';
import { useLibraryActions } from './useLibraryActions';

export function TrashCard({ project }: { project: ProjectSummary }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const actions = useLibraryActions();
  const [isAsking, setAsking] = useState(false);
  const { id, title } = project;
  const restore = (): void => actions.restore(project);

  return (
    <NotebookCard testID="trashed" tiltId={id} className="mx-[18px] mb-3 flex-row items-center pr-1">
      <ProjectFace
        project={project}
        note={t('trash.daysLeft', { count: daysLeftInTrash(project, appEnvironment.now()) })}
      />
      <IconButton label={t('trash.restore', { title })} glyph={RestoreGlyph} color="accent" onPress={restore} />
      <CornerMenu
        label={t('common:actionsFor', { name: title })}
        items={() => [
          { label: t('common:restore'), glyph: RestoreGlyph, onPress: restore },
          { label: t('trash.purge'), glyph: TrashGlyph, isDestructive: true, onPress: () => setAsking(true) },
        ]}
      />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('trash.purgeQuestion', { title })}
          message={t('trash.purgeHint')}
          confirmLabel={t('trash.purge')}
          onConfirm={() => actions.purge(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </NotebookCard>
  );
}
