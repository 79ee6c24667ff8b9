import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/outline/NameSheet';
import { useProjectActions } from '@/components/outline/useProjectActions';
import { SelectField } from '@/components/ui/pickers/SelectField';
import { routes } from '@/constants/routes';
import { addSheet } from '@/core/model/sheets';
import { sheetTemplatesOf } from '@/core/model/sheetTemplates';
import { useProject } from '@/hooks/useProject';
import { templateName } from '@/i18n/sheetNames';
import { appEnvironment } from '@/platform/environment';

/** Names a new sheet and opens it. It is a character's unless the writer says otherwise. */
export function NewSheetPrompt({ templateId, onClose }: { templateId?: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('sheets');
  const { projectId, change, go } = useProjectActions();
  const templates = useProject(sheetTemplatesOf);
  const [chosenId, setChosenId] = useState(templateId ?? templates.find(({ kind }) => kind === 'character')!.id);

  const add = (name: string): void => {
    const id = appEnvironment.newId();
    change((project) => addSheet(project, { id, templateId: chosenId, name }));
    go(routes.sheet(projectId, id));
  };

  return (
    <NameSheet title={t('newSheet')} autoCapitalize="words" onSubmit={add} onClose={onClose}>
      <SelectField
        label={t('template')}
        value={chosenId}
        options={templates.map((template) => ({ value: template.id, label: templateName(template) }))}
        onChange={setChosenId}
      />
    </NameSheet>
  );
}
