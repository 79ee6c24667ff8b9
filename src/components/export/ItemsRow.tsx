import FilesGlyph from 'lucide-static/icons/files.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout/Row';
import { Notice } from '@/components/ui/primitives/Notice';
import { storyDocuments } from '@/core/model/documents';
import { living } from '@/core/model/lists';
import type { Project } from '@/core/model/project';

import { ItemsSheet } from './ItemsSheet';

interface Props {
  project: Project;
  chosenIds: readonly string[];
  onChange: (ids: readonly string[] | undefined) => void;
}

/** Says what will be exported, and opens the list to choose from. */
export function ItemsRow({ project, chosenIds, onChange }: Props): ReactElement {
  const { t } = useTranslation('export');
  const [isChoosing, setChoosing] = useState(false);
  const story = storyDocuments(project);
  const isWholeStory = chosenIds.length === story.length && story.every(({ id }) => chosenIds.includes(id));
  const damaged = story.find(({ unreadable }) => unreadable);
  return (
    <>
      <Row
        glyph={FilesGlyph}
        label={t('items.title')}
        value={isWholeStory ? t('items.story') : t('items.some', { count: chosenIds.length })}
        onPress={() => setChoosing(true)}
      />
      {chosenIds.length === 0 && <Notice isError className="mt-3" message={t('items.required')} />}
      {damaged && <Notice isError className="mt-3" message={t('items.damagedLeftOut', { title: damaged.title })} />}
      {isChoosing && (
        <ItemsSheet
          documents={[...story, ...living(project.documents).filter(({ kind }) => kind === 'note')]}
          chosenIds={chosenIds}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
