import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/primitives/TextField';
import { ClosingButton } from '@/components/ui/sheets/ClosingButton';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useChangeProject } from '@/hooks/useChangeProject';

interface Props {
  author: string;
  /** Called with or without a name. */
  onAnswered: () => void;
  onClose: () => void;
}

export function AuthorSheet({ author, onAnswered, onClose }: Props): ReactElement {
  const { t } = useTranslation('export');
  const change = useChangeProject();
  const isBlank = author.trim() === '';
  return (
    <Sheet title={t('name.title')} onClose={onClose}>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        label={t('titlePage.author')}
        hint={t('name.hint')}
        value={author}
        onChangeText={(name) => change((project) => ({ ...project, author: name }), { typing: true })}
      />
      <ClosingButton
        look={isBlank ? 'outlined' : 'filled'}
        label={t(isBlank ? 'name.skip' : 'name.continue')}
        onClosed={onAnswered}
      />
    </Sheet>
  );
}
